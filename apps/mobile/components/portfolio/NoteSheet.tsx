import type { Holding } from '@wontak/contracts/portfolio';
import { noteFits } from '@wontak/rules/holding-draft';
import { stockName } from '@wontak/rules/stock-name';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { editNote } from '@/lib/queries/portfolio';
import { useLanguage } from '@/lib/text/i18n';
import { EditorSheet } from '../ui/EditorSheet';
import { useSave } from '../ui/use-save';
import { NoteField } from './NoteField';
import { useFormText } from './text';

export function NoteSheet({ holding, onClose }: { holding: Holding; onClose(): void }) {
  const t = useFormText();
  const name = stockName(holding, useLanguage());
  const input = useRef<TextInput>(null);
  const [initial] = useState(holding.note);
  const [note, setNote] = useState(initial);
  const { save, ...saving } = useSave(onClose);
  return (
    <EditorSheet
      title={t('noteOn', { name })}
      unsaved={note !== initial}
      onShow={() => input.current?.focus()}
      onSave={() => noteFits(note) && save(editNote({ id: holding.id, note: note.trim() }))}
      onClose={onClose}
      {...saving}
    >
      <NoteField ref={input} hideLabel value={note} onChangeText={setNote} />
    </EditorSheet>
  );
}
