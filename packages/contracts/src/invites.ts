import { z } from 'zod';
import { Instant } from './common';
import { limits } from './limits';
import { defineRoute } from './route';

export const INVITE_REWARD_DAYS = 7;

/** A code as it was typed, or the whole link or message. `@wontak/rules/invite-code` reads it. */
export const TypedInviteCode = z.string().trim().max(limits.messageCharacters);

export const InviteOutcome = z.enum(['rewarded', 'existingAccount', 'joinedBefore']);
export type InviteOutcome = z.infer<typeof InviteOutcome>;

export const Friend = z.object({
  /** Masked, since a code may be posted where strangers use it. */
  name: z.string(),
  joinedAt: Instant,
  rewarded: z.boolean(),
});
export type Friend = z.infer<typeof Friend>;

/** Refuses a code that is nobody's. */
export const checkInviteCode = defineRoute({
  method: 'POST',
  path: '/auth/invite/check',
  access: 'public',
  body: z.object({ inviteCode: TypedInviteCode.min(1) }),
});

export const getInvites = defineRoute({
  method: 'GET',
  path: '/invites',
  reply: z.object({
    joined: z.number(),
    daysEarned: z.number(),
    /** The newest hundred. */
    friends: z.array(Friend),
  }),
});
