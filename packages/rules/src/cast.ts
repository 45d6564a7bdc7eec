import type { Language, Words } from '@wontak/contracts/common';
import type { Speaker } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';

export type Persona = Exclude<Speaker, 'user'>;

export const cast: Record<Persona, Record<Language, { name: string; role: string }>> = {
  moderator: { ko: { name: '가온', role: '사회자' }, en: { name: 'Gaon', role: 'Moderator' } },
  risk: { ko: { name: '슬기', role: '리스크' }, en: { name: 'Seulgi', role: 'Risk' } },
  technical: { ko: { name: '너울', role: '기술적 추세' }, en: { name: 'Neoul', role: 'Trend' } },
  fundamental: { ko: { name: '새움', role: '실적·성장' }, en: { name: 'Saeum', role: 'Earnings' } },
};

export const judgmentWords: Record<Judgment, Words> = {
  positive: { ko: '긍정', en: 'Positive' },
  neutral: { ko: '중립', en: 'Neutral' },
  negative: { ko: '부정', en: 'Negative' },
};
