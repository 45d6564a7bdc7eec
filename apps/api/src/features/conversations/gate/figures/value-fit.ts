import type { Fact, Unit } from '@wontak/contracts/facts';
import * as role from '../words/roles';
import type { WrittenUnit } from '../words/units';
import type { Figure } from './read-figures';
import { isSupposed, shows, type Claim } from './sentence';

/** A round figure, however hedged, may be this far from the truth: 약 40% for 38.2%, but not for 36%. */
const ROUNDING = 0.06;
/** "Over 30%" and "a third" are rougher still. */
const BOUNDING = 0.25;

const unitsMeant: Record<WrittenUnit, Unit[]> = {
  KRW: ['KRW'],
  USD: ['USD'],
  percent: ['percent', 'percentPoint'],
  percentPoint: ['percentPoint'],
  points: ['percentPoint', 'number'],
  multiple: ['multiple'],
  foreign: [],
};

/** A bare number leaves the unit to its name: "PER 15". */
export function unitFits({ unit }: Figure, fact: Pick<Fact, 'unit' | 'metric'>) {
  if (!unit || unitsMeant[unit].includes(fact.unit)) return true;
  // Beta is a multiple of the market's move, and MACD is on the price's scale.
  if (fact.metric === 'beta') return unit === 'multiple';
  return fact.metric.startsWith('macd') && (unit === 'KRW' || unit === 'USD');
}

const isWithin = (distance: number, limit: number) => Math.abs(distance) <= limit * (1 + 1e-9);

export const sameSize = (a: number, b: number) => isWithin(a - b, b * 1e-12);

/** No hedge stretches a figure further than this. */
const isNear = ({ size }: Figure, value: number) => isWithin(Math.abs(value) - size, Math.abs(value) / 3);

/** The worth of the last digit that is not a zero: 1,000 for 74,000. */
function roundStep({ size, step }: Figure) {
  let round = step;
  while (round < size && Math.round(size / step) % Math.round((round * 10) / step) === 0) round *= 10;
  return round;
}

/** `place` runs from 0 at the round number to 1 at the next: 74,300 is 7만 원대 초반 or 중반, but not 후반. */
function isInBand({ sentence, figure }: Claim, place: number) {
  const part =
    /초반|중반|후반|low|mid|high|upper/.exec(
      sentence.text.slice(Math.max(0, figure.start - 6), figure.end + 5),
    )?.[0] ?? '';
  const middle = { 초반: 0.2, low: 0.2, 중반: 0.5, mid: 0.5, 후반: 0.8, high: 0.8, upper: 0.8 }[part];
  return place > 0 && place < 1 && isWithin(place - (middle ?? place), 0.25);
}

/** Whether a figure is the value as a sheet prints it, an honest rounding of it, or neither. Signs apart. */
export function valueFit(claim: Claim, value: number): 'exact' | 'rounded' | undefined {
  const { figure } = claim;
  if (!isNear(figure, value)) return undefined;
  const truth = Math.abs(value);
  const excess = truth - figure.size;
  if (sameSize(figure.size, truth)) return 'exact';
  // 6조 7,400억 spells out what the sheet prints as 6.74조.
  if (truth >= 1e8 && sameSize(figure.size, Number(truth.toPrecision(3)))) return 'exact';
  if (isWithin(excess, figure.step / 2)) {
    // A large sum is printed to three digits or so.
    if (truth >= 1e6 && figure.size / figure.step >= 100) return 'exact';
    // 3% will do for 3.3%, but 2배 overstates 1.6배 and 7만 원 understates 74,900원.
    if (isWithin(excess, truth * ROUNDING * (figure.step > 1 ? 1 : 2))) return 'rounded';
  }

  const round = figure.rough ? figure.size : roundStep(figure);

  const isBound = Math.abs(excess) < round && isWithin(excess, truth * BOUNDING);
  const isClose = isWithin(excess, Math.min(round / 2, truth * ROUNDING));
  const fits =
    (shows(claim, role.band) && isInBand(claim, excess / round)) ||
    (figure.rough ? isWithin(excess, truth * ROUNDING * 2) : isClose && shows(claim, role.about)) ||
    // "If it rises above 70,000" draws a new line; it does not describe 74,300.
    (isBound && shows(claim, excess > 0 ? role.floor : role.ceiling) && !isSupposed(claim));
  return fits ? 'rounded' : undefined;
}
