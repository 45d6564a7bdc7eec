import { randomUUID } from 'node:crypto';
import type { BrokerId, BrokerKey } from '@wontak/contracts/brokers';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core';
import { applyEdit } from '../../db/apply-edit';
import type { Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { brokerLinks, brokerTokens } from '../../db/schema/portfolio';
import type { BrokerAccount, AccountStatement } from '../../integrations/broker/broker';
import { withConnection, type BrokerDeps } from './connect';
import { hashAccount, openCredentials, requireKey, sealCredentials, type LinkKey } from './credentials';
import { linksOf, ownLink, requireLink, syncedFields } from './link-rows';
import { removeLinkedHoldings, replaceLinkedHoldings } from './linked-holdings';
import { alreadyLinked, otherAccount, refusalFor } from './refusals';

const forgetToken = (db: Queryable, keyHash: string) =>
  db.delete(brokerTokens).where(eq(brokerTokens.keyHash, keyHash));

/** Links each of the key's accounts that is not linked yet, which is nearly always one. Gives the first link's id. */
export async function addLinks(deps: BrokerDeps, userId: string, broker: BrokerId, pasted: BrokerKey) {
  const { db, secrets, clock } = deps;
  const key = requireKey(broker, pasted);

  async function requireUnlinked(from: Queryable, accounts: BrokerAccount[]) {
    const links = await linksOf(from, userId);
    const linkOf = (account: BrokerAccount) =>
      links.find(({ accountHash }) => accountHash === hashAccount(secrets, broker, account));
    const unlinked = accounts.filter((account) => !linkOf(account));
    if (unlinked.length) return unlinked;
    const [existing] = accounts.map(linkOf);
    throw existing ? alreadyLinked({ linkId: existing.id }) : refusalFor('no_account');
  }

  return withConnection(deps, { userId, broker }, key, async (connection) => {
    const proven: { id: string; account: BrokerAccount; statement: AccountStatement }[] = [];
    for (const account of await requireUnlinked(db, await connection.listAccounts()))
      proven.push({ id: randomUUID(), account, statement: await connection.readAccount(account.handle) });

    await applyEdit(db, { userId }, async (transaction) => {
      const now = clock.now();
      for (const { id, account, statement } of proven) {
        await requireUnlinked(transaction, [account]);
        const link = { id, userId, broker };
        await transaction.insert(brokerLinks).values({
          ...link,
          ...sealCredentials(secrets, link, { key, handle: account.handle }),
          ...syncedFields(statement, now),
          accountHash: hashAccount(secrets, broker, account),
          accountEnding: account.ending,
          createdAt: now,
        });
        await replaceLinkedHoldings(transaction, link, statement, now);
      }
    });
    return onlyRow(proven).id;
  });
}

/** The old key stays until the new one has read the same account. */
export async function replaceKey(deps: BrokerDeps, linkKey: LinkKey, pasted: BrokerKey) {
  const { db, secrets, clock } = deps;
  const link = await requireLink(db, linkKey);
  const key = requireKey(link.broker, { ...openCredentials(secrets, link).key, ...pasted });

  await withConnection(deps, link, key, async (connection) => {
    const accounts = await connection.listAccounts();
    const account = accounts.find((each) => hashAccount(secrets, link.broker, each) === link.accountHash);
    if (!account) throw otherAccount({ field: 'appKey' });
    const statement = await connection.readAccount(account.handle);
    const sealed = sealCredentials(secrets, link, { key, handle: account.handle });

    await applyEdit(db, link, async (transaction) => {
      const now = clock.now();
      const { keyHash } = await requireLink(transaction, link);
      if (keyHash !== sealed.keyHash) await forgetToken(transaction, keyHash);
      await transaction
        .update(brokerLinks)
        .set({ ...sealed, ...syncedFields(statement, now) })
        .where(ownLink(link));
      await replaceLinkedHoldings(transaction, link, statement, now);
    });
  });
}

export const removeLink = ({ db }: Core, linkKey: LinkKey) =>
  applyEdit(db, linkKey, async (transaction) => {
    const link = await requireLink(transaction, linkKey);
    await removeLinkedHoldings(transaction, link);
    await forgetToken(transaction, link.keyHash);
    await transaction.delete(brokerLinks).where(ownLink(link));
  });
