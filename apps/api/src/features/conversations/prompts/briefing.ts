import type { CitedText } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { Analyst, Message } from '@wontak/contracts/conversations';
import type { FactSheet, StockSheet } from '@wontak/contracts/facts';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';

/** All that a conversation's prompts may know. A whole portfolio's is a `Briefing<FactSheet>`. */
export interface Briefing<Sheet extends FactSheet = StockSheet> {
  sheet: Sheet;
  portfolio: PortfolioSnapshot;
  prechat: Pick<Message, 'speaker' | 'text'>[];
  language: Language;
}

export interface Turn extends CitedText {
  speaker: Analyst;
  round: number;
  answers: Analyst | null;
}

export const latestQuestion = ({ prechat }: Pick<Briefing, 'prechat'>) =>
  prechat.findLast((message) => message.speaker === 'user');
