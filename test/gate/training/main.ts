import { writeFileSync } from 'node:fs';
import { readSamples } from './corpus';
import { fingerprint, fingerprintFile, train, weightsFile } from './train';

const samples = readSamples('corpus');
writeFileSync(weightsFile, `${JSON.stringify(train(samples))}\n`);
writeFileSync(fingerprintFile, `${fingerprint(samples)}\n`);
console.log(`Trained the gate on ${samples.length} sentences.`);
