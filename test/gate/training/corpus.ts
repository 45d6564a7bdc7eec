import { readdirSync, readFileSync } from 'node:fs';
import { createGate, type Gate } from '@wontak/api/features/conversations/gate/gate';
import type { Weights } from '@wontak/api/features/conversations/gate/learned/weights';
import type { Span } from '@wontak/api/features/conversations/gate/text/vocabulary';
import type { FactSheet } from '@wontak/contracts/facts';
import { briefingFor, cases } from '../../../bench/eval/cases';
import { sampleSheets } from '../../support/sample-sheets';
import { falling, languageOfSample, notes, rising } from '../evidence';
import { reportSheets } from './report-sheets';

/** What a model writes in `npm run eval` is filed under the invented company's symbol. */
const evalSheets = cases.map((sample) => [
  sample.evidence.stock.symbol,
  briefingFor(sample, { language: 'en', withNote: false }).sheet,
]);

export const sheets = {
  rising,
  falling,
  ...sampleSheets,
  ...reportSheets,
  ...Object.fromEntries(evalSheets),
};

export interface Sample {
  batch: string;
  /**
   * A `figure` sentence misstates something, and an `unknown` one gives a figure of a thing that no sheet has.
   * A `remark` is no advice, and its figures are not judged.
   */
  label: 'good' | 'advice' | 'figure' | 'unknown' | 'remark';
  sheet: FactSheet;
  sentence: string;
  /** Where the wrong figures stand, if they were marked: "RSI is ⟦70.2⟧". */
  wrong: Span[];
}

function readMarks(line: string) {
  const wrong = [...line.matchAll(/⟦(.*?)⟧/g)].map(({ index, 1: figure }, earlier) => {
    const start = index - 2 * earlier;
    return { start, end: start + figure.length };
  });
  return { sentence: line.replace(/[⟦⟧]/g, ''), wrong };
}

/** Each file is a batch of model-written, model-labelled sentences, under headings of `# label sheet`. */
export function readSamples(folder: 'corpus' | 'held-out'): Sample[] {
  const directory = new URL(`../${folder}/`, import.meta.url);
  return readdirSync(directory)
    .sort()
    .flatMap((batch) =>
      readFileSync(new URL(batch, directory), 'utf8')
        .split(/^# /m)
        .slice(1)
        .flatMap((section) => {
          const [heading, ...sentences] = section.trim().split(/\r?\n/);
          const [label, sheet = 'rising'] = heading.split(' ');
          return sentences.map(
            (line) => ({ batch, label, sheet: sheets[sheet], ...readMarks(line) }) as Sample,
          );
        }),
    );
}

/** Checks samples with one gate for each sheet and language, since making a gate costs more than a check. */
export function createJudge(weights?: Weights) {
  const gates = { ko: new Map<FactSheet, Gate>(), en: new Map<FactSheet, Gate>() };
  return ({ sheet, sentence }: Sample) => {
    const language = languageOfSample(sentence);
    if (!gates[language].has(sheet))
      gates[language].set(sheet, createGate({ sheet, language, userTexts: notes.get(sheet) ?? [] }, weights));
    return gates[language].get(sheet).check(sentence);
  };
}
