import type { Feature } from './feature';
import type { Weights } from './weights';

/** Something seen in a sentence. Its features weigh for an answer by how it bears on it: "names it", say. */
export interface Clue<Answer> {
  features: Feature[];
  bearing(answer: Answer): string | undefined;
}

export interface Question<Answer> {
  answers: Answer[];
  clues: Clue<Answer>[];
}

/** The log-odds of each answer, up to a constant. */
export function score<Answer>({ answers, clues }: Question<Answer>, weights: Weights) {
  const scores = new Array<number>(answers.length).fill(0);
  let summed: Feature[] | undefined;
  let sums: Int32Array | undefined;
  for (const { features, bearing } of clues) {
    let lastName, number;
    for (let index = 0; index < answers.length; index++) {
      const name = bearing(answers[index]!);
      if (!name) continue;
      if (name !== lastName) number = weights.bearings.get((lastName = name));
      if (number === undefined) continue;
      if (!sums || summed !== features) sums = weights.addUp(features);
      summed = features;
      scores[index]! += sums[number]!;
    }
  }
  return scores.map((tenths) => tenths / 10);
}
