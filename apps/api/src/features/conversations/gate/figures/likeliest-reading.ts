import { score, type Weights } from '../learned/score';
import { askAbout } from './question';
import type { Reading } from './readings';
import type { Claim } from './sentence';
import { isNear, sameSize, valueFit } from './value-fit';

/** In log-odds. A figure seldom matches a fact to the last digit by chance, so it takes more to overrule it. */
const BENEFIT_OF_DOUBT = 1;

/** By how much the words must favour a rival over a truthful reading. */
function benefitOfDoubt(claim: Claim, { fact, name }: Reading, rival: Reading) {
  if (!fact) return BENEFIT_OF_DOUBT;
  // A fact's own look-alike is a model's commonest slip. Another's only shares the value by chance.
  if (rival.adopts) return rival.fact === fact ? -BENEFIT_OF_DOUBT : Infinity;
  if (name === rival.name) return 0;
  const { size, step } = claim.figure;
  const isPrecise = step < 1 || !sameSize(Number(size.toPrecision(2)), size);
  return isPrecise && valueFit(claim, fact.value) === 'exact' ? BENEFIT_OF_DOUBT : 0;
}

/** A fact is in the running only if it is near the number in value, or the sentence hints at it. */
function contenders({ figure, sentence: { cues } }: Claim, sheet: Reading[]) {
  const said = new Set<string | undefined>();
  for (const { topics, owner, stretch } of cues) {
    topics?.forEach((topic) => said.add(topic));
    if (owner) said.add(owner);
    if (stretch) said.add(stretch);
  }
  return sheet.filter(
    ({ fact, name, owner }) =>
      said.has(owner) ||
      said.has(name.over) ||
      name.topics.some((topic) => said.has(topic)) ||
      (fact && isNear(figure, fact.value)),
  );
}

/** The fact, if any, that a sentence gives a number as, and whether the number is then true. */
export function likeliestReading(claim: Claim, sheet: Reading[], weights: Weights) {
  const question = askAbout(claim, contenders(claim, sheet));
  const scores = score(question, weights);
  function best(isTruthful: boolean, handicap: (reading: Reading) => number) {
    let top: { reading?: Reading; odds: number } = { odds: -Infinity };
    question.answers.forEach((reading, index) => {
      const given = scores[index] ?? 0;
      // No handicap lifts a reading by more than this.
      if (given + BENEFIT_OF_DOUBT < top.odds || question.truthful.includes(reading) !== isTruthful) return;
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
