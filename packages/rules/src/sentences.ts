import type { CitedText } from '@wontak/contracts/citations';

const sentenceBreak = /(?<!\b(?:Inc|Corp|Co|Ltd|vs|U\.S))[.?!]\s+|\n+/g;

const slice = ({ text, citations }: CitedText, from: number, to = text.length): CitedText => ({
  text: text.slice(from, to),
  citations: citations
    .filter(({ start }) => start >= from && start < to)
    .map((citation) => ({ ...citation, start: citation.start - from, end: citation.end - from })),
});

export const withoutLeadingSpace = (cited: CitedText) =>
  slice(cited, cited.text.length - cited.text.trimStart().length);

/** Each keeps its trailing space and its own citations. A quotation is never split: it may be the user's question. */
export function sentencesOf(cited: CitedText): [CitedText, ...CitedText[]] {
  const unquoted = cited.text.replace(/“[\s\S]*”|"[^"]*"/g, (quotation) => '_'.repeat(quotation.length));
  const starts = [...unquoted.matchAll(sentenceBreak)].map((mark) => mark.index + mark[0].length);
  return [slice(cited, 0, starts[0]), ...starts.map((from, index) => slice(cited, from, starts[index + 1]))];
}
