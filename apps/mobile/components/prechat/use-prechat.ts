import { getConversation } from '@wontak/contracts/conversations';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { callBackend } from '@/lib/store/backend-calls';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { prechatRestored, selectPrechat } from '@/lib/store/prechats';

/** The stock's pre-chat. Its id rides in the address, so that a reload finds the thread again. */
export function usePrechat(symbol: string) {
  const dispatch = useAppDispatch();
  const { setParams } = useNavigation<{ setParams(params: { chat?: string }): void }>();
  const chat = useAppSelector((state) => selectPrechat(state, symbol));
  const linked = useLocalSearchParams<{ chat?: string }>().chat;
  const [toRestore, setToRestore] = useState(chat.id ? undefined : linked);
  // A question asked in the meantime has begun a new thread, which the old one must not replace.
  if (toRestore && (chat.id || chat.answer)) setToRestore(undefined);

  useEffect(() => {
    if (!toRestore) return;
    const leaving = new AbortController();
    dispatch(callBackend(getConversation, { params: { id: toRestore } }, { signal: leaving.signal })).then(
      (saved) =>
        saved.kind === 'prechat' && saved.symbol === symbol && dispatch(prechatRestored({ symbol, saved })),
      // Without the old thread, the screen is simply a new chat.
      () => undefined,
    );
    return () => leaving.abort();
  }, [dispatch, symbol, toRestore]);

  const current = chat.id ?? toRestore;
  useEffect(() => {
    if (current !== linked) setParams({ chat: current });
  }, [current, linked, setParams]);

  return chat;
}
