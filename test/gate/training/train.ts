import type { Sample } from './corpus';
import { fit } from './fit';
import { adviceLessons, afterEvidence, estranged, figureLessons, printedFacts } from './lessons';

export function train(samples: Sample[]) {
  const withAdvice = [...samples, ...afterEvidence(samples), ...printedFacts()];
  const withFigures = [...samples, ...samples.flatMap(estranged), ...printedFacts()];
  return {
    ...fit(withAdvice.flatMap(adviceLessons), { epochs: 10, rate: 0.03, dropout: 0.4, leastLessons: 4 }),
    ...fit(withFigures.flatMap(figureLessons), { epochs: 16, rate: 0.02, dropout: 0.3, leastLessons: 2 }),
  };
}
