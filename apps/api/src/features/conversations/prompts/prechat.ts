import type { Language } from '@wontak/contracts/common';
import type { Prompt } from '../../../integrations/model/model';
import type { Briefing } from './briefing';
import { personaLines } from './personas';
import { section } from './quote';
import { secondTry, speechTokens } from './rules';
import { promptMessages } from './shared';

/** Ends, or stands in for, the answer to a question that asks whether to trade. */
export const noOrdersReply: Record<Language, string> = {
  ko: '사고파는 결정은 제가 대신 내려 드릴 수 없어요. 대신 토론을 시작하면 세 분석가가 위험, 추세, 실적에서 살펴볼 요인을 짚어 드릴게요.',
  en: "I don't give orders to trade; that decision is yours. In the debate, three analysts will lay out the factors to consider in risk, trend and earnings.",
};

export function prechatPrompt(briefing: Briefing, { retry }: { retry?: boolean } = {}): Prompt {
  const task = [
    ...personaLines('moderator', briefing.language),
    'The debate has not begun. Answer <question> in two to four short sentences with at most three figures, ' +
      'without repeating what you said in <chat>.',
    "If it asks what a term means, explain it in everyday words, then give this stock's figure.",
    'If it asks whether to trade, or where the price will go, give neither a yes nor a no. Name one factor to ' +
      'consider on each side and stop; the app adds that you give no orders.',
    'If <facts> cannot answer it, or it is not about investing, say so and say what you can help with.',
    'Give no overall judgment yet. That comes after the debate.',
    retry && secondTry,
  ];
  return {
    messages: promptMessages(briefing, section('task', task, { kind: 'prechat' })),
    maxTokens: speechTokens[briefing.language],
  };
}
