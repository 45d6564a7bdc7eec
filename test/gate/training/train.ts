import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Sample } from './corpus';
import { fit } from './fit';
import {
  estranged,
  figureLessons,
  printedFacts,
  sentenceLessons,
  triggerLessons,
  unsaidPrice,
  type Lesson,
} from './lessons';

export const weightsFile = new URL(
  '../../../apps/api/src/features/conversations/gate/learned/weights.json',
  import.meta.url,
);
export const fingerprintFile = new URL('fingerprint.txt', import.meta.url);

/** A lesson holds its whole sentence and sheet, so each is made only when it is wanted. */
function* lessonsOf(samples: Sample[], toLessons: (sample: Sample) => Lesson[]) {
  for (const sample of samples) yield* toLessons(sample);
}

/** Real replies are few and matter most, so they are learned this many times over. */
const REAL_WEIGHT = 3;
const isReal = ({ batch }: Sample) => /^(?:granite|smollm)/.test(batch);

function courses(corpus: Sample[]) {
  const samples = corpus
    .flatMap((sample) => Array(isReal(sample) ? REAL_WEIGHT : 1).fill(sample))
    .concat(printedFacts());
  // A sentence that is labelled for its wrong figure may advise as well.
  const worded = samples.filter(({ label }) => label !== 'figure' && label !== 'unknown');
  const forAdvice = { epochs: 16, rate: 0.02, dropout: 0.4, leastLessons: 4 };
  return [
    { lessons: lessonsOf(worded, sentenceLessons), schedule: { ...forAdvice, leastTenths: 1 } },
    { lessons: lessonsOf(worded, triggerLessons), schedule: { ...forAdvice, leastTenths: 2 } },
    {
      lessons: lessonsOf(
        samples.concat(corpus.flatMap(estranged), corpus.flatMap(unsaidPrice)),
        figureLessons,
      ),
      schedule: { epochs: 12, rate: 0.015, dropout: 0.3, leastLessons: 2, leastTenths: 1 },
    },
  ];
}

export const train = (samples: Sample[]): ReturnType<typeof fit> =>
  Object.assign({}, ...courses(samples).map(({ lessons, schedule }) => fit(lessons, schedule)));

/**
 * A hash of the weights on disk and of what decides them: the corpus, the schedules, the fitting code and the
 * lessons. Making every lesson takes a minute, so those of one sentence in five stand for the rest.
 */
export function fingerprint(samples: Sample[]) {
  const hash = createHash('sha256');
  for (const file of [weightsFile, new URL('fit.ts', import.meta.url)])
    hash.update(readFileSync(file, 'utf8').replaceAll('\r', ''));
  for (const { label, sentence, wrong } of samples) hash.update(JSON.stringify([label, sentence, wrong]));
  for (const { lessons, schedule } of courses(samples.filter((_, index) => index % 5 === 0))) {
    hash.update(JSON.stringify(schedule));
    for (const { answers, clues, right, margin } of lessons) {
      const bearings = clues.map(({ features, bearing }) => [features.length, answers.map(bearing)]);
      hash.update(JSON.stringify([margin, answers.map((answer) => right.includes(answer)), bearings]));
      for (const { features } of clues) hash.update(new Int32Array(features));
    }
  }
  return hash.digest('hex');
}
