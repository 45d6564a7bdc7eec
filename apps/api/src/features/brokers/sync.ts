import type { LinkFault } from '@wontak/contracts/brokers';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../../core';
import { applyEdit } from '../../db/apply-edit';
import { brokerLinks } from '../../db/schema/portfolio';
import { BrokerError, type AccountStatement } from '../../integrations/broker/broker';
import { raiseAlerts } from '../alerts/raise';
import { withConnection, type BrokerDeps } from './connect';
import { openCredentials, type LinkKey } from './credentials';
import { ownLink, requireLink, syncedFields, type LinkRow } from './link-rows';
import { replaceLinkedHoldings } from './linked-holdings';

/** Matches nothing once the link is gone or has another key, so a sync that was overtaken changes nothing. */
const unchanged = (link: LinkRow) => and(ownLink(link), eq(brokerLinks.keyHash, link.keyHash));

const recordSuccess = ({ db, clock }: Core, link: LinkRow, statement: AccountStatement) =>
  applyEdit(db, link, async (transaction) => {
    const now = clock.now();
    const { rowCount } = await transaction
      .update(brokerLinks)
      .set(syncedFields(statement, now))
      .where(unchanged(link));
    if (rowCount) await replaceLinkedHoldings(transaction, link, statement, now);
  });

const recordFailure = ({ db, clock }: Core, link: LinkRow, fault: LinkFault) =>
  applyEdit(db, link, async (transaction) => {
    const failed = await transaction.update(brokerLinks).set({ fault }).where(unchanged(link)).returning();
    const alerts = failed.map(({ id, userId, broker, lastSyncAt }) => ({
      userId,
      // Named after the last success, so that a run of failures raises one alert.
      key: `sync:${id}:${lastSyncAt.toISOString()}`,
      detail: { type: 'sync', broker, linkId: id } as const,
    }));
    await raiseAlerts(transaction, alerts, clock.now());
  });

export async function syncLink(deps: BrokerDeps, linkKey: LinkKey) {
  const link = await requireLink(deps.db, linkKey);
  const { key, handle } = openCredentials(deps.secrets, link);
  await withConnection(deps, link, key, async (connection) => {
    // It may have been unlinked during the wait for the key.
    await requireLink(deps.db, link);
    try {
      await recordSuccess(deps, link, await connection.readAccount(handle));
    } catch (error) {
      if (error instanceof BrokerError) await recordFailure(deps, link, error.fault);
      throw error;
    }
  });
  return requireLink(deps.db, link);
}
