const englishOnes =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const englishTens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const nativeKorean = '한 두 세 네 다섯 여섯 일곱 여덟 아홉'.split(' ');
const nativeTens = '열 스물 서른 마흔 쉰 예순 일흔 여든 아흔'.split(' ');

const values = new Map<string, number>([
  ...englishOnes.map((word, index) => [word, index] as const),
  ...englishTens.map((word, index) => [word, (index + 2) * 10] as const),
  ...[...'영일이삼사오육칠팔구'].map((word, index) => [word, index] as const),
  ...nativeKorean.map((word, index) => [word, index + 1] as const),
  ...nativeTens.map((word, index) => [word, (index + 1) * 10] as const),
  ['스무', 20],
  ['석', 3],
  ['넉', 4],
]);

/** These multiply the digits before them: the 천 of 7만 1천. */
const places: Record<string, number> = { 십: 10, 백: 100, 천: 1e3, hundred: 100 };

/** These multiply everything since the last scale: the 억 of 3천5백억. */
const scales: Record<string, number> = {
  만: 1e4,
  억: 1e8,
  조: 1e12,
  ...Object.fromEntries(
    ['thousand k', 'million mil mn m', 'billion bil bn b', 'trillion tril tn t'].flatMap((names, index) =>
      names.split(' ').map((name) => [name, 1000 ** (index + 1)]),
    ),
  ),
};

const longestFirst = (words: string[]) => words.toSorted((a, b) => b.length - a.length).join('|');

const digits = String.raw`(?:(?:\d{1,3}(?:,\d{3}(?!\d)){1,5}|\d{1,18})(?:\.\d{1,8})?|(?<![\w가-힣.])\.\d{1,8})`;
const koreanScale = '(?:[십백천][만억조]?|만(?!큼)|억|조(?![정금차]))';
const koreanUnit = ' ?(?:원|달러|퍼센트|프로(?![그젝세필])|배(?![당경터송분]))';
const englishScale = '(?:[ -]?(?:thousand|million|billion|trillion|mil|bil|tril|mn|bn|tn)|[kmbt])(?![a-z])';
const englishWord = `(?:${longestFirst([...englishOnes, ...englishTens])})\\b`;
const sinoKorean = '[영일이삼사오육칠팔구십백천만억조]';

/** The ways to write a number, as a regular expression's source. */
export const numeral = [
  // 7만 1천, 79조 1,000억, 7만 4,300원
  `${digits}${koreanScale}(?: ?${digits}${koreanScale}){0,5}(?: ?${digits}(?=${koreanUnit}))?`,
  // 79.1 조 원
  `${digits} ${koreanScale}(?=${koreanUnit})`,
  // 74,300, 94.9B, 94.9 billion
  `${digits}(?:${englishScale})?`,
  // fourteen point one, ninety-five billion
  `\\b(?:a hundred|${englishWord})(?:[ -](?:${englishWord}|hundred(?: and)?|point(?= ${englishWord}))|${englishScale}){0,8}`,
  // 칠만 사천 원, 십사 점 일 퍼센트. Most single syllables are other words as well: 사원, 이 배, 사이.
  `(?<![가-힣\\d])(?![억조]|이 |사이)(?:${sinoKorean}{2,8}|[십백천만]|${sinoKorean}(?= ?(?:점|퍼센트)))(?: ?점 ?${sinoKorean}{1,2}| ${sinoKorean}{1,6}){0,3}(?=${koreanUnit})`,
  // 두 배, 열다섯 퍼센트
  `(?<![가-힣])(?:${[...nativeTens, '스무', ...nativeKorean].join('|')}){1,2}(?= ?(?:배(?![당경터송분를])|배를(?! 타| 탄)|퍼센트))`,
].join('|');

const token = new RegExp(
  `[\\d,.]+|point|점|${longestFirst([...values.keys(), ...Object.keys(places), ...Object.keys(scales)])}|and`,
  'g',
);

/** The value of a numeral, and the worth of its last written digit: 7만 1천 is 71,000 in steps of 1,000. */
export function readNumeral(written: string) {
  let total = 0;
  let group = 0;
  let current = 0;
  let step = 1;
  let afterPoint = false;

  for (const word of written.match(token) ?? []) {
    if (word.charAt(0) <= '9') {
      current = Number(word.replaceAll(',', ''));
      step = word.includes('.') ? 10 ** (word.indexOf('.') + 1 - word.length) : 1;
      continue;
    }
    const [place, scale, value] = [places[word], scales[word], values.get(word)];
    if (place) {
      group += (current || 1) * place;
      step = current ? step * place : place;
      current = 0;
    } else if (scale) {
      total += (group + current || 1) * scale;
      step *= scale;
      group = current = 0;
    } else if (value !== undefined) {
      step = afterPoint ? step / 10 : 1;
      current += value * step;
    } else if (word === 'point' || word === '점') {
      afterPoint = true;
      step = 1;
    }
  }
  return { size: total + group + current, step };
}
