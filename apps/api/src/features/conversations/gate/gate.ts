import type { Citation, CitedText } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { FactSheet } from '@wontak/contracts/facts';
import { createJudge, type Evidence, type Reason } from './judge';
import { trainedWeights } from './learned/weights';
import { toPlainText } from './text/markdown';
import { createReasoningFilter } from './text/reasoning';
import { createScriptFilter } from './text/script-marks';
import { createSentenceSplitter } from './text/sentences';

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
}

/** What is inferred from a withheld figure goes with it. */
const inference = /^(?:(?:This|That) (?:suggests|indicates|means|shows|implies)|이는|즉,?) /;

export const shiftCitations = (citations: Citation[], by: number) =>
  citations.map((citation) => ({ ...citation, start: citation.start + by, end: citation.end + by }));

/** The check that all model text passes, a sentence at a time, before it is sent or stored. */
export function createGate(evidence: Evidence, weights = trainedWeights): Gate {
  // Made for the first sentence, so that no model call waits for it.
  let judge: ReturnType<typeof createJudge> | undefined;

  function open(): ReplyReader {
    const withoutReasoning = createReasoningFilter();
    const splitter = createSentenceSplitter();
    const withoutScriptMarks = createScriptFilter();
    const reply: GatedText = { text: '', citations: [], withheld: [] };
    let verdict: Citation[] | Reason = [];

    function admit(raw: string): CitedText[] {
      const sentence = withoutScriptMarks(toPlainText(raw));
      if (!/[\p{L}\p{N}]/u.test(sentence)) return [];
      judge ??= createJudge(evidence, weights);
      if (verdict !== 'figure' || !inference.test(sentence)) verdict = judge(sentence, !reply.text);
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
