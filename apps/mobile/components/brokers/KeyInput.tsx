import type { BrokerId } from '@wontak/contracts/brokers';
import type { KeyField } from '@wontak/rules/broker-key';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useKeyText } from './text';

/** What each broker's own site calls them. */
const placeholders: Record<BrokerId, Partial<Record<KeyField, string>>> = {
  kis: { appKey: 'APP Key', appSecret: 'APP Secret', accountNumber: '12345678-01' },
  toss: { appKey: 'Client ID', appSecret: 'Client Secret' },
};

export function KeyInput({
  broker,
  field,
  ...input
}: Omit<TextFieldProps, 'label'> & { broker: BrokerId; field: KeyField }) {
  const t = useKeyText();
  const isSecret = field === 'appSecret';
  const [hidden, setHidden] = useState(isSecret);
  return (
    <TextField
      label={t(field)}
      placeholder={placeholders[broker][field]}
      inputMode={field === 'accountNumber' ? 'numeric' : undefined}
      secureTextEntry={hidden}
      // Neither the keyboard nor autofill should remember a key.
      autoComplete="off"
      importantForAutofill="no"
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      trailing={
        isSecret && (
          <IconButton
            icon={hidden ? 'eye-outline' : 'eye-off-outline'}
            label={t(hidden ? 'showSecret' : 'hideSecret')}
            color="muted"
            style={styles.reveal}
            onPress={() => setHidden(!hidden)}
          />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  reveal: { marginRight: -10, borderWidth: 0, backgroundColor: 'transparent' },
});
