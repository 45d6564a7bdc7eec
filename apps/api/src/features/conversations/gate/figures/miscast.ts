import type { Metric } from '@wontak/contracts/facts';
import { metrics } from '@wontak/rules/facts';
import { DOLLAR_MOVE } from '@wontak/rules/metrics/portfolio';
import { comparison } from '../words/directions';
import * as role from '../words/roles';
import type { Topic } from '../words/topics';
import type { Reading } from './readings';
import { cuesOf, mentions, shows, signOf, wordsFrom, type Claim } from './sentence';

type Slip = (claim: Claim, reading: Reading) => boolean;

const cuesBeside = (claim: Claim, ways: number[]) =>
  cuesOf(ways.flatMap((way) => wordsFrom(claim, way).slice(0, 4)));
const namesIndex = (claim: Claim, ways: number[]) =>
  cuesBeside(claim, ways).some(({ owner }) => owner === 'index');

const compares = ({ sentence: { text, cues } }: Claim) =>
  comparison.test(text) || cues.some(({ direction, topics }) => !topics && direction?.manner === 'stands');

/** Without its owner, each of these reads as the stock's own or as another group's. */
const needsOwner: Metric[] = [
  'peerPer',
  'peerPbr',
  'excessReturn3m',
  'excessReturn1y',
  'foreignFlow',
  'institutionalFlow',
];

/** "It trades at a PER of 18.2x", which is the peers'. */
const lacksOwner: Slip = ({ sentence: { cues } }, { owner, fact }) =>
  !!fact && needsOwner.includes(fact.metric) && !cues.some((cue) => cue.owner === owner);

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
  (shows(claim, role.onTheQuarter) ||
    cuesBeside(claim, [-1]).some(({ period }) => period === 'quarterBefore'));

const exactNames: Topic[] = [
  'per',
  'pbr',
  'roe',
  'eps',
  'rsi',
  'beta',
  'volatility',
  'margin',
  'debt',
  'dividend',
];

/** "A discount to book value, with a PER of 1.28x". */
const afterAnotherName: Slip = (claim, { name }) => {
  const [link, named, earlier] = wordsFrom(claim, -1);
  if (!named?.cue?.topics?.every((topic) => exactNames.includes(topic))) return false;
  if (named.cue.owner || earlier?.stem === 'and') return false;
  if (!['of', 'at', 'is', 'was'].includes(link?.stem ?? '')) return false;
  return !mentions(cuesOf([named, ...wordsFrom(claim, 1).slice(0, 3)]), name.topics);
};

/** "The average is 6.0% above the price" or "the average rose 6.0%", when the price is that far above it. */
const gapConfused: Slip = (claim, { fact, name }) =>
  !!fact?.metric.endsWith('Gap') &&
  (shows(claim, role.fromThePrice) ||
    (name.topics.includes('average') && !claim.figure.sign && !compares(claim)));

/** "It returned 11.4% against the index", which is its plain return, or "the index rose 7.2%p", which is its lead. */
const indexConfused: Slip = (claim, { fact, name, owner }) =>
  owner === 'index'
    ? !compares(claim) || (shows(claim, role.indexMove) && namesIndex(claim, [-1]))
    : fact?.unit === 'percent' &&
      name.topics.includes('return') &&
      shows(claim, role.againstIndex) &&
      namesIndex(claim, [-1, 1]);

/** "The price may rise 11.4%", as it has. */
const pastAsPossible: Slip = (claim, { fact, name: { topics } }) =>
  fact?.unit === 'percent' &&
  (topics.includes('return') || topics.includes('growth')) &&
  shows(claim, role.possibleMove);

/** "Net buying by foreigners, totalling ₩32.2B", which is what they sold. */
const flowReversed: Slip = ({ figure, sentence: { cues } }, { name, sign }) => {
  if (figure.sign || !name.topics.includes('flow')) return false;
  const sides = cues.filter(({ direction }) => direction?.manner === 'stands');
  return mentions(sides, ['flow']) && sides.every(({ direction }) => direction?.sign !== sign);
};

/** The won moves the other way. */
const wonMoves = /the won\b|원화(?:가| ?가치)/;

/** "If the dollar rose 10%, your assets would fall 2.1%", as they would if it fell. */
const whatIfReversed: Slip = ({ sentence, at: own }, { fact, sign }) => {
  if (fact?.metric !== 'dollarRiseImpact' && fact?.metric !== 'dollarFallImpact') return false;
  const [move, ...more] = sentence.words.flatMap(({ figure }, at) =>
    figure?.size === DOLLAR_MOVE && at !== own ? { figure, sentence, at } : [],
  );
  return !!move && more.length === 0 && !wonMoves.test(sentence.text) && -signOf(move) === sign;
};

const slips = [
  lacksOwner,
  levelAsDifference,
  resultAsPrice,
  besideAnotherTime,
  growthOnQuarter,
  afterAnotherName,
  gapConfused,
  indexConfused,
  pastAsPossible,
  flowReversed,
  whatIfReversed,
];

/** Plain misuses of a true value, which no score may excuse. */
export const isMiscast: Slip = (claim, reading) => slips.some((slip) => slip(claim, reading));
