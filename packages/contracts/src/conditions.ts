import { z } from 'zod';
import { Instant, PlainDate } from './common';
import { Metric, Unit } from './facts';

/** A "wrong if" condition that code can check. */
export const Condition = z.object({
  /** Its name on the menu that the moderator picks from, such as `closeBelowSma60`. */
  id: z.string(),
  metric: z.enum(['close', 'operatingMargin', 'revenueGrowth']),
  direction: z.enum(['above', 'below']),
  threshold: z.number(),
  unit: Unit,
  /** The fact that the threshold was taken from. */
  basis: Metric.nullable(),
  /** The metric's value at the time of the debate. */
  startValue: z.number(),
  endDate: PlainDate,
  /** What reaching a price threshold would do to total assets, in percent. Null unless held. */
  assetImpact: z.number().nullable(),
});
export type Condition = z.infer<typeof Condition>;

export const ConditionState = z.enum(['watching', 'met', 'held', 'unchecked']);
export type ConditionState = z.infer<typeof ConditionState>;

export const WatchedCondition = Condition.extend({
  state: ConditionState,
  settledAt: Instant.nullable(),
  /** What settled it: a close and its session, or a result and the end of its quarter. */
  reading: z.object({ value: z.number(), date: PlainDate }).optional(),
});
export type WatchedCondition = z.infer<typeof WatchedCondition>;
