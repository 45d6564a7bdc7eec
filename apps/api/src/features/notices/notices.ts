import { SNOOZE_DAYS, type Notice, type snoozeNotice } from '@wontak/contracts/notices';
import { DAY_MS } from '@wontak/rules/seoul';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Queryable } from '../../db/connect';
import { preparedOnce } from '../../db/prepared';
import { notices, noticeSnoozes } from '../../db/schema/notices';
import type { Call } from '../../http/endpoint';

/** A device's clock that is further out than this is not believed. */
const LARGEST_DRIFT_MS = 365 * DAY_MS;

export const isCurrent = and(
  eq(notices.version, sql`(select max(version) from ${notices})`),
  isNull(notices.withdrawnAt),
);

const selectNotice = preparedOnce((db) =>
  db
    .select({ notice: notices, until: noticeSnoozes.until })
    .from(notices)
    .leftJoin(
      noticeSnoozes,
      and(eq(noticeSnoozes.userId, sql.placeholder('userId')), eq(noticeSnoozes.version, notices.version)),
    )
    .where(isCurrent)
    .prepare('notice'),
);

export async function readNotice(db: Queryable, userId: string): Promise<Notice | null> {
  const [found] = await selectNotice(db).execute({ userId });
  if (!found) return null;
  const { version, words, publishedAt } = found.notice;
  return {
    ...words,
    version,
    publishedAt: publishedAt.toISOString(),
    snoozedUntil: found.until?.toISOString() ?? null,
  };
}

export async function snooze({ db, clock }: Core, { userId, body }: Call<typeof snoozeNotice>) {
  const { version } = body;
  if (!(await db.$count(notices, and(isCurrent, eq(notices.version, version))))) return;
  const byServer = clock.now().getTime() + SNOOZE_DAYS * DAY_MS;
  const byDevice = body.until ? Date.parse(body.until) : byServer;
  const until = new Date(Math.abs(byDevice - byServer) > LARGEST_DRIFT_MS ? byServer : byDevice);
  await db
    .insert(noticeSnoozes)
    .values({ userId, version, until })
    .onConflictDoUpdate({ target: noticeSnoozes.userId, set: { version, until } });
}
