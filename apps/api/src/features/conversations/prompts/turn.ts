import { ROUNDS } from '@wontak/contracts/debates';
import { cast } from '@wontak/rules/cast';
import { stockName } from '@wontak/rules/stock-name';
import type { Prompt } from '../../../integrations/model/model';
import { latestQuestion, type Briefing, type Turn } from './briefing';
import { personaLines } from './personas';
import { quote, section } from './quote';
import { isConcentrated } from './reader-part';
import { secondTry, speechTokens } from './rules';
import { promptMessages } from './shared';
import { transcriptPart } from './transcript';
import { unusedFactLines } from './unused-facts';

interface TurnRequest extends Omit<Turn, 'text' | 'citations'> {
  earlier: Turn[];
  retry?: boolean;
}

const stateView = (briefing: Briefing, { speaker }: TurnRequest) => [
  'Round 1 of 3. Give your view of the next three months in a few words, then two of your facts that support it.',
  'If your evidence is in <missing>, say so first, and argue from what there is.',
  speaker === 'risk' &&
    isConcentrated(briefing) &&
    "Give this stock's weight, and say what such concentration means for the account.",
  latestQuestion(briefing) && 'If <question> touches your field, speak to it.',
];

const rebut = (colleague: string) => [
  `Round 2 of 3. Answer ${colleague}, and take up one claim that they really made.`,
  'Say what the claim overlooks, with one of your facts.',
  'If you reach the same view, test their reasoning instead. Do not invent a quarrel.',
];

const close = (colleague: string) => [
  `Round 3 of 3. ${colleague} challenged you in round 2. Concede what is fair in it.`,
  'Say what still stands, and end on where you come down (positive, neutral or negative) and on the one ' +
    'factor to consider that would change your mind.',
];

/** A model that is spoken to answers; one that has only been instructed may recite its instructions. */
function handOver({ sheet, language }: Briefing, { speaker, round, answers }: TurnRequest) {
  const { name } = cast[speaker][language];
  const stock = quote(stockName(sheet.stock, language), 80);
  if (!answers)
    return {
      ko: `${name} 님, ${stock}의 앞으로 석 달을 어떻게 보세요?`,
      en: `${name}, what do your figures say about ${stock}?`,
    }[language];
  const colleague = cast[answers][language].name;
  const cues =
    round === 2
      ? {
          ko: `${name} 님, ${colleague} 님이 놓친 게 있나요? "${colleague} 님,"으로 시작하세요.`,
          en: `${name}, what has ${colleague} missed about ${stock}? Begin with "${colleague}, you".`,
        }
      : {
          ko: `${name} 님, ${colleague} 님의 반론을 듣고 난 결론은 긍정, 중립, 부정 중 어느 쪽인가요? "${colleague} 님,"으로 시작하세요.`,
          en: `${name}, what is fair in that challenge, and are you positive, neutral or negative on ${stock}? Begin with "${colleague}, I".`,
        };
  return cues[language];
}

const brevity = {
  ko: '짧은 세 문장으로, 직접 말하듯 들려주세요.',
  en: 'Tell us in three short sentences, under 50 words in all.',
};

export function turnPrompt(briefing: Briefing, request: TurnRequest): Prompt {
  const { language } = briefing;
  const { speaker, round, answers, earlier, retry } = request;
  const answer = round === 2 ? rebut : close;
  const facts = round < ROUNDS ? unusedFactLines(briefing, speaker, earlier) : [];
  const task = [
    ...personaLines(speaker, language),
    facts.length > 0 && 'Your facts that nobody has used yet:',
    ...facts,
    ...(answers ? answer(cast[answers][language].name) : stateView(briefing, request)),
    round > 1 && 'Repeat no sentence, figure or argument from <debate>. The reader has just read it.',
    'Give at most three figures. Forecast none, and compare with peers only where their figure is given.',
    'Write only what you say aloud, in one paragraph, without your own name in front.',
    retry && secondTry,
  ];
  return {
    messages: promptMessages(
      briefing,
      transcriptPart(earlier, language),
      section('task', task, { kind: 'turn', speaker, round, answers }),
      `${handOver(briefing, request)} ${brevity[language]}`,
    ),
    maxTokens: speechTokens[language],
  };
}
