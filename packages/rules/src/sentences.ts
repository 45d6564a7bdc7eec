import type { CitedText } from '@wontak/contracts/citations';

const sentenceBreak = /(?<!\b(?:Inc|Corp|Co|Ltd|vs|U\.S))[.?!]\s+|\n+/g;

/** Each keeps its trailing space and its own citations. A quotation is never split: it may be the user's question. */
export function sentencesOf({ text, citations }: CitedText): [CitedText, ...CitedText[]] {
  const unquoted = text.replace(/“[\s\S]*”|"[^"]*"/g, (quotation) => '_'.repeat(quotation.length));
  const starts = [...unquoted.matchAll(sentenceBreak)].map((mark) => mark.index + mark[0].length);
  const between = (from: number, to = text.length) => ({
    text: text.slice(from, to),
    citations: citations
      .filter(({ start }) => start >= from && start < to)
      .map((citation) => ({ ...citation, start: citation.start - from, end: citation.end - from })),
  });
  return [between(0, starts[0]), ...starts.map((from, index) => between(from, starts[index + 1]))];
}
