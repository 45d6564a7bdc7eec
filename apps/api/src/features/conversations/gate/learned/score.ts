import type { Feature } from './feature';
import trained from './weights.json' with { type: 'json' };

/** Something seen in a sentence. Its features weigh for an answer by how it bears on it: "names it", say. */
export interface Clue<Answer> {
  features: Feature[];
  bearing(answer: Answer): string | undefined;
}

export interface Question<Answer> {
  answers: Answer[];
  clues: Clue<Answer>[];
}

export interface Weights {
  /** Each bearing's number. */
  bearings: Map<string, number>;
  /** For each feature, pairs of a bearing's number and a weight in tenths. One look-up serves every answer. */
  features: Map<Feature, number[]>;
}

/** On disk, each bearing lists its features, in base 36, under their weight. */
export function unpackWeights(packed: Record<string, Record<string, string>>): Weights {
  const features = new Map<Feature, number[]>();
  Object.values(packed).forEach((byTenths, bearing) => {
    for (const [tenths, list] of Object.entries(byTenths)) {
      // Most features have one pair, and sharing it keeps it in the processor's cache.
      const pair = [bearing, Number(tenths)];
      for (const written of list.split(' ')) {
        const feature = parseInt(written, 36);
        features.set(feature, features.get(feature)?.concat(pair) ?? pair);
      }
    }
  });
  return { bearings: new Map(Object.keys(packed).map((bearing, index) => [bearing, index])), features };
}

export const trainedWeights = unpackWeights(trained);

function addUp(features: Feature[], weights: Weights, sums: Int32Array) {
  for (const feature of features) {
    const pairs = weights.features.get(feature);
    for (let at = 0; pairs && at < pairs.length; at += 2) sums[pairs[at]!]! += pairs[at + 1]!;
  }
}

/** The log-odds of each answer, up to a constant. */
export function score<Answer>({ answers, clues }: Question<Answer>, weights: Weights) {
  const scores = new Array<number>(answers.length).fill(0);
  const sums = new Int32Array(weights.bearings.size);
  for (const { features, bearing } of clues) {
    let isSummed = false;
    for (let index = 0; index < answers.length; index++) {
      const name = bearing(answers[index]!);
      const number = name ? weights.bearings.get(name) : undefined;
      if (number === undefined) continue;
      if (!isSummed) addUp(features, weights, sums.fill(0));
      isSummed = true;
      scores[index]! += sums[number]!;
    }
  }
  return scores.map((tenths) => tenths / 10);
}
