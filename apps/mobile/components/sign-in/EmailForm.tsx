import { Email } from '@wontak/contracts/sign-in';
import { useState } from 'react';
import { sendCodeMutation } from '@/lib/queries/sign-in';
import { useFailureMessage } from '@/lib/text/common-text';
import type { InviteEntry } from '../invite/use-invite-entry';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useSignInText } from './text';

interface EmailFormProps {
  initialEmail: string;
  invite: InviteEntry;
  onSent(email: string): void;
}

export function EmailForm({ initialEmail, invite, onSent }: EmailFormProps) {
  const t = useSignInText();
  const failureMessage = useFailureMessage();
  const [typed, setTyped] = useState(initialEmail);
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [sendCode] = sendCodeMutation.useMutation();

  async function submit() {
    if (busy) return;
    const { data: email } = Email.safeParse(typed);
    if (!email) return setProblem(t('emailInvalid'));
    setBusy(true);
    if (await invite.confirm()) {
      const { error } = await sendCode({ body: { email } });
      if (error) setProblem(failureMessage(error));
      else onSent(email);
    }
    setBusy(false);
  }

  return (
    <>
      <TextField
        label={t('email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed}
        error={problem}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('sendCode')} busy={busy} onPress={submit} />
    </>
  );
}
