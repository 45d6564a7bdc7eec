import { readSection } from '../read-prompt';
import { write, type Wording } from '../wording';
import { writeBeats, type Beat, type briefOf } from './line';

const FACTORS = 4;

const overturned: Wording = [
  '{stock}의 지난 {judgment} 판단은 틀렸다고 볼 조건에 이미 닿아서, 그때의 근거가 아직 맞는지가 살펴볼 요인이에요.',
  'The {judgment} judgment on {stock} has met its wrong-if condition, so its reasons deserve another look.',
];
const watched: Wording = [
  '{stock}의 {judgment} 판단은 {condition} 틀린 것으로 봐요.',
  'The {judgment} judgment on {stock} is wrong if {condition}.',
];

/** What a note is about, by its words. The note itself stands beside the reading. */
const noteThemes: [RegExp, Wording][] = [
  [
    /전세|보증금|결혼|학자금|등록금|잔금|쓸 돈|deposit|tuition|wedding|house|rent/i,
    [
      '{stock} 메모에는 쓸 곳이 정해진 돈이라고 적혀 있는데, 필요한 날 주가가 내려 있을 수도 있어요.',
      'Your note on {stock} says the money has a purpose, and the price may be down on the day it is needed.',
    ],
  ],
  [
    /매달|매월|적립|모으|every month|monthly/i,
    [
      '{stock} 메모처럼 꾸준히 모으는 종목은 비중도 모르는 사이에 함께 커져요.',
      'Your note on {stock} describes a regular plan, under which its weight grows unnoticed.',
    ],
  ],
  [
    /업황|사이클|실적|회복|cycle|earnings|results|recover/i,
    [
      '{stock} 메모에 적힌 기대가 맞는지는 다음 분기의 매출과 영업이익률에서 드러나요.',
      "Next quarter's revenue and margin will test what your note on {stock} expects.",
    ],
  ],
  [
    /배당|dividend|income/i,
    [
      '{stock} 메모는 배당을 이유로 드는데, 배당은 이익이 받쳐 줄 때만 이어져요.',
      'Your note on {stock} rests on the dividend, which lasts only while profit covers it.',
    ],
  ],
  [
    /장기|길게|은퇴|연금|노후|long|retire/i,
    [
      '{stock} 메모는 긴 시간을 내다보는데, 그 사이의 큰 하락도 계획에 들어 있는지가 살펴볼 요인이에요.',
      'Your note on {stock} takes a long view; whether it allows for deep falls on the way is a factor to consider.',
    ],
  ],
  [
    /./,
    [
      '{stock} 메모를 적을 때의 생각이 지금도 맞는지가 살펴볼 요인이에요.',
      'Whether your note on {stock} is still true today is a factor to consider.',
    ],
  ],
];

const general: Beat[] = [
  [
    [
      (f) => f.worst <= -10,
      '{worst} 수익률은 {worstFigure}인데, 본전 생각과 기업에 대한 판단은 서로 다른 문제예요.',
      'Your P/L on {worst} is {worstFigure}, and the wish to break even says nothing about the company.',
    ],
  ],
  [
    [
      (f) => f.best >= 30,
      '{best} 수익률이 {bestFigure:라}, 처음 생각한 것보다 비중이 커져 있을 수 있어요.',
      'Your P/L on {best} is {bestFigure}, so it may weigh more than you first meant it to.',
    ],
  ],
  [
    [
      (f) => f.largest >= 25,
      '가장 큰 {largest}에 나쁜 소식이 나오는 날에는 계좌 전체가 함께 흔들려요.',
      'On a day of bad news for {largest}, the whole account moves with it.',
    ],
    [
      true,
      '시장 전체가 내리는 날에는 어떤 종목을 담았든 계좌도 함께 내리기 쉬워요.',
      'When the whole market falls, most stocks fall with it, whatever the mix.',
    ],
  ],
  [
    [
      (_, { found }) => !found('watching', 'overturned'),
      '아직 지켜보는 조건이 없는데, {largest} 토론을 마치면 판단이 틀리는 조건이 생겨요.',
      'No condition is being watched yet; a debate on {largest} would set some.',
    ],
  ],
];

const quotesIn = (line: string) => line.split('"').filter((_, index) => index % 2);

/** Overturned judgments first, then notes and open conditions, then what the figures alone suggest. */
export function writeFactors(brief: ReturnType<typeof briefOf>, prompt: string) {
  const judgments = readSection(prompt, 'judgments')
    .map((line) => {
      const [stock = '', judgment = '', condition = ''] = quotesIn(line);
      const words = {
        stock,
        judgment,
        condition: condition.replace(/^[A-Z]/, (first) => first.toLowerCase()),
      };
      return { words, isMet: line.includes('", which has happened') };
    })
    .filter(({ words }, index, all) => all[index - 1]?.words.stock !== words.stock);
  const ofJudgments = (met: boolean) =>
    judgments
      .filter(({ isMet }) => isMet === met)
      .map(({ words }) => write(met ? overturned : watched, brief, words));
  const notes = readSection(prompt, 'notes').flatMap((line) => {
    const [stock = '', note = ''] = quotesIn(line);
    const theme = noteThemes.find(([words]) => words.test(note));
    return theme ? write(theme[1], brief, { stock }) : [];
  });
  const ofReader = [
    ...ofJudgments(true).slice(0, 1),
    ...notes.slice(0, 2),
    ...ofJudgments(false).slice(0, 1),
  ];
  return [...ofReader, ...writeBeats(general, brief)].slice(0, FACTORS);
}
