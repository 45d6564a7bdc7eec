import type { BrokerLink } from '@wontak/contracts/brokers';
import type { Language } from '@wontak/contracts/common';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { brokerLinks } from '../../db/schema/portfolio';
import { notFound } from '../../http/common-refusals';
import type { AccountStatement } from '../../integrations/broker/broker';
import type { LinkKey } from './credentials';
import { faults } from './refusals';

export type LinkRow = typeof brokerLinks.$inferSelect;

export const ownLink = ({ userId, id }: LinkKey) =>
  and(eq(brokerLinks.userId, userId), eq(brokerLinks.id, id));

export const linksOf = (db: Queryable, userId: string) =>
  db
    .select()
    .from(brokerLinks)
    .where(eq(brokerLinks.userId, userId))
    .orderBy(brokerLinks.createdAt, brokerLinks.id);

export async function requireLink(db: Queryable, key: LinkKey) {
  const [link] = await db.select().from(brokerLinks).where(ownLink(key));
  if (!link) throw notFound();
  return link;
}

export const syncedFields = ({ cash, domesticOnly }: AccountStatement, now: Date) => ({
  cash,
  domesticOnly,
  lastSyncAt: now,
  fault: null,
});

export const toBrokerLink = (
  { id, broker, accountEnding, domesticOnly, cash, lastSyncAt, fault }: LinkRow,
  language: Language,
): BrokerLink => ({
  id,
  broker,
  status: fault ? 'error' : 'active',
  credentialRef: id,
  accountEnding,
  domesticOnly,
  cash,
  lastSyncAt: lastSyncAt.toISOString(),
  fault,
  lastError: fault && faults[fault][language],
});
