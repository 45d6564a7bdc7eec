import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  SignInCode,
  type Admission,
} from '@wontak/contracts/sign-in';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamilies } from '@/constants/fonts';
import { typeScale } from '@/constants/theme';
import { sendCodeMutation, verifyCodeMutation } from '@/lib/queries/sign-in';
import { useFailureMessage } from '@/lib/text/common-text';
import type { InviteEntry } from '../invite/use-invite-entry';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';
import { codeIn } from './code-in';
import { useSignInText } from './text';

const isComplete = (code: string) => SignInCode.safeParse(code).success;

interface CodeFormProps {
  email: string;
  invite: InviteEntry;
  onAdmitted(admission: Admission): void;
  onChangeEmail(): void;
}

export function CodeForm({ email, invite, onAdmitted, onChangeEmail }: CodeFormProps) {
  const t = useSignInText();
  const failureMessage = useFailureMessage();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [verifyCode, verifying] = verifyCodeMutation.useMutation();
  const [sendCode, resending] = sendCodeMutation.useMutation();
  const busy = invite.isChecking || verifying.isLoading || verifying.isSuccess;

  async function submit(entered: string) {
    if (busy) return;
    if (!isComplete(entered)) return setProblem(t('codeInvalid', { digits: SIGN_IN_CODE_DIGITS }));
    if (!(await invite.confirm())) return;
    const { data, error } = await verifyCode({ body: { email, code: entered, inviteCode: invite.code } });
    if (data) onAdmitted(data);
    else setProblem(failureMessage(error));
  }

  function accept(entered: string) {
    setCode(entered);
    setProblem(undefined);
    if (isComplete(entered)) void submit(entered);
  }

  function enter(text: string) {
    // Typing on after a refused code starts a new one.
    const startsOver = verifying.isError && isComplete(code) && text.startsWith(code);
    const entered = codeIn(startsOver ? text.slice(code.length) : text);
    // A seventh digit changes nothing, and must not cost one of the few tries.
    if (entered !== code) accept(entered);
  }

  async function paste() {
    const copied = codeIn(await getStringAsync().catch(() => ''));
    if (isComplete(copied)) accept(copied);
    else setProblem(t('nothingToPaste'));
  }

  async function resend() {
    const { error } = await sendCode({ body: { email } });
    setProblem(error && failureMessage(error));
    if (!error) setCode('');
  }

  return (
    <>
      <Card>
        <TextField
          autoFocus
          label={t('code')}
          placeholder={'–'.repeat(SIGN_IN_CODE_DIGITS)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          hint={resending.isSuccess ? t('resent') : t('codeHint', { minutes: SIGN_IN_CODE_MINUTES })}
          error={problem}
          style={styles.code}
          trailing={<Button kind="plain" compact label={t('paste')} style={styles.paste} onPress={paste} />}
          onChangeText={enter}
          onSubmitEditing={() => submit(code)}
        />
        <Button label={t('signIn')} busy={busy} onPress={() => submit(code)} />
      </Card>
      <Row justify="center" gap={0} wrap>
        <Button kind="plain" compact label={t('resend')} busy={resending.isLoading} onPress={resend} />
        <Button kind="plain" compact label={t('changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semibold,
    fontSize: typeScale.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: 6,
  },
  paste: { marginRight: -12 },
});
