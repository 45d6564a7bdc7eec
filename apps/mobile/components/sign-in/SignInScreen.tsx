import type { InviteOutcome } from '@wontak/contracts/invites';
import type { Admission } from '@wontak/contracts/sign-in';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectSessionStatus, sessionStarted } from '@/lib/store/session';
import { InviteOutcomePage } from '../invite/InviteOutcomePage';
import { EntryGate } from '../shell/Gate';
import { SignInPage } from './SignInPage';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const { invite: linkedCode } = useLocalSearchParams<{ invite?: string }>();
  const signedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const [outcome, setOutcome] = useState<InviteOutcome | undefined>(
    signedIn && linkedCode ? 'existingAccount' : undefined,
  );

  function enter({ token, invite }: Admission) {
    // Otherwise a reload would look like a member opening an invite link.
    if (invite) router.setParams({ invite: undefined, code: undefined });
    setOutcome(invite);
    dispatch(sessionStarted(token));
  }

  if (outcome && signedIn)
    return <InviteOutcomePage outcome={outcome} onContinue={() => setOutcome(undefined)} />;
  return (
    <EntryGate step="/sign-in">
      <SignInPage linkedCode={linkedCode} onAdmitted={enter} />
    </EntryGate>
  );
}
