import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  finishSocialSignIn,
  SocialFailure,
  startSocialSignIn,
  type Admission,
} from '@wontak/contracts/sign-in';
import { createURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { openProviderPage } from '@/lib/platform/provider-page';
import { callBackend } from '@/lib/store/backend-calls';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import type { InviteEntry } from '../invite/use-invite-entry';
import { useSignInText } from './text';

// Stored, because a browser unloads the app for the provider's page, and Android may do so.
const DEPARTURE_KEY = 'wontak.social-sign-in';

interface Departure {
  verifier: string;
  next?: string;
  invite?: string;
}

export function useSocialSignIn(invite: InviteEntry, onAdmitted: (admission: Admission) => void) {
  const t = useSignInText();
  const failureMessage = useFailureMessage();
  const dispatch = useAppDispatch();
  const { code, failure, next } = useLocalSearchParams<{ code?: string; failure?: string; next?: string }>();
  const [attempt, setAttempt] = useState<{ provider?: string; error?: unknown }>({});
  const isLeaving = useRef(false);

  async function start(provider: string) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setAttempt({ provider });
    router.setParams({ invite: invite.code, failure: undefined });
    try {
      if (await invite.confirm()) {
        const returnTo = createURL('sign-in');
        const { url, verifier } = await dispatch(
          callBackend(startSocialSignIn, { body: { provider, returnTo } }),
        );
        const departure: Departure = { verifier, next, invite: invite.code };
        await AsyncStorage.setItem(DEPARTURE_KEY, JSON.stringify(departure));
        isLeaving.current = false;
        router.setParams(await openProviderPage(url, returnTo));
      }
      setAttempt({});
    } catch (error) {
      setAttempt({ error });
    }
    isLeaving.current = false;
  }

  const comeBack = useEffectEvent(async () => {
    // With nothing stored, the code was meant for another device, and the server refuses it.
    const { verifier = '', ...carried }: Partial<Departure> = JSON.parse(
      (await AsyncStorage.getItem(DEPARTURE_KEY)) ?? '{}',
    );
    router.setParams(carried);
    if (!code) return;
    await AsyncStorage.removeItem(DEPARTURE_KEY);
    onAdmitted(
      await dispatch(
        callBackend(finishSocialSignIn, { body: { code, verifier, inviteCode: carried.invite } }),
      ),
    );
  });
  // Android may report its browser as closed just as the code arrives. The code wins, and is used once.
  const answer = code ?? failure;
  useEffect(() => {
    if (!answer) return;
    comeBack().catch((error: unknown) => {
      router.setParams({ code: undefined });
      setAttempt({ error });
    });
  }, [answer]);

  const reason = SocialFailure.safeParse(failure).data;
  return {
    start,
    busyProvider: attempt.provider,
    isFinishing: Boolean(code),
    problem: attempt.error ? failureMessage(attempt.error) : reason && t(reason),
    wasCancelled: reason === 'cancelled',
  };
}

export type SocialSignIn = ReturnType<typeof useSocialSignIn>;
