import type { Citation, CitedText } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { isAdvice } from './advice/advice';
import { createFigureCheck } from './figures/check-figures';
import { withoutLegalForm } from './figures/proper-names';
import { languageOf } from './language';
import { trainedWeights } from './learned/score';
import { fold } from './text/fold';
import { toPlainText } from './text/markdown';
import { createReasoningFilter } from './text/reasoning';
import { createSentenceSplitter } from './text/sentences';
import { ownerOfFact } from './words/metric-names';

type Reason = 'figure' | 'advice' | 'language';

export interface GatedText extends CitedText {
  withheld: { sentence: string; reason: Reason }[];
}

/** Reads one reply. The sentences that it returns are ready to append, and their citations index their own text. */
interface ReplyReader {
  push(chunk: string): CitedText[];
  end(): CitedText[];
  result(): GatedText;
}

export interface Gate {
  open(): ReplyReader;
  check(text: string): GatedText;
  /** Marks the figures in a sentence that code wrote, which needs no judging. */
  cite(sentence: string): Citation[];
}

interface Evidence {
  sheet: FactSheet;
  language: Language;
  /** Notes and pre-chat messages, whose figures may be repeated as the user's. */
  userTexts: string[];
  conditions?: Condition[];
}

const isPresent = (name?: string | null): name is string => Boolean(name);

export const shiftCitations = (citations: Citation[], by: number) =>
  citations.map((citation) => ({ ...citation, start: citation.start + by, end: citation.end + by }));

/** The check that all model text passes, a sentence at a time, before it is sent or stored. */
export function createGate(
  { sheet, language, userTexts, conditions = [] }: Evidence,
  weights = trainedWeights,
): Gate {
  const checkFigures = createFigureCheck(sheet, userTexts, conditions, weights);
  const { stock, facts, headlines } = sheet;
  // Best Buy and Target advise nothing.
  const stockNames = facts
    .filter((fact) => ownerOfFact(fact) === fact.subject)
    .flatMap(({ subject, englishSubject }) => [subject, englishSubject])
    .concat(stock?.name, stock?.englishName ?? undefined)
    .filter(isPresent)
    .map(withoutLegalForm)
    .sort((a, b) => b.length - a.length);
  const untranslated = [
    ...headlines.flatMap(({ title, outlet }) => [title, outlet]),
    ...facts.map(({ subject }) => subject),
    ...stockNames,
    stock?.sector,
  ].filter(isPresent);

  function judge(sentence: string, isFirst: boolean): Citation[] | Reason {
    const written = languageOf(sentence, untranslated);
    // "RSI 58.4." may follow a sentence in the right language, but must not be all that is left of a reply.
    if (written !== language && (written !== 'either' || isFirst)) return 'language';
    const unnamed = stockNames.reduce((text, name) => text.replaceAll(name, 'it'), sentence);
    if (isAdvice(fold(unnamed), weights)) return 'advice';
    return checkFigures(fold(sentence)) ?? 'figure';
  }

  function open(): ReplyReader {
    const withoutReasoning = createReasoningFilter();
    const splitter = createSentenceSplitter();
    const reply: GatedText = { text: '', citations: [], withheld: [] };

    function admit(raw: string): CitedText[] {
      const sentence = toPlainText(raw);
      if (!/[\p{L}\p{N}]/u.test(sentence)) return [];
      const verdict = judge(sentence, !reply.text);
      if (typeof verdict === 'string') {
        reply.withheld.push({ sentence, reason: verdict });
        return [];
      }
      const text = reply.text ? ` ${sentence}` : sentence;
      const citations = shiftCitations(verdict, text.length - sentence.length);
      reply.citations.push(...shiftCitations(citations, reply.text.length));
      reply.text += text;
      return [{ text, citations }];
    }

    return {
      push: (chunk) => splitter.push(withoutReasoning(chunk)).flatMap(admit),
      end: () => splitter.end().flatMap(admit),
      result: () => reply,
    };
  }

  return {
    open,
    cite: (sentence) => checkFigures(fold(sentence)) ?? [],
    check(text) {
      const reader = open();
      reader.push(text);
      reader.end();
      return reader.result();
    },
  };
}

// Patterns compile on first use, once for each script, and no reader's first sentence should wait for that.
const noFacts: Pick<FactSheet, 'stock' | 'facts' | 'headlines'> = { stock: null, facts: [], headlines: [] };
for (const [language, text] of Object.entries({
  ko: 'RSI가 70을 넘으면 60일선은 1% 올라요.',
  en: 'If RSI tops 70, the 60-day average is up 1%.',
})) {
  createGate({ sheet: noFacts as FactSheet, language: language as Language, userTexts: [] }).check(
    `${text} ${text}`,
  );
}
