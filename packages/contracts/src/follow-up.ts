import { z } from 'zod';
import { Id, IdParams, Instant } from './common';
import { Condition, WatchedCondition } from './conditions';
import { IndexCode, Stock } from './market';
import { defineRoute } from './route';
import { Split } from './splits';

/** What has happened since a debate. Every price in it counts today's shares. */
export const FollowUp = z.object({
  priceThen: z.number(),
  latest: z.object({ price: z.number(), asOf: Instant }).nullable(),
  index: z.object({ code: IndexCode, changePercent: z.number() }).nullable(),
  conditions: z.array(WatchedCondition),
  splits: z.array(Split),
});
export type FollowUp = z.infer<typeof FollowUp>;

export const getFollowUp = defineRoute({
  method: 'GET',
  path: '/conversations/:id/follow-up',
  params: IdParams,
  reply: FollowUp,
});

/** A debate whose met condition the user has not seen yet. */
export const Revisit = z.object({ conversationId: Id, stock: Stock, condition: Condition });
export type Revisit = z.infer<typeof Revisit>;

/** The newest three. */
export const listRevisits = defineRoute({ method: 'GET', path: '/revisits', reply: z.array(Revisit) });

/** Marks the debate's alerts as read. */
export const markRevisited = defineRoute({
  method: 'POST',
  path: '/conversations/:id/seen',
  params: IdParams,
});
