import { ProductId, redeemReceipt } from '@wontak/contracts/billing';
import { buyTrial, claimMission, getGarden, listPoints, MissionId } from '@wontak/contracts/garden';
import { missionStatus, trial } from '@wontak/rules/garden';
import { DAY_MS, seoulDay } from '@wontak/rules/seoul';
import { standingAt } from '@wontak/rules/standing';
import { randomUUID } from 'node:crypto';
import { handle, refusal } from '../handle';
import type { Records } from '../records';

const gardenOf = ({ user, missions, pointEntries }: Records) => ({
  date: seoulDay(new Date()),
  points: user.points,
  earned: pointEntries.reduce((earned, { amount }) => earned - Math.min(amount, 0), user.points),
  streak: missions.has('checkin') ? 1 : 0,
  missions: MissionId.options.map((id) => missionStatus(id, missions.get(id))),
});

function movePoints(records: Records, reason, amount: number) {
  records.user.points += amount;
  records.pointEntries.unshift({ id: randomUUID(), reason, amount, createdAt: new Date().toISOString() });
  return gardenOf(records);
}

function entitle({ user }: Records, source, days: number, productId = null) {
  Object.assign(
    user,
    standingAt([{ source, productId, endsAt: new Date(Date.now() + days * DAY_MS) }], new Date()),
  );
}

export const gardenHandlers = [
  handle(getGarden, gardenOf),
  handle(listPoints, ({ pointEntries }) => ({ items: pointEntries, next: null })),
  handle(claimMission, (records, { params: { id } }) => {
    const done = records.missions.get(id) ?? { count: id === 'checkin' ? 1 : 0, claimed: 0 };
    const { count, claimable } = missionStatus(id, done);
    if (!claimable) throw refusal(409, 'nothing_to_claim');
    records.missions.set(id, { count, claimed: count });
    return movePoints(records, id, claimable);
  }),
  handle(buyTrial, (records) => {
    if (records.user.points < trial.cost) throw refusal(409, 'too_few_points');
    entitle(records, 'trial', trial.days);
    return movePoints(records, 'trial', -trial.cost);
  }),
  // Here a receipt is its product's id.
  handle(redeemReceipt, (records, { body }) =>
    entitle(records, 'subscription', 30, ProductId.parse(body.receipt)),
  ),
];
