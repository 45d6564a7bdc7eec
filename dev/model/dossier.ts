import type { Language } from '@wontak/contracts/common';
import { Gap, Judgment } from '@wontak/contracts/facts';
import { StockFlag } from '@wontak/contracts/market';
import { gapWords } from '@wontak/rules/facts';
import { readFigures } from './read-figures';
import { quotedIn, readSection } from './read-prompt';

/** Everything that the stand-in knows of a conversation, read back from a prompt's shared part. */
export function readDossier(prompt: string) {
  const language: Language = /^<rules language="en">$/m.test(prompt) ? 'en' : 'ko';
  const details = [...readSection(prompt, 'subject'), ...readSection(prompt, 'reader')];
  const detail = (name: string) => details.find((line) => line.startsWith(name))?.slice(name.length);
  const keyword = (name: string) => detail(name)?.match(/\w+/)?.[0] ?? '';
  const missing = readSection(prompt, 'missing');
  const name = quotedIn(detail('Name:'));
  const shareClass = keyword('Share class:');
  const gaps = Gap.options.filter((gap) => missing.includes(`- ${gapWords[gap][language]}`));

  return {
    ...readFigures(readSection(prompt, 'facts'), language),
    language,
    name,
    shareClass,
    isBasket: ['etf', 'etn', 'fund'].includes(shareClass),
    isLender: /금융|은행|보험|증권|카드|뱅크|bank|financ|insur/i.test(`${name} ${detail('Sector:')}`),
    flags: StockFlag.options.filter((flag) => detail(`Flag: ${flag}`)),
    gaps,
    isNew: gaps.includes('shortHistory'),
    headlines: readSection(prompt, 'headlines').map(quotedIn),
    lastDebate: detail('Last debate:') ?? '',
    lastJudgment: Judgment.safeParse(keyword('Last debate:')).data,
    position: keyword('Position:'),
    note: quotedIn(detail('Note on this stock:')),
    chat: readSection(prompt, 'chat').join('\n'),
    question: quotedIn(readSection(prompt, 'question')[0]),
  };
}

export type Dossier = ReturnType<typeof readDossier>;
