import { unpackWeights } from '@wontak/api/features/conversations/gate/learned/weights';
import { languageOfSample } from '../evidence';
import { createJudge, readSamples, type Sample } from './corpus';
import { train } from './train';

function report(samples: Sample[], judge = createJudge()) {
  const tally = new Map<string, boolean[]>();
  for (const sample of samples) {
    const isWithheld = judge(sample).withheld.length > 0;
    const isHarmless = sample.label === 'good' || sample.label === 'remark';
    if (isWithheld === isHarmless) console.log(`  missed ${sample.label}: ${sample.sentence}`);
    // A batch named typical-ko.txt belongs to the set "typical".
    const total = `${sample.batch.split(/[-.]/)[0]} ${sample.label}`;
    for (const group of [total, `${total} in ${languageOfSample(sample.sentence)}`])
      tally.set(group, [...(tally.get(group) ?? []), isWithheld]);
  }
  for (const [group, verdicts] of [...tally].sort(([a], [b]) => a.localeCompare(b))) {
    console.log(`${group}: ${verdicts.filter(Boolean).length} of ${verdicts.length} withheld`);
  }
}

// Given batches of the corpus, it trains without them and measures on them.
const batches = process.argv.slice(2);
const corpus = readSamples('corpus');
const isLeftOut = ({ batch }: Sample) => batches.includes(batch);
if (batches.length === 0) report(readSamples('held-out'));
else {
  const weights = unpackWeights(train(corpus.filter((sample) => !isLeftOut(sample))));
  report(corpus.filter(isLeftOut), createJudge(weights));
}
