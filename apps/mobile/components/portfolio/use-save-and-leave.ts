import { useEffect, useState } from 'react';
import { goBack } from '@/lib/go-back';
import { useSave } from '../ui/use-save';

/** Leaves in an effect, by when `saved` has lifted the screen's DiscardGuard. */
export function useSaveAndLeave() {
  const [saved, setSaved] = useState(false);
  useEffect(() => {
    if (saved) goBack('/portfolio');
  }, [saved]);
  return { ...useSave(() => setSaved(true)), saved };
}
