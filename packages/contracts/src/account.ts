import { z } from 'zod';
import { ProductId } from './billing';
import { Id, Instant, typedText } from './common';
import { limits } from './limits';
import { Tier, TierSource } from './membership';
import { defineRoute } from './route';

export const User = z.object({
  id: Id,
  email: z.string().nullable(),
  displayName: z.string(),
  createdAt: Instant,
  consentedAt: Instant.nullable(),
  tier: Tier,
  tierSource: TierSource,
  tierExpiresAt: Instant.nullable(),
  /** The product subscribed to. */
  productId: ProductId.nullable(),
  points: z.number(),
  inviteCode: z.string(),
  invitedBy: Id.nullable(),
  /** Null again once a new notice is published. */
  noticeSnoozeUntil: Instant.nullable(),
  /** Finished in this Seoul month. */
  usage: z.object({ debates: z.number(), analyses: z.number() }),
  usageRenewsAt: Instant,
  /** Questions put to the moderator in this Seoul day. */
  prechatToday: z.number(),
});
export type User = z.infer<typeof User>;

export const getMe = defineRoute({ method: 'GET', path: '/me', access: 'beforeConsent', reply: User });

export const giveConsent = defineRoute({
  method: 'POST',
  path: '/me/consent',
  access: 'beforeConsent',
  reply: User,
});

/** One line without invisible characters, bar the joiner inside an emoji. */
export const DisplayName = z
  .string()
  .overwrite((name) => name.replace(/(?!\s|\u200d\p{So})[\p{Cc}\p{Cf}\u3164]/gu, '').replace(/\s+/g, ' '))
  .pipe(typedText(limits.displayNameCharacters).min(1));

export const updateMe = defineRoute({
  method: 'PATCH',
  path: '/me',
  body: z.object({ displayName: DisplayName }),
  reply: User,
});

export const deleteMe = defineRoute({ method: 'DELETE', path: '/me', access: 'beforeConsent' });
