import { writeFileSync } from 'node:fs';
import { readSamples } from './corpus';
import { train } from './train';

const file = new URL(
  '../../../apps/api/src/features/conversations/gate/learned/weights.json',
  import.meta.url,
);
const samples = readSamples('corpus');
writeFileSync(file, `${JSON.stringify(train(samples))}\n`);
console.log(`Trained the gate on ${samples.length} sentences.`);
