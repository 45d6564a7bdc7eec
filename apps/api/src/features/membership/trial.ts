import { trial } from '@wontak/rules/garden';
import type { Queryable } from '../../db/connect';
import { grantProDays } from './grants';
import { readBalance, recordPoints } from './points';
import { alreadySubscribed, tooFewPoints } from './refusals';
import { readStanding } from './tier';

/** It runs inside `applyEdit`, so the same points cannot be spent twice. */
export async function startTrial(db: Queryable, userId: string, now: Date) {
  if ((await readStanding(db, userId, now)).tierSource === 'subscription') throw alreadySubscribed();
  const { points } = await readBalance(db, userId);
  if (points < trial.cost) throw tooFewPoints({ missing: trial.cost - points });
  await recordPoints(db, userId, { reason: 'trial', amount: -trial.cost }, now);
  await grantProDays(db, userId, { days: trial.days, source: 'trial' }, now);
}
