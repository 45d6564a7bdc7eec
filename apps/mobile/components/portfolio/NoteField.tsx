import { limits } from '@wontak/contracts/limits';
import { noteFits } from '@wontak/rules/holding-draft';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useFormText } from './text';

/** It sets no `maxLength`, which would silently cut a pasted note. */
export function NoteField(field: Partial<TextFieldProps> & { value: string }) {
  const t = useFormText();
  const tally = { length: field.value.normalize('NFC').trim().length, limit: limits.noteCharacters };
  return (
    <TextField
      multiline
      label={t('note')}
      placeholder={t('notePlaceholder')}
      hint={`${t('noteHelp')} · ${tally.length}/${tally.limit}`}
      error={noteFits(field.value) ? undefined : t('noteTooLong', tally)}
      {...field}
    />
  );
}
