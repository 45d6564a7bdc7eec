/** A reply with no full stop is cut into pieces of this length, so that no check sees unbounded text. */
const MAX_SENTENCE_LENGTH = 600;

/** These never end a sentence. */
const leadIns = new Set(['vs', 'e.g', 'i.e', 'approx', 'est', 'avg', 'mr', 'ms', 'mrs', 'dr', 'st', 'cf']);
/** These end one only when a word that usually begins a sentence comes next. */
const abbreviations = new Set(
  'inc corp co ltd plc bros ent etc pt pts jan feb mar apr jun jul aug sep sept oct nov dec'.split(' '),
);
const initials = /^(?:[a-z]\.)*[a-z]$/;
const openers = new Set(
  `A An The This That These Those It Its I We You Your My Our They Their There But And So Yet Still However If
   When While With What In On At For As Buy Sell Hold Revenue Sales Shares`.split(/\s+/),
);

const possibleEnd = /[.!?。！？\n]/;
/** Full stops, with the quotes, brackets and emphasis marks that close along with them. */
const stops = /\n|([.!?。！？]+)(["'”’)\]」』*_`]*)/g;
const hangul = /[가-힣]/;

/** Undefined while the answer depends on text that has not arrived. */
function endsSentence(text: string, stop: RegExpExecArray): boolean | undefined {
  const [whole, marks, closers] = stop;
  if (!marks) return true;
  const before = text.slice(Math.max(0, stop.index - 12), stop.index);
  const after = text.slice(stop.index + whole.length);
  if (!after) return undefined;
  if (/[。！？]/.test(marks)) return true;
  if (!/^\s/.test(after)) return !closers && hangul.test(before.slice(-1));
  // "Samsung Electronics (Pref.) is" goes on.
  if (closers) return after === ' ' ? undefined : !/^ [a-z]/.test(after);
  if (marks !== '.') return true;

  const isListNumber = stop.index <= 12 && /^[\s#*]*\d{1,2}$/.test(before);
  const word = /(?<![\w/&'’.])[a-z][a-z.]*$/i.exec(before)?.[0].toLowerCase() ?? '';
  if (isListNumber || leadIns.has(word)) return false;
  if (!abbreviations.has(word) && !initials.test(word)) return true;
  const nextWord = /^([A-Za-z]*)[^A-Za-z]/.exec(after.trimStart())?.[1];
  if (nextWord === undefined) return after.includes('\n') ? false : undefined;
  return openers.has(nextWord);
}

function firstSentenceLength(text: string) {
  const window = text.slice(0, MAX_SENTENCE_LENGTH);
  stops.lastIndex = 0;
  for (let stop; (stop = stops.exec(window));) {
    const ends = endsSentence(window, stop);
    if (ends) return stop.index + stop[0].length;
    if (ends === undefined) break;
  }
  if (text.length < MAX_SENTENCE_LENGTH) return 0;
  return window.lastIndexOf(' ') + 1 || MAX_SENTENCE_LENGTH;
}

/** Cuts a stream into sentences, at the same places however it is chunked. */
export function createSentenceSplitter() {
  let pending = '';
  let holdsStop = false;

  return {
    push(chunk: string) {
      const sentences: string[] = [];
      pending += chunk;
      holdsStop ||= possibleEnd.test(chunk);
      if (!holdsStop && pending.length < MAX_SENTENCE_LENGTH) return sentences;

      for (let length; (length = firstSentenceLength(pending)); pending = pending.slice(length)) {
        sentences.push(pending.slice(0, length));
      }
      // A decimal point is settled, and need not be looked at again on every chunk.
      holdsStop = /[.!?。！？](?!\d)/.test(pending);
      return sentences;
    },
    end() {
      const rest = pending;
      pending = '';
      return rest ? [rest] : [];
    },
  };
}
