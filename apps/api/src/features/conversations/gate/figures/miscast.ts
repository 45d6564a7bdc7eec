import { metrics } from '@wontak/rules/facts';
import * as role from '../words/roles';
import type { Reading } from './readings';
import { cuesOf, mentions, shows, wordsFrom, type Claim } from './sentence';

type Slip = (claim: Claim, reading: Reading) => boolean;

/** "It trades at a PER of 18.2x", which is the peers'. */
const lacksComparison: Slip = ({ sentence: { cues } }, { owner }) =>
  (owner === 'index' || owner === 'peers') && !cues.some((cue) => cue.owner === owner);

/** "The debt ratio is 26.6% higher than before". */
const levelAsDifference: Slip = (claim, { fact }) =>
  fact?.unit === 'percent' &&
  !metrics[fact.metric].signed &&
  fact.metric !== 'maxDrawdown' &&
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

/** "A discount to book value, with a PER of 1.28x". */
const afterAnotherName: Slip = (claim, { name }) => {
  const [link, named] = wordsFrom(claim, -1);
  if (named?.shape !== 'NAME' || !['of', 'at', 'is', 'was'].includes(link?.stem ?? '')) return false;
  return !mentions(cuesOf([named, ...wordsFrom(claim, 1).slice(0, 3)]), name.topics);
};

const slips = [lacksComparison, levelAsDifference, resultAsPrice, besideAnotherTime, afterAnotherName];

/** Plain misuses of a true value, which no score may excuse. */
export const isMiscast: Slip = (claim, reading) => slips.some((slip) => slip(claim, reading));
