import { Redirect, useLocalSearchParams, useSegments, useUnstableGlobalHref, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { meQuery } from '@/lib/queries/account';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSessionStatus } from '@/lib/store/session';

type EntryStep = '/sign-in' | '/consent';

/** The step that still stands between this person and the app. While it is `unknown`, nobody is moved. */
function useEntryStep(): EntryStep | 'none' | 'unknown' {
  const signedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const { currentData: user, error } = meQuery.useQuery({}, { skip: !signedIn });
  if (!signedIn) return '/sign-in';
  if (user) return user.consentedAt ? 'none' : '/consent';
  // The app opens offline too. The server enforces consent in any case.
  return error ? 'none' : 'unknown';
}

function RedirectToStep({ step, next }: { step: EntryStep; next: string }) {
  // Held, because the router's address falls back to Home as soon as the screens behind the gate unmount.
  const [params] = useState({ next });
  return <Redirect href={params.next === '/' ? step : { pathname: step, params }} />;
}

/** Sends a visitor through sign-in and consent, carrying the address that they asked for. */
export function MemberGate({ children }: { children: ReactNode }) {
  const step = useEntryStep();
  const address = useUnstableGlobalHref();
  // For a link that arrives while the app is open, the address follows one render later.
  const addressIsCurrent = useSegments()[0] === '(member)';
  const status = useAppSelector(selectSessionStatus);
  const [statusOnArrival] = useState(status);
  if (step === 'none' || step === 'unknown') return children;
  const choseToLeave = statusOnArrival === 'signedIn' && status === 'signedOut';
  return addressIsCurrent && <RedirectToStep step={step} next={choseToLeave ? '/' : address} />;
}

// `next` arrives in a link, and must never lead out of the app.
const isOwnAddress = (address: unknown): address is string =>
  typeof address === 'string' && /^\/\w/.test(address);

/** Shows a step of the way in for as long as it is due, then moves on. */
export function EntryGate({ step, children }: { step: EntryStep; children: ReactNode }) {
  const due = useEntryStep();
  const params = useLocalSearchParams();
  const next = isOwnAddress(params.next) ? params.next : '/';
  if (due === step || due === 'unknown') return children;
  return due === 'none' ? <Redirect href={next as Href} /> : <RedirectToStep step={due} next={next} />;
}
