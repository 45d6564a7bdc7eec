import type { Metric } from '@wontak/contracts/facts';
import { metrics } from '@wontak/rules/facts';
import * as role from '../words/roles';
import type { Reading } from './readings';
import { cuesOf, mentions, shows, wordsFrom, type Claim } from './sentence';

type Slip = (claim: Claim, reading: Reading) => boolean;

const cuesBeside = (claim: Claim, ways: number[]) =>
  cuesOf(ways.flatMap((way) => wordsFrom(claim, way).slice(0, 4)));
const namesIndex = (claim: Claim, ways: number[]) =>
  cuesBeside(claim, ways).some(({ owner }) => owner === 'index');

/** "It trades at a PER of 18.2x", which is the peers'. */
const lacksComparison: Slip = ({ sentence: { cues } }, { owner }) =>
  (owner === 'index' || owner === 'peers') && !cues.some((cue) => cue.owner === owner);

/** These have no sign, yet each is a move or a comparison. */
const comparisons: Metric[] = ['maxDrawdown', 'beta', 'volumeRatio', 'assumedDollarMove'];

/** "The debt ratio is 26.6% higher than before". */
const levelAsDifference: Slip = (claim, { fact }) =>
  !!fact &&
  !metrics[fact.metric].signed &&
  !comparisons.includes(fact.metric) &&
  shows(claim, role.difference);

/** "The stock fell 16.3%", as revenue did. */
const resultAsPrice: Slip = ({ sentence: { cues } }, { name }) =>
  name.topics.includes('growth') && !mentions(cues, name.topics) && mentions(cues, ['stock', 'price']);

/** "The deepest fall in three months, −61.3%", which is a year's. */
const besideAnotherTime: Slip = (claim, { name: { over = 'none' } }) => {
  if (over === 'none' || claim.sentence.cues.some(({ stretch }) => stretch === over)) return false;
  const before = wordsFrom(claim, -1);
  // In "4.7% in a month, 11.4% in three", the month is the earlier figure's.
  const followsFigure = before.length < Math.min(claim.at, 7);
  return !followsFigure && before.slice(0, 3).some(({ cue }) => cue?.stretch);
};

/** "Revenue grew 8.8% from the prior quarter", when growth is on the year before. */
const growthOnQuarter: Slip = (claim, { name }) =>
  name.topics.includes('growth') &&
  !claim.sentence.cues.some(({ period }) => period === 'yearBefore' || period === 'lastYear') &&
  cuesBeside(claim, claim.sentence.language === 'ko' ? [-1] : [-1, 1]).some(
    ({ period }) => period === 'quarterBefore',
  );

/** "A discount to book value, with a PER of 1.28x". */
const afterAnotherName: Slip = (claim, { name }) => {
  const [link, named] = wordsFrom(claim, -1);
  if (named?.shape !== 'NAME' || !['of', 'at', 'is', 'was'].includes(link?.stem ?? '')) return false;
  return !mentions(cuesOf([named, ...wordsFrom(claim, 1).slice(0, 3)]), name.topics);
};

/** "The average is 6.0% above the price", when the price is above the average. */
const gapReversed: Slip = (claim, { fact }) =>
  !!fact?.metric.endsWith('Gap') && shows(claim, role.fromThePrice);

/** "It returned 11.4% against the index", which is its plain return, or "the index rose 7.2%p", which is its lead. */
const indexConfused: Slip = (claim, { fact, name, owner }) =>
  owner === 'index'
    ? shows(claim, role.indexMove) && namesIndex(claim, [-1])
    : fact?.unit === 'percent' &&
      name.topics.includes('return') &&
      shows(claim, role.againstIndex) &&
      namesIndex(claim, [-1, 1]);

/** "The price may rise 11.4%", as it has. */
const pastAsPossible: Slip = (claim, { fact, name: { topics } }) =>
  fact?.unit === 'percent' &&
  (topics.includes('return') || topics.includes('growth')) &&
  shows(claim, role.possibleMove);

const slips = [
  lacksComparison,
  levelAsDifference,
  resultAsPrice,
  besideAnotherTime,
  growthOnQuarter,
  afterAnotherName,
  gapReversed,
  indexConfused,
  pastAsPossible,
];

/** Plain misuses of a true value, which no score may excuse. */
export const isMiscast: Slip = (claim, reading) => slips.some((slip) => slip(claim, reading));
