import { z } from 'zod';
import { Id, IdParams, PlainDate } from './common';
import { Holding } from './portfolio';
import { defineRoute } from './route';

/** A split, a reverse split or a bonus issue. */
export const Split = z.object({
  /** The first session in the new shares. */
  date: PlainDate,
  /** New shares for each old one. */
  ratio: z.number(),
});
export type Split = z.infer<typeof Split>;

const Lot = Holding.pick({ quantity: true, avgCost: true });

/** A row that still counts the old shares, and what it would become. */
export const SplitOffer = Split.extend({
  ...Holding.pick({ symbol: true, name: true, englishName: true, currency: true }).shape,
  holdingId: Id,
  before: Lot,
  after: Lot,
});
export type SplitOffer = z.infer<typeof SplitOffer>;

export const listSplitOffers = defineRoute({
  method: 'GET',
  path: '/split-offers',
  reply: z.array(SplitOffer),
});

/** Safe to repeat: a row with no open offer is left as it is. */
export const answerSplitOffer = defineRoute({
  method: 'POST',
  path: '/holdings/:id/split',
  params: IdParams,
  body: z.object({ accept: z.boolean() }),
});
