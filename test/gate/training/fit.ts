import type { Lesson } from './lessons';

export interface Schedule {
  epochs: number;
  rate: number;
  /** The share of features hidden at each step, so that no answer comes to rest on one word. */
  dropout: number;
  /** A feature met in fewer lessons gets no weight. */
  leastLessons: number;
  /** A smaller weight is dropped. */
  leastTenths: number;
}

/** Park and Miller's generator: the same lessons always give the same weights. */
function seededRandom(state = 1) {
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Turns each lesson into terms: the weights that are added up together, and the answers that get their sum. */
function numberWeights(lessons: Lesson[], leastLessons: number) {
  const met = new Map<number, number>();
  for (const { clues } of lessons) {
    for (const feature of new Set(clues.flatMap((clue) => clue.features)))
      met.set(feature, (met.get(feature) ?? 0) + 1);
  }

  const slots = new Map<string, Map<number, number>>();
  let size = 0;
  function slotsOf(bearing: string, features: number[]) {
    const row = slots.get(bearing) ?? new Map<number, number>();
    slots.set(bearing, row);
    return features.map((feature) => row.get(feature) ?? (row.set(feature, size), size++));
  }

  const numbered = lessons.map(({ answers, clues, right, margin = 0 }) => ({
    margin,
    isRight: answers.map((answer) => right.includes(answer)),
    terms: clues.flatMap(({ features, bearing }) => {
      const common = features.filter((feature) => met.get(feature) >= leastLessons);
      const terms = new Map<string, { slots: number[]; answers: number[] }>();
      answers.map(bearing).forEach((name, answer) => {
        if (name && !terms.has(name)) terms.set(name, { slots: slotsOf(name, common), answers: [] });
        terms.get(name)?.answers.push(answer);
      });
      return [...terms.values()];
    }),
  }));
  return { numbered, slots, size };
}

/** How much more likely each answer should be than it is. */
function shortfalls(scores: number[], isRight: boolean[]) {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top) + 1e-30);
  const all = odds.reduce((sum, each) => sum + each);
  const right = odds.reduce((sum, each, answer) => sum + (isRight[answer] ? each : 0), 0);
  return odds.map((each, answer) => (isRight[answer] ? each / right : 0) - each / all);
}

/** Softmax regression by stochastic gradient descent, averaged over the later epochs, packed as on disk. */
export function fit(lessons: Lesson[], { epochs, rate, dropout, leastLessons, leastTenths }: Schedule) {
  const { numbered, slots, size } = numberWeights(lessons, leastLessons);
  const random = seededRandom();
  const weights = new Float64Array(size);
  const average = new Float64Array(size);
  const mask = Float64Array.from({ length: 2 * size }, () => (random() < dropout ? 0 : 1 / (1 - dropout)));

  for (let epoch = 0; epoch < epochs; epoch++) {
    const shuffled = numbered
      .map((lesson) => ({ lesson, place: random() }))
      .sort((a, b) => a.place - b.place);
    for (const {
      lesson: { terms, isRight, margin },
    } of shuffled) {
      const shift = Math.floor(random() * size);
      const scores = isRight.map((right) => (right ? 0 : margin));
      for (const term of terms) {
        let sum = 0;
        for (const slot of term.slots) sum += weights[slot] * mask[slot + shift];
        for (const answer of term.answers) scores[answer] += sum;
      }
      const errors = shortfalls(scores, isRight);
      for (const term of terms) {
        let error = 0;
        for (const answer of term.answers) error += errors[answer];
        if (Math.abs(error) < 1e-4) continue;
        for (const slot of term.slots) weights[slot] += rate * error * mask[slot + shift];
      }
    }
    if (epoch >= epochs / 2) weights.forEach((weight, slot) => (average[slot] += weight / (epochs / 2)));
  }

  const packed: Record<string, Record<string, string>> = {};
  for (const [bearing, row] of slots) {
    const byTenths = (packed[bearing] = {});
    for (const [feature, slot] of row) {
      const tenths = Math.round(average[slot] * 10);
      if (Math.abs(tenths) >= leastTenths)
        byTenths[tenths] = (tenths in byTenths ? `${byTenths[tenths]} ` : '') + feature.toString(36);
    }
  }
  return packed;
}
