import type { Unit } from '@wontak/contracts/facts';
import type { Phrases } from '../text/phrases';

/** `points` may be percentage points or an indicator's; `foreign` is a currency that no sheet uses. */
export type WrittenUnit = Exclude<Unit, 'number'> | 'points' | 'foreign';

export const currencySigns: Record<string, WrittenUnit> = {
  '₩': 'KRW',
  krw: 'KRW',
  $: 'USD',
  us$: 'USD',
  usd: 'USD',
  '€': 'foreign',
  '£': 'foreign',
  '¥': 'foreign',
};

/** What may follow a number, with what one of it is worth. The first that fits is taken. */
export const unitWords: [unit: WrittenUnit, words: string, worth?: number][] = [
  ['percentPoint', '{%|퍼센트} {p!{/|&}|pt|포인트}'],
  [
    'percentPoint',
    'percentage{ |-}{point|points}|{percent|%}{ |-}{point|points}!{ to| toward| the}|pp|ppt|ppts',
  ],
  ['percentPoint', 'bp|bps|basis {point|points}', 0.01],
  ['percent', '%|퍼센트|프로!{그|젝|세|필}|퍼>'],
  ['percent', 'percent|per cent|pct'],
  ['points', '포인트|point|points|pt|pts'],
  ['multiple', '배!{당|경|터|송|분|정|제}|x|×|times|fold'],
  ['KRW', '원!{인>|인은|인이|칙|화|자재|가 }|won|krw|korean won'],
  ['USD', '달러|불>|불{이|을|로|에|까지}|{us |u.s. |}{dollar|dollars}|usd|bucks'],
  ['USD', '센트|cent|cents', 0.01],
  ['foreign', '엔>|엔{이|을|으로}|유로|위안|yen|euro|euros|yuan'],
];

/** After these a number is a period, a date, a count or a rank. */
export const counters: Phrases = [
  '년|개년|개월|달!{러|성}|주!{변|가|위}|거래일|영업일|일!{ 때|까| 뿐| 만큼| 정도| 경우}|월|분기|반기|시!{점|장}|분!{명|위}|초!{반|과}|q|h',
  '개!{선}|곳|명|번|가지|차!{이}|회!{복}|건|위!{에|로|를|라|면|쪽|예요|입니다|>}|라운드|단계|종목|세대|나노|단>|등|인>!{ _}|대 {기업|지수|리스크|요인}|이평|봉',
  '{trading |business |calendar |straight |consecutive |full |fiscal |more |}{day|week|month|quarter|year|session|hour|minute}{s|}',
  '{d|w|y|wk|mo|yr|st|nd|rd|th|am|pm|a.m.|p.m.|nm|g|dma|sma|ma}',
  '{other |key |main |recent |largest |}{analysts|stocks|holdings|companies|peers|names|reasons|things|factors|risks|rounds|headlines|notes|shares|positions|sectors}',
  // The first of a list that shares one counter: "20- and 60-day", "20·60·120일선".
  '{-|}{, |/|·| and | or |, and | to |~|-}#{-|}{{, |/|·| and | or |, and }#|}{-| |}{day|week|month|year}{s|}',
  '{,|/|·|~|-} #{{,|/|·} #|} {일|주|개월|분기|년|월}',
];

const digit = '{0|1|2|3|4|5|6|7|8|9}';
const smallCount = `${digit}{${digit}|}!{${digit}|{.|,}${digit}|%|x|b|{ |}{percent|times|billion|million|dollars|won|원|배|조|억|만}}`;

/** Before these a number is part of a name or a date. */
export const numberedNames: Phrases = [
  '{s&p|nasdaq|kospi|kosdaq|russell|nikkei|dow|fortune|코스피|코스닥|나스닥|러셀|krx}{ |-|}{30|50|100|150|200|225|300|500|2000}!{#|.#|,#|%}',
  `{round|top|phase|tier|step|no.|iphone|galaxy|windows|model|아이폰|갤럭시|라운드} ${smallCount}`,
  `{jan|january|feb|february|mar|march|apr|april|may|jun|june|jul|july|aug|august|sep|sept|september|oct|october|nov|november|dec|december}{.|} ${smallCount}`,
  '{rsi|sma|ma|ema} ({14|20|60|120})|{rsi|sma|ma|ema}({14|20|60|120})|macd{ |}(12,{ |}26,{ |}9)|10-{k|q}|8-k|24/7',
  // Months, and not millions.
  '{^| |(}{1|3|6|12}m&{ return| performance| +#| -#}|({1|3|6|12}m)',
  '<{1|2|3|4}q2#',
  // An indicator's scale.
  '<0 {to|and} 100>|<0{-|~}100>!{%}',
  '<0{부터|에서|~} 100!{#|%}',
  // The base of a rate or an illustration: "1달러에 1,380원", "every $100 of sales".
  '{시장|지수}{이|가} 1% {움직|{오를|내릴|빠질} 때}|<1 달러{에|당|가|는}|100 {원|달러}{을 팔|어치|당}|one dollar',
  '{every|each} #!{#|.#|%}{ won| dollars|} {of|in}',
];

/** Amounts without a number, as the percentage or multiple that they stand for. */
export const amountWords: [size: number, unit: WrittenUnit, words: string][] = [
  [50, 'percent', '절반|반 토막|half!{ a year|-year| year}|halved'],
  // Matches no fact, and keeps 35분의 3 from being read as 5분의 3.
  [NaN, 'percent', `${digit}{3|4|5}분의 ${digit}`],
  [100 / 3, 'percent', '{3|삼}분의 {1|일}|{a|one}{ |-}third!{ quarter|-quarter}'],
  [200 / 3, 'percent', '{3|삼}분의 {2|이}|two{ |-}thirds'],
  [25, 'percent', '{4|사}분의 {1|일}|{a|one}{ |-}quarter!{!{ of}}'],
  [75, 'percent', '{4|사}분의 {3|삼}|three-quarters'],
  [20, 'percent', '{5|오}분의 {1|일}|{a|one}{ |-}fifth'],
  [40, 'percent', '{5|오}분의 {2|이}|two{ |-}fifths'],
  [60, 'percent', '{5|오}분의 {3|삼}|three{ |-}fifths'],
  [10, 'percent', '{10|십}분의 {1|일}|{a|one}{ |-}tenth'],
  [2, 'multiple', '갑절|곱절|twice|doubled|double!{-| digit| bottom| top| down}'],
  [3, 'multiple', 'tripled|triple!{-| digit}'],
];
