import { limits } from '@wontak/contracts/limits';
import { useRef } from 'react';
import { type TextInput } from 'react-native';
import { ClearButton } from '@/components/ui/ClearButton';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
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
      trailing={!!value && <ClearButton label={t('clear')} onPress={clear} />}
      onChangeText={onChange}
    />
  );
}
