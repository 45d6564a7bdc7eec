import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useAppSelector } from '@/lib/store/hooks';
import { selectAnyRunning } from '@/lib/store/runs';

/** A reader touches nothing for a while, and a phone that locks itself would drop the stream. A device may refuse. */
export function useAwakeWhileRunning() {
  const running = useAppSelector(selectAnyRunning);
  useEffect(() => {
    if (!running) return;
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  }, [running]);
}
