import { z } from 'zod';
import { Id, Instant, pageOf, PlainDate } from './common';
import { defineRoute } from './route';

export const MissionId = z.enum(['checkin', 'debate', 'note']);
export type MissionId = z.infer<typeof MissionId>;

const Mission = z.object({
  id: MissionId,
  dailyTarget: z.number(),
  /** Points for each time that it is done. */
  reward: z.number(),
  /** Times done today, up to the target. */
  count: z.number(),
  /** Points earned today and not yet claimed. */
  claimable: z.number(),
});
export type Mission = z.infer<typeof Mission>;

const Garden = z.object({
  /** The Seoul day that the missions belong to. */
  date: PlainDate,
  points: z.number(),
  /** All points ever earned. Spending does not lower it. */
  earned: z.number(),
  /** Days in a row with a check-in, up to today or yesterday. */
  streak: z.number(),
  missions: z.array(Mission),
});
export type Garden = z.infer<typeof Garden>;

const PointEntry = z.object({
  id: Id,
  reason: z.enum([...MissionId.options, 'trial', 'bonus']),
  /** Negative when spent. */
  amount: z.number(),
  createdAt: Instant,
});
export type PointEntry = z.infer<typeof PointEntry>;

export const getGarden = defineRoute({ method: 'GET', path: '/garden', reply: Garden });

/** For `checkin`, this is the check-in itself. */
export const claimMission = defineRoute({
  method: 'POST',
  path: '/missions/:id/claim',
  params: z.object({ id: MissionId }),
  reply: Garden,
});

export const buyTrial = defineRoute({ method: 'POST', path: '/trial', reply: Garden });

export const listPoints = defineRoute({
  method: 'GET',
  path: '/points',
  query: z.object({ cursor: z.string().optional() }),
  reply: pageOf(PointEntry),
});
