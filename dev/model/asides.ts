import type { Analyst } from '@wontak/contracts/conversations';
import type { Topic } from './points/point';
import { topicOf } from './topics';
import type { Table } from './views';
import { canWrite, write, type Wording } from './wording';

/** The note is never quoted: it may hold an order, or anything else. */
const notes: Partial<Record<Topic, Wording>> = {
  earnings: [
    '메모에는 실적 얘기를 적어 두셨는데, 그 기대가 늦어져도 견딜 만한 크기인가요?',
    'Your note rests on earnings, but could you live with this position if they came late?',
  ],
  dividend: [
    '메모에는 배당 얘기를 적어 두셨는데, 주가가 배당보다 크게 밀려도 그 이유는 그대로일까요?',
    'Your note mentions the dividend, but would that reason survive a fall larger than the payout?',
  ],
};

const anyNote: Wording = [
  '메모에 적어 두신 생각은 주가가 크게 밀린 날에도 그대로일까요?',
  'Would the thinking in your note still stand after a very bad day?',
];

function aside({ dossier, views }: Table, speaker: Analyst, round: number): Wording | undefined {
  const { changeSincePrevious, sma60Gap } = dossier.values;
  if (speaker === 'risk' && round === 1 && dossier.note)
    return notes[topicOf(dossier.note) ?? 'risk'] ?? anyNote;
  if (speaker !== 'technical' || dossier.flags.includes('halted')) return;

  if (round === 1) {
    if (Math.abs(changeSincePrevious) < 0.5)
      return ['지난 토론 때와 주가는 거의 같아요.', 'The price has barely moved since the last debate.'];
    return [
      '지난 토론 이후 등락률은 {changeSincePrevious:예요}.',
      'The move since the last debate is {changeSincePrevious}.',
    ];
  }
  const { stance } = views.technical;
  if (stance === 'positive' && sma60Gap > 0)
    return [
      '종가가 60일선 {sma60} 아래로 내려가면 [바로 생각을 바꿀게요|그때는 제가 틀린 거예요].',
      "A close below the 60-day average of {sma60}, and [I change my mind|I'm wrong].",
    ];
  if (stance === 'negative' && sma60Gap < 0)
    return [
      '종가가 60일선 {sma60} 위로 올라서면 [바로 생각을 바꿀게요|그때는 제가 틀린 거예요].',
      "A close above the 60-day average of {sma60}, and [I change my mind|I'm wrong].",
    ];
  return [
    '60일선 {sma60}에서 어느 쪽으로 멀어지는지가 살펴볼 요인이에요.',
    'The factor to consider is which way it leaves the 60-day average of {sma60}.',
  ];
}

/** A turn's last sentence where there is one to add: the reader's note, the last debate, the line to watch. */
export function writeAside(table: Table, speaker: Analyst, round: number) {
  const wording = aside(table, speaker, round);
  return wording && canWrite(wording, table.dossier) ? [write(wording, table.dossier)] : [];
}
