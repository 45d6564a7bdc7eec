import { MissionId, type Garden } from '@wontak/contracts/garden';
import { missions, missionStatus, streakOf } from '@wontak/rules/garden';
import { seoulDay } from '@wontak/rules/seoul';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { given, placeholders, preparedOnce } from '../../db/prepared';
import { missionProgress as progress } from '../../db/schema/membership';
import { readBalance, recordPoints } from './points';
import { alreadyCheckedIn, nothingToClaim } from './refusals';

const countDeed = preparedOnce((db) =>
  db
    .insert(progress)
    .values({ ...placeholders('userId', 'missionId', 'date'), count: 1 })
    .onConflictDoUpdate({
      target: [progress.userId, progress.missionId, progress.date],
      set: { count: sql`${progress.count} + 1` },
      setWhere: lt(progress.count, given('dailyTarget')),
    })
    .prepare('count_deed'),
);

/** Counts one deed towards today's mission. Past the day's target it does nothing. */
export async function advanceMission(db: Queryable, userId: string, missionId: MissionId, now: Date) {
  const { dailyTarget } = missions[missionId];
  await countDeed(db).execute({ userId, missionId, date: seoulDay(now), dailyTarget });
}

/** Pays for all that was done today and not yet claimed. It runs inside `applyEdit`. */
export async function claimReward(db: Queryable, userId: string, missionId: MissionId, now: Date) {
  if (missionId === 'checkin') await advanceMission(db, userId, missionId, now);
  const today = and(
    eq(progress.userId, userId),
    eq(progress.missionId, missionId),
    eq(progress.date, seoulDay(now)),
  );
  const [done] = await db.select().from(progress).where(today);
  const { count, claimable } = missionStatus(missionId, done);
  if (!claimable) throw missionId === 'checkin' ? alreadyCheckedIn() : nothingToClaim();
  await db.update(progress).set({ claimed: count }).where(today);
  await recordPoints(db, userId, { reason: missionId, amount: claimable }, now);
}

const selectProgress = preparedOnce((db) =>
  db
    .select()
    .from(progress)
    .where(
      and(
        eq(progress.userId, sql.placeholder('userId')),
        or(eq(progress.date, sql.placeholder('today')), eq(progress.missionId, 'checkin')),
      ),
    )
    .prepare('mission_progress'),
);

export async function readGarden(db: Queryable, userId: string, now: Date): Promise<Garden> {
  const today = seoulDay(now);
  const [balance, rows] = await Promise.all([
    readBalance(db, userId),
    selectProgress(db).execute({ userId, today }),
  ]);
  const checkInDays = rows.filter(({ missionId }) => missionId === 'checkin').map(({ date }) => date);
  const doneToday = (id: MissionId) => rows.find(({ missionId, date }) => missionId === id && date === today);
  return {
    date: today,
    ...balance,
    streak: streakOf(checkInDays, today),
    missions: MissionId.options.map((id) => missionStatus(id, doneToday(id))),
  };
}
