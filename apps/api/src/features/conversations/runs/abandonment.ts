import type { FailureCode } from '@wontak/contracts/conversations';
import { formatMoment } from '@wontak/rules/format-date';
import {
  nextSeoulDayStart,
  nextSeoulMonthStart,
  seoulDay,
  seoulMonth,
  startOfSeoulDay,
} from '@wontak/rules/seoul';
import { and, gte, lt, sql } from 'drizzle-orm';
import type { Core } from '../../../core';
import type { Queryable } from '../../../db/connect';
import { abandonedRuns } from '../../../db/schema/conversations';
import { isAskedFor, sharedRead } from '../../../db/shared-read';
import { defineRefusal } from '../../../http/refusal';
import { readStanding } from '../../membership/tier';

const DAILY_LIMIT = 10;
const FREE_MONTHLY_LIMIT = 20;

/** The endings that the reader's side brought about. All others are ours, and never count. */
export const isAbandonment = (code: FailureCode | null) =>
  code === 'disconnected' || code === 'no_receipt' || code === 'replaced' || code === 'deleted';

const tooManyAbandoned = defineRefusal<{ limit: number; retryAt: string }>(429, 'too_many_abandoned', {
  ko: ({ limit, retryAt }) =>
    `끝까지 보지 않은 토론과 분석이 ${limit}번이 됐어요. ${formatMoment(retryAt, 'ko')}부터 다시 시작할 수 있어요.`,
  en: ({ limit, retryAt }) =>
    `${limit} debates or analyses were left unfinished. You can start again from ${formatMoment(retryAt, 'en')} KST.`,
});

const monthStart = (now: Date) => startOfSeoulDay(`${seoulMonth(now)}-01`);

const selectAbandoned = sharedRead('userId', (db) =>
  db
    .select({ userId: abandonedRuns.userId, at: abandonedRuns.abandonedAt })
    .from(abandonedRuns)
    .where(and(isAskedFor(abandonedRuns.userId), gte(abandonedRuns.abandonedAt, sql.placeholder('since'))))
    .prepare('abandoned_runs'),
);

/** An unfinished run is free, so without this limit skipping the receipt would buy endless model time. */
export async function enforceAbandonmentLimits(db: Queryable, userId: string, now: Date) {
  const thisMonth = await selectAbandoned(db, userId, { since: monthStart(now) });
  if (thisMonth.length >= FREE_MONTHLY_LIMIT && (await readStanding(db, userId, now)).tier === 'free') {
    throw tooManyAbandoned({ limit: FREE_MONTHLY_LIMIT, retryAt: nextSeoulMonthStart(now).toISOString() });
  }
  if (thisMonth.filter(({ at }) => seoulDay(at) === seoulDay(now)).length >= DAILY_LIMIT) {
    throw tooManyAbandoned({ limit: DAILY_LIMIT, retryAt: nextSeoulDayStart(now).toISOString() });
  }
}

export async function forgetOldAbandonments({ db, clock }: Core) {
  await db.delete(abandonedRuns).where(lt(abandonedRuns.abandonedAt, monthStart(clock.now())));
}
