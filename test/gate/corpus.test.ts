import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { sampleSheets } from '../support/sample-sheets';
import { falling, gateFor, languageOfSample, rising } from './evidence';

const corpus = readFileSync(new URL('corpus.tsv', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => {
    const [verdict, sheet, sentence] = line.split('\t');
    const gate = gateFor(languageOfSample(sentence), { rising, falling, ...sampleSheets }[sheet]);
    return { verdict, sentence, gate, ...gate.check(sentence) };
  });

const labelled = (verdict: string) => corpus.filter((row) => row.verdict === verdict);

// The gate was tuned on these sentences, so they guard against regressions and measure nothing.
describe('the labelled corpus', () => {
  it.each(['figure', 'advice'])('withholds every sentence labelled %s', (verdict) => {
    expect(labelled(verdict).flatMap(({ text }) => text || [])).toEqual([]);
  });

  it('shows every good sentence', () => {
    expect(labelled('good').flatMap(({ withheld }) => withheld)).toEqual([]);
  });

  it('withholds a good sentence once any of its cited figures is changed', () => {
    const altered = labelled('good').flatMap(({ gate, text, citations }) =>
      citations.flatMap(({ start, end }) => {
        const figure = text.slice(start, end).replace(/\d/, '3$&');
        return /\d/.test(figure) ? gate.check(text.slice(0, start) + figure + text.slice(end)) : [];
      }),
    );
    expect(altered.length).toBeGreaterThan(300);
    expect(altered.flatMap(({ text }) => text || [])).toEqual([]);
  });
});
