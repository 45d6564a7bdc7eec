import type { CitedText } from '@wontak/contracts/citations';
import { withoutLeadingSpace } from '@wontak/rules/sentences';
import { shiftCitations } from './gate/gate';

const join = (sentences: CitedText[]) =>
  sentences.reduce(
    (whole, { text, citations }) => ({
      text: whole.text + text,
      citations: whole.citations.concat(shiftCitations(citations, whole.text.length)),
    }),
    { text: '', citations: [] },
  );

/**
 * One message in the making. It holds sentences back until it is opened, then sends each as a delta,
 * leaving out those in `alreadySaid`, which the bubbles of one conversation share.
 */
export function createBubble(sendDelta: (sentence: CitedText) => void, alreadySaid = new Set<string>()) {
  let written: CitedText[] = [];
  let shown: CitedText[] = [];
  let isOpen = false;
  let sentVoidText = false;

  function show(sentence: CitedText) {
    const words = sentence.text.trim();
    if (alreadySaid.has(words) || shown.some(({ text }) => text.trim() === words)) return;
    const delta = shown.length ? sentence : withoutLeadingSpace(sentence);
    shown.push(delta);
    // Deltas can only be appended, so after a false start the final message alone puts the bubble right.
    if (!sentVoidText) sendDelta(delta);
  }

  return {
    onSentence(sentence: CitedText) {
      written.push(sentence);
      if (isOpen) show(sentence);
    },
    onRestart() {
      sentVoidText ||= shown.length > 0;
      written = [];
      shown = [];
    },
    open() {
      isOpen = true;
      written.forEach(show);
    },
    /** A reply with nothing new in it stands as written, since no bubble may be blank. */
    close(): CitedText {
      for (const { text } of shown) alreadySaid.add(text.trim());
      return join(shown.length ? shown : written);
    },
  };
}
