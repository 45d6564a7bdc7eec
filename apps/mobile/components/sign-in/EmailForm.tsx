import { Email } from '@wontak/contracts/sign-in';
import { useState } from 'react';
import { sendCodeMutation } from '@/lib/queries/sign-in';
import { useFailureMessage } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useSignInText } from './text';

export function EmailForm({ initialEmail, onSent }: { initialEmail: string; onSent(email: string): void }) {
  const t = useSignInText();
  const failureMessage = useFailureMessage();
  const [typed, setTyped] = useState(initialEmail);
  const [problem, setProblem] = useState<string>();
  const [sendCode, { isLoading }] = sendCodeMutation.useMutation();

  async function submit() {
    if (isLoading) return;
    const { data: email } = Email.safeParse(typed);
    if (!email) return setProblem(t('emailInvalid'));
    const { error } = await sendCode({ body: { email } });
    if (error) setProblem(failureMessage(error));
    else onSent(email);
  }

  return (
    <>
      <Card>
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
        <Button label={t('sendCode')} busy={isLoading} onPress={submit} />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('noPassword')}
      </Text>
    </>
  );
}
