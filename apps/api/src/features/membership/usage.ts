import { Allowance } from '@wontak/contracts/membership';
import { formatDay } from '@wontak/rules/format-date';
import { quotaPeriod, quotaRenewsAt, quotas } from '@wontak/rules/quotas';
import { seoulDay } from '@wontak/rules/seoul';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { given, placeholders, preparedOnce } from '../../db/prepared';
import { usageCounters } from '../../db/schema/membership';
import { isAskedFor, sharedRead } from '../../db/shared-read';
import { defineRefusal } from '../../http/refusal';
import { readStanding } from './tier';

const spentWords = {
  debates: { ko: '이번 달 토론을', en: "this month's debates" },
  analyses: { ko: '이번 달 심층 분석을', en: "this month's deep analyses" },
  prechat: { ko: '오늘의 질문을', en: "today's questions" },
};

const quotaSpent = defineRefusal<{ allowance: Allowance; limit: number; renewsOn: string }>(
  402,
  'quota_exceeded',
  {
    ko: ({ allowance, renewsOn }) =>
      `${spentWords[allowance].ko} 모두 썼어요. ${formatDay(renewsOn, 'ko')}에 다시 채워져요.`,
    en: ({ allowance, renewsOn }) =>
      `You have used ${spentWords[allowance].en}. They renew on ${formatDay(renewsOn, 'en')}.`,
  },
);

const paidTierRequired = defineRefusal<{ allowance: Allowance }>(402, 'tier_required', {
  ko: 'Pro와 Premium에서 쓸 수 있어요.',
  en: 'This is part of Pro and Premium.',
});

const refusalFor = (allowance: Allowance, limit: number, now: Date) =>
  limit === 0
    ? paidTierRequired({ allowance })
    : quotaSpent({ allowance, limit, renewsOn: seoulDay(quotaRenewsAt(allowance, now)) });

async function readLimit(db: Queryable, userId: string, allowance: Allowance, now: Date) {
  return quotas[(await readStanding(db, userId, now)).tier][allowance];
}

const selectCounters = sharedRead('userId', (db) =>
  db
    .select()
    .from(usageCounters)
    .where(
      and(
        isAskedFor(usageCounters.userId),
        sql`${usageCounters.period} = any(${sql.placeholder('periods')})`,
      ),
    )
    .prepare('usage_counters'),
);

export async function readUsage(db: Queryable, userId: string, now: Date) {
  const periods = Allowance.options.map((allowance) => quotaPeriod(allowance, now));
  const counters = await selectCounters(db, userId, { periods });
  const usage: Record<Allowance, number> = { debates: 0, analyses: 0, prechat: 0 };
  for (const { allowance, used } of counters) usage[allowance] = used;
  return usage;
}

/** Refuses with 402 when nothing is left. It reserves nothing: `spendAllowance` has the last word. */
export async function requireAllowance(db: Queryable, userId: string, allowance: Allowance, now: Date) {
  const [limit, usage] = await Promise.all([
    readLimit(db, userId, allowance, now),
    readUsage(db, userId, now),
  ]);
  if (usage[allowance] >= limit) throw refusalFor(allowance, limit, now);
}

const countUse = preparedOnce((db) =>
  db
    .insert(usageCounters)
    .values({ ...placeholders('userId', 'allowance', 'period'), used: 1 })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.period, usageCounters.allowance],
      set: { used: sql`${usageCounters.used} + 1` },
      // A float, since the limit may be infinite.
      setWhere: sql`${usageCounters.used} < ${given('limit')}::float`,
    })
    .prepare('count_use'),
);

/** Checks and counts one use in a single statement, or refuses with 402. */
export async function spendAllowance(db: Queryable, userId: string, allowance: Allowance, now: Date) {
  const limit = await readLimit(db, userId, allowance, now);
  if (limit === 0) throw refusalFor(allowance, limit, now);
  const period = quotaPeriod(allowance, now);
  const { rowCount } = await countUse(db).execute({ userId, allowance, period, limit });
  if (!rowCount) throw refusalFor(allowance, limit, now);
}

/** Gives back a use, counted at `spentAt`, that the server then failed to serve. */
export async function refundAllowance(db: Queryable, userId: string, allowance: Allowance, spentAt: Date) {
  await db
    .update(usageCounters)
    .set({ used: sql`${usageCounters.used} - 1` })
    .where(
      and(
        eq(usageCounters.userId, userId),
        eq(usageCounters.period, quotaPeriod(allowance, spentAt)),
        eq(usageCounters.allowance, allowance),
        gt(usageCounters.used, 0),
      ),
    );
}
