import { z } from 'zod';
import { BrokerId } from './brokers';
import { Id, IdParams, Instant, pageOf, PlainDate } from './common';
import { Condition } from './conditions';
import { defineRoute } from './route';

/** What happened, as a code and values. It is put into words when read. */
export const AlertDetail = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('price'),
    direction: Condition.shape.direction,
    level: z.number(),
    price: z.number(),
  }),
  z.object({ type: z.literal('dividend'), exDate: PlainDate, amount: z.string().nullable() }),
  z.object({ type: z.literal('condition'), condition: Condition, value: z.number() }),
  z.object({ type: z.literal('sync'), broker: BrokerId, linkId: Id }),
]);
export type AlertDetail = z.infer<typeof AlertDetail>;

export const Alert = z.object({
  id: Id,
  type: z.enum(['price', 'dividend', 'condition', 'sync']),
  symbol: z.string().nullable(),
  conversationId: Id.nullable(),
  /** What happened, in the reader's language. */
  message: z.string(),
  /** The figures behind it, or what to do next. */
  explanation: z.string(),
  detail: AlertDetail,
  read: z.boolean(),
  createdAt: Instant,
});
export type Alert = z.infer<typeof Alert>;

const Unread = z.object({ unread: z.number() });

/** Newest first. */
export const listAlerts = defineRoute({
  method: 'GET',
  path: '/alerts',
  query: z.object({ cursor: z.string().max(80).optional() }),
  reply: pageOf(Alert).extend(Unread.shape),
});

export const countUnreadAlerts = defineRoute({ method: 'GET', path: '/alerts/unread', reply: Unread });

export const markAlertRead = defineRoute({ method: 'POST', path: '/alerts/:id/read', params: IdParams });

/** `upTo` is the time of the newest alert that the reader has seen, so that a later one stays unread. */
export const markAllAlertsRead = defineRoute({
  method: 'POST',
  path: '/alerts/read',
  query: z.object({ upTo: Instant.startsWith('2').optional() }),
});
