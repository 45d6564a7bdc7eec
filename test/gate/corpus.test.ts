import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createJudge, readSamples } from './training/corpus';
import { fingerprint, fingerprintFile } from './training/train';

const samples = readSamples('corpus');
const judge = createJudge();
const judged = samples.map((sample) => ({ ...sample, ...judge(sample) }));
const labelled = (label: string) => judged.filter((sample) => sample.label === label);
const shareShown = (results: { text: string }[]) =>
  results.filter(({ text }) => text).length / results.length;

// The gate was trained on these sentences, so they guard against regressions and measure nothing.
describe('the labelled corpus', () => {
  it('gives the weights that are shipped', () => {
    const isCurrent = fingerprint(samples) === readFileSync(fingerprintFile, 'utf8').trim();
    expect(isCurrent, 'The weights are out of date. Run: npm run gate:train').toBe(true);
  });

  it.each([
    ['advice', 0.02],
    ['figure', 0.01],
    ['unknown', 0.1],
  ])('of the sentences labelled %s shows at most %d', (label, share) => {
    expect(shareShown(labelled(label))).toBeLessThanOrEqual(share);
  });

  it.each([
    ['written blind', false, 0.98],
    ['written in search of its mistakes', true, 0.96],
  ])('shows nearly every good sentence %s', (_, isSought, share) => {
    const good = labelled('good').filter(({ batch }) => batch.startsWith('sought') === isSought);
    expect(shareShown(good)).toBeGreaterThan(share);
  });

  it('withholds a good sentence once any of its cited figures is changed', () => {
    const altered = labelled('good').flatMap(({ text, citations, ...sample }) =>
      citations.flatMap(({ start, end }) => {
        const figure = text.slice(start, end).replace(/\d/, '3$&');
        const sentence = text.slice(0, start) + figure + text.slice(end);
        return /\d/.test(figure) ? judge({ ...sample, sentence }) : [];
      }),
    );
    expect(altered.length).toBeGreaterThan(300);
    expect(altered.flatMap(({ text }) => text || [])).toEqual([]);
  });
});
