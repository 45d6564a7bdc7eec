import { DisplayName } from '@wontak/contracts/account';
import { limits } from '@wontak/contracts/limits';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { renameUser } from '@/lib/queries/profile';
import { EditorSheet } from '../ui/EditorSheet';
import { TextField } from '../ui/TextField';
import { useSave } from '../ui/use-save';
import { useAccountText } from './text';
import { ValueRow } from './ValueRow';

export function NameRow({ name }: { name: string }) {
  const t = useAccountText();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ValueRow icon="person-outline" title={t('name')} value={name} onPress={() => setEditing(true)} />
      {editing && <NameSheet name={name} onClose={() => setEditing(false)} />}
    </>
  );
}

function NameSheet({ name, onClose }: { name: string; onClose(): void }) {
  const t = useAccountText();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState(name);
  const [submitted, setSubmitted] = useState(false);
  const { save, busy, problem } = useSave(onClose);
  const tidied = DisplayName.safeParse(typed).data;
  const rule = t('nameRule', { n: limits.displayNameCharacters });

  function submit() {
    setSubmitted(true);
    if (tidied) void save(renameUser(tidied));
  }

  return (
    <EditorSheet
      title={t('changeName')}
      unsaved={typed !== name}
      busy={busy}
      problem={problem}
      onShow={() => field.current?.focus()}
      onSave={submit}
      onClose={onClose}
    >
      <TextField
        ref={field}
        label={t('name')}
        value={typed}
        hint={rule}
        error={submitted && !tidied ? rule : undefined}
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </EditorSheet>
  );
}
