import { limits } from '@wontak/contracts/limits';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { size } from '@/constants/theme';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { useStockText } from './text';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const t = useStockText();
  const input = useRef<TextInput>(null);

  function clear() {
    onChange('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      autoFocus
      hideLabel
      label={t('search')}
      placeholder={t('searchPlaceholder')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.searchCharacters}
      value={value}
      leading={<Icon name="search" color="muted" />}
      trailing={
        !!value && (
          <Touchable aria-label={t('clear')} style={styles.clear} onPress={clear}>
            <Icon name="close-circle" color="muted" />
          </Touchable>
        )
      }
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: size.touch,
    height: size.touch,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
