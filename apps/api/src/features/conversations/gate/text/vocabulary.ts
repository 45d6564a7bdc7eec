import type { Phrases } from './phrases';

export interface Span {
  start: number;
  end: number;
}

interface Node<Meaning> {
  next: Map<number, Node<Meaning>>;
  entry?: { meanings: Meaning[]; startsWord: boolean; endsWord: boolean };
}

/** Every way to spell a phrase: `{a|b}c` gives `ac` and `bc`. */
function spellings(phrase: string) {
  const tokens = phrase.split(/([{|}])/).values();
  function choice(): string[] {
    const finished: string[] = [];
    let current = [''];
    for (let token; (token = tokens.next().value) !== undefined && token !== '}';) {
      if (token === '|') {
        finished.push(...current);
        current = [''];
      } else {
        const tails = token === '{' ? choice() : [token];
        current = current.flatMap((head) => tails.map((tail) => head + tail));
      }
    }
    return [...finished, ...current];
  }
  return choice();
}

const [SPACE, HYPHEN] = [0x20, 0x2d];
const codeAt = (text: string, at: number) => (at >= 0 && at < text.length ? text.charCodeAt(at) : 0);
const isLatin = (code: number) => code >= 0x61 && code <= 0x7a;
const isHangul = (code: number) => code >= 0xac00 && code <= 0xd7a3;
const isDigit = (code: number) => code >= 0x30 && code <= 0x39;

/** Two letters of one script belong to one word; "per은" is two, and "20일간" one. */
const joins = (left: number, right: number) =>
  (isLatin(left) && isLatin(right)) || ((isHangul(left) || isDigit(left)) && isHangul(right));

/**
 * Finds the longest listed phrases in a text, left to right in one pass, each with all that it can mean.
 * Of the word lists' notation it knows choices and word edges. A hyphen reads as a space.
 */
export function vocabulary<Meaning>(lists: [Meaning, Phrases][]) {
  const root: Node<Meaning> = { next: new Map(), entry: undefined };

  function add(spelling: string, meaning: Meaning) {
    let node = root;
    for (const character of spelling.replace(/[<>]/g, '').replaceAll('-', ' ')) {
      const child = node.next.get(character.charCodeAt(0)) ?? { next: new Map(), entry: undefined };
      node.next.set(character.charCodeAt(0), child);
      node = child;
    }
    node.entry ??= { meanings: [], startsWord: /^[<a-z]/.test(spelling), endsWord: /[>a-z]$/.test(spelling) };
    if (!node.entry.meanings.includes(meaning)) node.entry.meanings.push(meaning);
  }

  for (const [meaning, phrases] of lists) {
    for (const phrase of phrases) {
      const spaced = /[가-힣]/.test(phrase) ? phrase.replaceAll(' ', '{ |}') : phrase;
      for (const spelling of spellings(spaced)) add(spelling, meaning);
    }
  }

  function longestAt(text: string, start: number) {
    let longest: (Span & { meanings: Meaning[] }) | undefined;
    let node = root.next.get(text.charCodeAt(start));
    for (let end = start + 1; node; end++) {
      const { entry } = node;
      const next = codeAt(text, end);
      if (
        entry &&
        !(entry.startsWord && joins(codeAt(text, start - 1), codeAt(text, start))) &&
        !(entry.endsWord && joins(codeAt(text, end - 1), next))
      ) {
        longest = { start, end, meanings: entry.meanings };
      }
      node = node.next.get(next === HYPHEN ? SPACE : next);
    }
    return longest;
  }

  return (text: string) => {
    const found = [];
    for (let at = 0; at < text.length;) {
      const phrase = longestAt(text, at);
      if (phrase) found.push(phrase);
      at = phrase?.end ?? at + 1;
      while (isLatin(codeAt(text, at - 1)) && isLatin(codeAt(text, at))) at++;
    }
    return found;
  };
}
