import type { Alert } from '@wontak/contracts/alerts';
import type { Language } from '@wontak/contracts/common';
import type { Stock } from '@wontak/contracts/market';
import { seoulDay } from '@wontak/rules/seoul';
import { stockName } from '@wontak/rules/stock-name';
import { and, count, desc, eq, lte, not, sql, type Placeholder } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { onlyRow } from '../../db/only-row';
import { afterPageStart, PAGE_ROWS, pageStart, toPage } from '../../db/paging';
import { preparedOnce } from '../../db/prepared';
import { alerts } from '../../db/schema/alerts';
import { notFound } from '../../http/common-refusals';
import { alertInWords } from './words';

export interface AlertsDeps extends Core {
  market: { stocks(symbols: string[]): Promise<Map<string, Stock>> };
}

const unreadOf = (userId: string | Placeholder) => and(eq(alerts.userId, userId), not(alerts.read));

const selectUnread = preparedOnce((db) =>
  db
    .select({ unread: count() })
    .from(alerts)
    .where(unreadOf(sql.placeholder('userId')))
    .prepare('unread_alerts'),
);

export const countUnread = (db: Queryable, userId: string) =>
  selectUnread(db).execute({ userId }).then(onlyRow);

const selectPage = preparedOnce((db) =>
  db
    .select()
    .from(alerts)
    .where(and(eq(alerts.userId, sql.placeholder('userId')), afterPageStart(alerts)))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(PAGE_ROWS)
    .prepare('alerts_page'),
);

export async function readAlerts(
  { db, clock, market }: AlertsDeps,
  { userId, language }: { userId: string; language: Language },
  cursor?: string,
) {
  const { items, next } = toPage(await selectPage(db).execute({ userId, ...pageStart(cursor) }));
  const stocks = await market.stocks(items.flatMap(({ symbol }) => symbol ?? []));
  const today = seoulDay(clock.now());

  const worded = items.map(({ userId: _owner, key: _key, ...alert }): Alert => {
    const symbol = alert.symbol ?? '';
    const stock = stocks.get(symbol) ?? ({ name: symbol, currency: 'KRW' } as const);
    const reading = { name: stockName(stock, language), currency: stock.currency, language, today };
    return { ...alert, type: alert.detail.type, ...alertInWords(alert.detail, reading) };
  });
  return { items: worded, next, ...(await countUnread(db, userId)) };
}

export async function markRead(db: Queryable, userId: string, id: string) {
  const { rowCount } = await db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.userId, userId), eq(alerts.id, id)));
  if (!rowCount) throw notFound();
}

export async function markAllRead(db: Queryable, userId: string, upTo?: string) {
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(unreadOf(userId), upTo ? lte(alerts.createdAt, new Date(upTo)) : undefined));
}
