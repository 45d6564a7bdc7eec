import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Sample } from './corpus';
import { fit } from './fit';
import { adviceLessons, afterEvidence, estranged, figureLessons, printedFacts } from './lessons';

export const weightsFile = new URL(
  '../../../apps/api/src/features/conversations/gate/learned/weights.json',
  import.meta.url,
);
export const fingerprintFile = new URL('fingerprint.txt', import.meta.url);

const courses = (samples: Sample[]) => [
  {
    lessons: [...samples, ...afterEvidence(samples), ...printedFacts()].flatMap(adviceLessons),
    schedule: { epochs: 20, rate: 0.02, dropout: 0.7, leastLessons: 4, leastTenths: 2 },
  },
  {
    lessons: [...samples, ...samples.flatMap(estranged), ...printedFacts()].flatMap(figureLessons),
    schedule: { epochs: 16, rate: 0.02, dropout: 0.4, leastLessons: 2, leastTenths: 1 },
  },
];

export const train = (samples: Sample[]): ReturnType<typeof fit> =>
  Object.assign({}, ...courses(samples).map(({ lessons, schedule }) => fit(lessons, schedule)));

/**
 * A hash of the weights on disk and of all that decides them: the lessons, the schedules and the fitting code.
 * Fitting is deterministic, so while this stands, training again would change nothing.
 */
export function fingerprint(samples: Sample[]) {
  const hash = createHash('sha256');
  for (const file of [weightsFile, new URL('fit.ts', import.meta.url)])
    hash.update(readFileSync(file, 'utf8').replaceAll('\r', ''));
  for (const { lessons, schedule } of courses(samples)) {
    hash.update(JSON.stringify(schedule));
    for (const { answers, clues, right, margin } of lessons) {
      const bearings = clues.map(({ features, bearing }) => [features.length, answers.map(bearing)]);
      hash.update(JSON.stringify([margin, answers.map((answer) => right.includes(answer)), bearings]));
      for (const { features } of clues) hash.update(new Int32Array(features));
    }
  }
  return hash.digest('hex');
}
