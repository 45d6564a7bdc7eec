import { useEffect, useState } from 'react';
import { selectOnline } from '@/lib/store/connection';
import { useAppSelector } from '@/lib/store/hooks';
import { AbsentScreen, type Absence } from './AbsentScreen';
import type * as Native from './later-screen';

let fetched: Native.LaterScreens | undefined;

// Not React.lazy, which remembers a failure for good and so leaves nothing to retry.
const fetchScreens = async () => (fetched = await import('./later-screens'));

/** A server that answers, and yet did not give the code, has moved on to another release. */
const explainFailure = async (): Promise<Absence> => {
  const request = { method: 'HEAD', cache: 'no-store', signal: AbortSignal.timeout(5000) } as const;
  const page = await fetch('/', request).catch(() => undefined);
  return page?.ok ? 'outdated' : 'offline';
};

export const laterScreen: typeof Native.laterScreen = (name) =>
  function LaterScreen() {
    const online = useAppSelector(selectOnline);
    const [screens, setScreens] = useState(fetched);
    const [absence, setAbsence] = useState<Absence>('loading');
    const [retries, setRetries] = useState(0);
    useEffect(() => {
      if (!screens) fetchScreens().then(setScreens, () => explainFailure().then(setAbsence));
    }, [screens, online, retries]);

    function retry() {
      setAbsence('loading');
      setRetries(retries + 1);
    }

    const Screen = screens?.[name];
    return Screen ? <Screen /> : <AbsentScreen absence={absence} onRetry={retry} />;
  };

export const fetchLaterScreensWhenIdle: typeof Native.fetchLaterScreensWhenIdle = () => {
  // Safari has no idle callback. A failure is met again, and shown, by the screen that needs the code.
  const whenIdle = globalThis.requestIdleCallback ?? setTimeout;
  whenIdle(() => fetchScreens().catch(() => undefined));
};
