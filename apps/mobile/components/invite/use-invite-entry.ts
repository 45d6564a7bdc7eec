import { INVITE_CODE_LENGTH, readInviteCode } from '@wontak/rules/invite-code';
import { useState } from 'react';
import { checkInviteMutation } from '@/lib/queries/invites';
import { useFailureMessage } from '@/lib/text/common-text';

/** The invite code on Sign-in: the link's until something is typed, and undefined while the field is closed. */
export function useInviteEntry(linkedCode?: string) {
  const failureMessage = useFailureMessage();
  const [typed, setTyped] = useState<string>();
  const [check, { error, isLoading, isSuccess, reset }] = checkInviteMutation.useMutation();
  const text = typed ?? (linkedCode && readInviteCode(String(linkedCode)));
  const code = text?.trim() || undefined;

  return {
    text,
    code,
    isChecking: isLoading,
    problem: error && failureMessage(error),
    enter(entered: string) {
      // Left as typed until it is whole, since rewriting it would break a Korean keyboard's composition.
      const read = readInviteCode(entered);
      setTyped(read.length === INVITE_CODE_LENGTH ? read : entered);
      reset();
    },
    /** Whether sign-in may go on: there is no code, or it is someone's. */
    confirm: async () => !code || isSuccess || !(await check({ body: { inviteCode: code } })).error,
  };
}

export type InviteEntry = ReturnType<typeof useInviteEntry>;
