import { formatMoment } from '@wontak/rules/format-date';
import { lte, sql } from 'drizzle-orm';
import type { Core } from '../core';
import { onlyRow } from '../db/only-row';
import { rateLimits } from '../db/schema/rate-limits';
import { defineRefusal } from './refusal';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

const tooOften = defineRefusal<{ retryAt: string }>(429, 'rate_limited', {
  ko: ({ retryAt }) => `요청이 너무 잦아요. ${formatMoment(retryAt, 'ko')} 이후에 다시 시도해 주세요.`,
  en: ({ retryAt }) => `Too many requests. Try again after ${formatMoment(retryAt, 'en')} KST.`,
});

/** Counts one use by `subject` in a window that all instances share, and refuses past the limit. */
export async function enforceRateLimit({ db, clock, secrets }: Core, limit: RateLimit, subject: string) {
  const now = clock.now();
  const windowEnded = lte(rateLimits.resetsAt, now);
  const { count, resetsAt } = await db
    .insert(rateLimits)
    .values({
      keyHash: secrets.keyedHash(limit.name, subject),
      count: 1,
      resetsAt: new Date(now.getTime() + limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        count: sql`case when ${windowEnded} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${windowEnded} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (count > limit.max) throw tooOften({ retryAt: resetsAt.toISOString() });
}

export async function forgetEndedRateLimits({ db, clock }: Core) {
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.now()));
}
