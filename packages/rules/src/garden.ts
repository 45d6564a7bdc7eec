import type { Mission, MissionId } from '@wontak/contracts/garden';
import { addDays } from './seoul';

export const missions: Record<MissionId, Pick<Mission, 'dailyTarget' | 'reward'>> = {
  checkin: { dailyTarget: 1, reward: 10 },
  debate: { dailyTarget: 2, reward: 20 },
  note: { dailyTarget: 1, reward: 5 },
};

export const trial = { cost: 300, days: 3 };

export const missionStatus = (id: MissionId, { count, claimed } = { count: 0, claimed: 0 }): Mission => ({
  id,
  ...missions[id],
  count,
  claimable: (count - claimed) * missions[id].reward,
});

/** A streak lives on through today, until the day ends without a check-in. */
export function streakOf(checkInDays: string[], today: string) {
  const days = new Set(checkInDays);
  const newest = days.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (days.has(addDays(newest, -streak))) streak++;
  return streak;
}

const plantStages = [
  { name: 'seed', from: 0 },
  { name: 'sprout', from: 10 },
  { name: 'seedling', from: 60 },
  { name: 'sapling', from: 150 },
  { name: 'youngTree', from: 400 },
  { name: 'blossom', from: 1000 },
  { name: 'fruit', from: 2500 },
] as const;

export type PlantStage = (typeof plantStages)[number]['name'];

export const plantOf = (earned: number) => ({
  stage: plantStages.filter(({ from }) => from <= earned).at(-1)?.name ?? 'seed',
  next: plantStages.find(({ from }) => from > earned),
});
