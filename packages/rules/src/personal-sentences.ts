import type { CitedText } from '@wontak/contracts/citations';
import type { Conversation } from '@wontak/contracts/conversations';
import { cast } from './cast';
import { findFact, metrics } from './facts';
import { sentencesOf } from './sentences';

const colleagues = Object.values(cast).map(({ en }) => en.name);

// Leaving out a harmless sentence costs little and letting a personal one through cannot be undone,
// so these err on the wide side.
const aboutTheReader = [
  /비중|계좌|포트폴리오|평단|매입가|매수가|평가 ?(?:손|이?익)|손실 ?(?:중|구간)|수익 ?(?:중|구간)|쏠|몰빵|물[렸려린]|본전|원금/,
  /(?<!순|총|유동|무형|유형|기초|여러 )자산(?! ?가치)|(?<!자사주 |외국인 |기관 )보유|현금(?! ?흐름|성| ?창출| ?배당)|메모(?!리)|질문|여쭤|고객님|회원님|사용자|당신/,
  /(?:^|\s)(?:내 |한 종목|단일 종목)|종목 하나|(?:들고|갖고|가지고) (?:있|계)/,
  // The honorific ending is kept for the reader: 물어보신, 적어 두셨는데, 걱정하시는.
  /셨|[하보두으주계쓰]신|[하보두으주계쓰]시[는고면니지나다]/,
  // "You" after a colleague's name, as in "Seulgi, you are right", is not the reader.
  new RegExp(`^(?!${colleagues.join('|')}).*\\byou\\b`, 'i'),
  /\byours?\b|\bthe (?:user|reader|investor)\b/i,
  /\b(?:portfolio|position|holdings?(?! (?:up|the)\b)|weight(?:ing)?|concentrat\w+|lopsided|average cost|cost basis|cash share|unreali[sz]ed|P\/L|the account|the note|(?:one|single) stock)\b/i,
];

/** How many letters in a row make an echo of the user's own words. A Hangul syllable carries more. */
const ECHO_LENGTH = { hangul: 4, other: 11 };
/** Notes on other holdings are many and seldom quoted, so a short match with one is more likely chance. */
const DISTANT_ECHO_LENGTH = { hangul: 5, other: 13 };
/** A prompt holds the notes of this many other holdings, the largest first. */
export const OTHER_HOLDINGS_NOTED = 10;

const letters = (text: string) => text.toLowerCase().replace(/[^0-9a-z가-힣]/g, '');

const factLabels = Object.values(metrics)
  .flatMap(({ label }) => [label.ko, label.en].map(letters))
  .join(' ');

function fragmentsOf(text: string, { hangul, other } = ECHO_LENGTH) {
  const length = /[가-힣]/.test(text) ? hangul : other;
  return Array.from({ length: text.length - length + 1 }, (_, start) => text.slice(start, start + length));
}

/**
 * Returns what strips a conversation's text of every sentence that tells the user's position, notes or
 * questions: one that cites their figures, speaks of or to them, names another holding or echoes their words.
 */
export function personalFilter(
  { sheet, contextSnapshot: { positions } }: Pick<Conversation, 'sheet' | 'contextSnapshot'>,
  questions: string[] = [],
) {
  const namesOf = (stock: { name: string; englishName?: string | null }) =>
    [stock.name, stock.englishName ?? ''].map(letters).filter(Boolean);
  const ownNames = sheet.stock ? namesOf(sheet.stock) : [];
  const withoutOwnName = (text: string) =>
    ownNames.reduce((rest, name) => rest.replaceAll(name, ''), letters(text));
  const own = positions.find(({ symbol }) => symbol === sheet.stock?.symbol);
  const others = positions.filter((position) => position !== own);
  const otherNames = others.flatMap(namesOf);
  // With 카카오 taken out of a sentence, 카카오뱅크 would no longer be found in it.
  const longerNames = otherNames.filter((name) => withoutOwnName(name) !== name && !ownNames.includes(name));
  const giveaways = [
    ...otherNames,
    ...[...(own?.notes ?? []), ...questions].flatMap((text) => fragmentsOf(withoutOwnName(text))),
    ...others
      .filter(({ notes }) => notes.length)
      .slice(0, OTHER_HOLDINGS_NOTED)
      .flatMap(({ notes }) => notes)
      .flatMap((note) => fragmentsOf(withoutOwnName(note), DISTANT_ECHO_LENGTH))
      .filter((fragment) => !factLabels.includes(fragment)),
  ];

  function isPersonal({ text, citations }: CitedText) {
    const written = withoutOwnName(text);
    return (
      citations.some((citation) =>
        citation.kind === 'fact'
          ? findFact(sheet, citation.factId)?.source === 'portfolio'
          : citation.kind === 'user',
      ) ||
      aboutTheReader.some((words) => words.test(text)) ||
      longerNames.some((name) => letters(text).includes(name)) ||
      giveaways.some((giveaway) => written.includes(giveaway))
    );
  }

  return (cited: CitedText) =>
    sentencesOf(cited)
      .filter((sentence) => !isPersonal(sentence))
      .map(({ text }) => text)
      .join('')
      .trim();
}
