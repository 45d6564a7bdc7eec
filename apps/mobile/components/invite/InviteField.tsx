import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { useInviteText } from './text';
import type { InviteEntry } from './use-invite-entry';

export function InviteField({ invite }: { invite: InviteEntry }) {
  const t = useInviteText();
  return (
    <Card>
      <TextField
        autoFocus={!invite.text}
        label={t('code')}
        placeholder={t('placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={invite.text}
        hint={t('fieldHint')}
        error={invite.problem}
        leading={<Icon name="gift-outline" color="primary" />}
        onChangeText={invite.enter}
        onSubmitEditing={invite.confirm}
      />
    </Card>
  );
}
