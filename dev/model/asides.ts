import type { Analyst } from '@wontak/contracts/conversations';
import { topics } from './topics';
import type { Table } from './views';
import { canWrite, write, type Wording } from './wording';

/** The note is never quoted: it may hold an order, or anything else. */
const noteRemarks: [RegExp, Wording][] = [
  [
    /전세|보증금|결혼|등록금|학자금|대출|잔금|쓸 돈|deposit|wedding|tuition|loan|down payment/i,
    [
      '메모를 보니 쓸 곳이 정해진 돈인데, 하필 그때 주가가 밀려 있어도 괜찮을까요?',
      'Your note says this money has a job to do, so what if the price is down just when you need it?',
    ],
  ],
  [
    topics.dividend.asked,
    [
      '메모에는 배당 얘기를 적어 두셨는데, 주가가 배당보다 크게 밀려도 그 이유는 그대로일까요?',
      'Your note mentions the dividend, but would that reason survive a fall larger than the payout?',
    ],
  ],
  [
    topics.earnings.asked,
    [
      '메모에는 실적 얘기를 적어 두셨는데, 그 기대가 늦어져도 견딜 만한 크기인가요?',
      'Your note rests on earnings, but could you live with this position if they came late?',
    ],
  ],
  [
    /./,
    [
      '메모에 적어 두신 생각은 주가가 크게 밀린 날에도 그대로일까요?',
      'Would the thinking in your note still stand after a very bad day?',
    ],
  ],
];

function sinceLastDebate(move: number): Wording {
  if (Math.abs(move) < 0.5)
    return ['주가는 지난 토론 때와 거의 같아요.', 'The price has barely moved since the last debate.'];
  return move > 0
    ? [
        '지난 토론 이후로는 {~changeSincePrevious} 올랐어요.',
        'Since the last debate it is up {~changeSincePrevious}.',
      ]
    : [
        '지난 토론 이후로는 {~changeSincePrevious} 내렸어요.',
        'Since the last debate it is down {~changeSincePrevious}.',
      ];
}

function lineToWatch({ dossier, views }: Table): Wording {
  const { stance } = views.technical;
  if (stance === 'positive' && dossier.values.sma60Gap > 0)
    return [
      '종가가 60일선 {sma60} 아래로 내려가면 [그게 첫 경고예요|그때부터 의심할게요].',
      'A close below the 60-day average of {sma60} [is the first warning|would start my doubts].',
    ];
  if (stance === 'negative' && dossier.values.sma60Gap < 0)
    return [
      '종가가 60일선 {sma60} 위로 올라서면 [그게 첫 반전 신호예요|그때 다시 볼게요].',
      'A close above the 60-day average of {sma60} [is the first sign of a turn|would make me look again].',
    ];
  return [
    '60일선 {sma60}에서 어느 쪽으로 멀어지는지가 살펴볼 요인이에요.',
    'The factor to consider is which way it leaves the 60-day average of {sma60}.',
  ];
}

function aside(table: Table, speaker: Analyst, round: number) {
  const { note, flags, values } = table.dossier;
  if (speaker === 'risk' && round === 1) return noteRemarks.find(([words]) => words.test(note))?.[1];
  if (speaker !== 'technical' || flags.includes('halted')) return;
  return round === 1 ? sinceLastDebate(values.changeSincePrevious) : lineToWatch(table);
}

/** A turn's last sentence where there is one to add: the reader's note, the last debate, the line to watch. */
export function writeAside(table: Table, speaker: Analyst, round: number) {
  const wording = aside(table, speaker, round);
  return wording && canWrite(wording, table.dossier) ? [write(wording, table.dossier)] : [];
}
