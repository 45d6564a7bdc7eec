import { boxAround, type Box } from '../../../integrations/ocr/geometry';
import { currencyOf, toFigure, type Figure } from './figures';
import { isRemark, meaningsOf, type Meaning } from './labels';
import { runsOf } from './lists';
import { isLatin, type Token, type TokenLine } from './tokens';

interface Label extends Box {
  kind: 'label';
  meanings: Meaning[];
}

/** Words that are no label: a stock's name or code, or something of no interest. */
export interface Phrase extends Box {
  kind: 'phrase';
  tokens: Token[];
}

export type Item = Figure | Label | Phrase;

export interface Line {
  level: number;
  items: Item[];
}

export const KRX_CODE = /^\W*A?(\d{4}[\dA-Z]{2})\W*$/;

const hasLetters = ({ korean, english }: Token) => /[가-힣]/.test(korean) || /[a-z\d]/i.test(english);
const isBareNumber = ({ korean, english }: Token) => !/[,.$+-]|\d%/.test(english) && !/\d[주원]/.test(korean);

/** ▲ and ▼ come as A and V, which are tickers too. */
const isArrow = (tokens: Token[] = []) => /^[AV]$/.test(tokens.map(({ english }) => english).join(''));

function toLabel(tokens: Token[]): Label {
  const asKorean = meaningsOf(tokens.map(({ korean }) => korean).join(''));
  const mixed = meaningsOf(tokens.map((token) => (isLatin(token) ? token.english : token.korean)).join(''));
  // TIGER 미국 and KODEX 코스닥 begin names, though their Hangul alone would be a tag.
  const hasLatinWord = tokens.some((token) => isLatin(token) && /^[A-Z]{2}/.test(token.english));
  return { kind: 'label', ...boxAround(tokens), meanings: mixed.length || hasLatinWord ? mixed : asKorean };
}

function itemsIn(cell: Token[], opensLine: boolean): Item[] {
  const read = cell
    .map((token, index) => {
      const isCode = opensLine && !index && KRX_CODE.test(token.english) && !/[주원]/.test(token.korean);
      return { token, figure: isCode ? undefined : toFigure(token) };
    })
    .filter(({ token, figure }) => figure || hasLetters(token) || /…|\.\./.test(token.english));
  const parts = runsOf(read, (word, previous) => !!(word.figure ?? previous.figure)).map((run) => {
    const tokens = run.map(({ token }) => token);
    return { tokens, item: run[0].figure ?? toLabel(tokens) };
  });

  const items = parts.map(({ item }) => item);
  const [first, second] = items;
  if (first?.kind === 'label' && second?.kind === 'figure') {
    if (isArrow(parts[0]?.tokens) && second.unit !== 'shares' && !opensLine) return items.slice(1);
    // After a label and its figure, a word that is not known is another label.
    if (first.meanings.some((meaning) => !isRemark(meaning))) return items;
  }

  let phraseEnd = parts.findLastIndex(({ item }) => item.kind === 'label' && !item.meanings.length) + 1;
  // A name may end in a number, as KODEX 200 does, and its code may follow.
  while (phraseEnd && parts[phraseEnd]?.tokens.every(isBareNumber)) phraseEnd++;
  const tokens = parts.slice(0, phraseEnd).flatMap((part) => part.tokens);
  const rest = items.slice(phraseEnd);
  return tokens.length ? [{ kind: 'phrase', ...boxAround(tokens), tokens }, ...rest] : rest;
}

/** Gives each figure the meaning of the label to its left. 손익/수익률 serves two figures. */
function withSideLabels(items: Item[]) {
  let waiting: Meaning[] = [];
  return items.map((item) => {
    if (item.kind === 'label') waiting = item.meanings.filter((meaning) => !isRemark(meaning));
    if (item.kind !== 'figure') return item;
    // In 10주 보유, the label follows its figure.
    if (waiting[0] === 'quantity' && (currencyOf(item) ?? item.sign)) waiting.shift();
    return { ...item, meaning: item.meaning ?? waiting.shift() };
  });
}

export const toLine = ({ level, cells }: TokenLine): Line => ({
  level,
  items: withSideLabels(cells.flatMap((cell, index) => itemsIn(cell, index === 0))),
});

export const itemsOf = <Kind extends Item['kind']>(kind: Kind, ...lines: Line[]) =>
  lines.flatMap(({ items }) => items).filter((item): item is Item & { kind: Kind } => item.kind === kind);
