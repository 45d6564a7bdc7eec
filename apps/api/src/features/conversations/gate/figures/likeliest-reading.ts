import { score } from '../learned/score';
import type { Weights } from '../learned/weights';
import { askAbout } from './question';
import { unlistedWords, type Reading } from './readings';
import type { Claim } from './sentence';
import { sameSize, valueFit } from './value-fit';

/** In log-odds. A figure seldom matches a fact to the last digit by chance, so it takes more to overrule it. */
const BENEFIT_OF_DOUBT = 1;

/** By how much the words must favour a rival over a truthful reading. */
function benefitOfDoubt(claim: Claim, { fact, name }: Reading, rival: Reading) {
  if (!fact) return BENEFIT_OF_DOUBT;
  // Another fact's look-alike only shares the value by chance.
  if (rival.adopts && rival.fact !== fact) return Infinity;
  // The right metric for the wrong time or owner is a model's commonest slip.
  if (rival.adopts ? rival.adopts !== unlistedWords : name === rival.name && fact !== rival.fact) return 0;
  const { size, step } = claim.figure;
  const isPrecise = step < 1 || !sameSize(Number(size.toPrecision(2)), size);
  return isPrecise && valueFit(claim, fact.value) === 'exact' ? BENEFIT_OF_DOUBT : 0;
}

/** The fact, if any, that a sentence gives a number as, and whether the number is then true. */
export function likeliestReading(claim: Claim, sheet: Reading[], weights: Weights) {
  const question = askAbout(claim, sheet);
  const scores = score(question, weights);
  function best(isTruthful: boolean, handicap: (reading: Reading) => number) {
    let top: { reading?: Reading; odds: number } = { odds: -Infinity };
    question.answers.forEach((reading, index) => {
      const given = scores[index] ?? 0;
      if (given < top.odds || question.truthful.includes(reading) !== isTruthful) return;
      const odds = given - handicap(reading);
      if (odds > top.odds) top = { reading, odds };
    });
    return top;
  }

  const truth = best(true, () => 0);
  const rival = best(false, (reading) => (truth.reading ? benefitOfDoubt(claim, truth.reading, reading) : 0));
  const isTruthful = truth.odds >= rival.odds;
  return { fact: (isTruthful ? truth : rival).reading?.fact, isTruthful };
}
