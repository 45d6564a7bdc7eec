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

const numberIn = <Key>(numbers: Map<Key, number>, key: Key) =>
  numbers.get(key) ?? numbers.set(key, numbers.size).size - 1;

/** The weights are a table with a row for each feature and a column for each bearing. */
function tabulate(lessons: Iterable<Lesson>, leastLessons: number) {
  const [features, bearings] = [new Map<number, number>(), new Map<string, number>()];
  const met: number[] = [];
  const lastMet: number[] = [];
  const numbered = Array.from(lessons, ({ answers, clues, right, margin = 0 }, lesson) => ({
    margin,
    isRight: answers.map((answer) => right.includes(answer)),
    clues: clues.flatMap((clue) => {
      const columns: number[] = [];
      // For each answer, where its bearing is among the columns.
      const places = answers.map((answer) => {
        const name = clue.bearing(answer);
        if (!name) return -1;
        const column = numberIn(bearings, name);
        return columns.includes(column) ? columns.indexOf(column) : columns.push(column) - 1;
      });
      if (!columns.length) return [];
      const rows = clue.features.map((feature) => numberIn(features, feature));
      for (const row of rows) {
        if (lastMet[row] !== lesson) met[row] = (met[row] ?? 0) + 1;
        lastMet[row] = lesson;
      }
      return { rows, columns, places };
    }),
  }));
  for (const { clues } of numbered)
    for (const clue of clues) clue.rows = clue.rows.filter((row) => met[row] >= leastLessons);
  return { numbered, features, bearings };
}

/** How much more likely each answer should be than it is. */
function shortfalls(scores: number[], isRight: boolean[]) {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top) + 1e-30);
  const all = odds.reduce((sum, each) => sum + each);
  const right = odds.reduce((sum, each, answer) => sum + (isRight[answer] ? each : 0), 0);
  return odds.map((each, answer) => (isRight[answer] ? each / right : 0) - each / all);
}

const MASKS = 2 ** 16;
/** Common features never settle, so an average of few readings would move every borderline sentence. */
const STEPS_BETWEEN_READINGS = 4000;

/** Softmax regression by stochastic gradient descent, averaged over the later epochs, packed as on disk. */
export function fit(
  lessons: Iterable<Lesson>,
  { epochs, rate, dropout, leastLessons, leastTenths }: Schedule,
) {
  const { numbered, features, bearings } = tabulate(lessons, leastLessons);
  const width = bearings.size;
  const random = seededRandom();
  const weights = new Float32Array(features.size * width);
  const total = new Float32Array(weights.length);
  const isShown = Uint8Array.from({ length: MASKS }, () => Number(random() >= dropout));

  function learn({ clues, isRight, margin }: (typeof numbered)[number]) {
    const shift = Math.floor(random() * MASKS);
    const scores = isRight.map((right) => (right ? 0 : margin));
    const shown = clues.map(({ rows, columns, places }) => {
      const kept = rows.filter((row) => isShown[(row + shift) % MASKS]);
      const sums = columns.map((column) => {
        let sum = 0;
        for (const row of kept) sum += weights[row * width + column];
        return sum / (1 - dropout);
      });
      places.forEach((place, answer) => place >= 0 && (scores[answer] += sums[place]));
      return kept;
    });
    shortfalls(scores, isRight).forEach((error, answer) => {
      if (Math.abs(error) < 1e-3) return;
      const step = (rate * error) / (1 - dropout);
      clues.forEach(({ columns, places }, clue) => {
        if (places[answer] < 0) return;
        const column = columns[places[answer]];
        for (const row of shown[clue]) weights[row * width + column] += step;
      });
    });
  }

  let [steps, readings] = [0, 0];
  for (let epoch = 0; epoch < epochs; epoch++) {
    const shuffled = numbered.map((lesson) => ({ lesson, place: random() }));
    for (const { lesson } of shuffled.sort((a, b) => a.place - b.place)) {
      learn(lesson);
      if (epoch < epochs / 2 || steps++ % STEPS_BETWEEN_READINGS) continue;
      for (let at = 0; at < weights.length; at++) total[at] += weights[at];
      readings++;
    }
  }

  const names = [...bearings.keys()];
  const packed = Object.fromEntries(names.map((name) => [name, {} as Record<string, string>]));
  for (const [feature, row] of features) {
    names.forEach((name, column) => {
      const tenths = Math.round((total[row * width + column] / readings) * 10);
      if (Math.abs(tenths) < leastTenths) return;
      const listed = packed[name][tenths];
      packed[name][tenths] = (listed ? `${listed} ` : '') + feature.toString(36);
    });
  }
  return packed;
}
