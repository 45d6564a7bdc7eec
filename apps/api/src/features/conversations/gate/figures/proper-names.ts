import type { FactSheet } from '@wontak/contracts/facts';
import { fold } from '../text/fold';
import { metricNames, ownerOfFact } from '../words/metric-names';
import type { Topic } from '../words/topics';

type NameMeaning = { owner?: string; topics?: Topic[] };

export const theStock: NameMeaning = { topics: ['stock'], owner: 'the stock' };

/** The names on a sheet, folded. */
export interface ProperNames {
  /** Longest first, with what a mention of each means. */
  names: [string, NameMeaning][];
  /** The ticker and the first word of the English name, which may be everyday words too: LOW, Dollar General. */
  nicknames: string[];
}

/** Apple Inc. is called Apple. */
export const withoutLegalForm = (name: string) =>
  name.replace(/,? (?:inc|corp|corporation|co|ltd|plc)\b.*/i, '');

const indexNames = [
  ['kospi', '코스피'],
  ['kosdaq', '코스닥'],
  ['nasdaq', '나스닥'],
  ['s&p 500', 's&p500', 's&p'],
];

/** SK하이닉스 is also 하이닉스, but LG전자 is not 전자. */
const spellingsOf = (name: string) =>
  indexNames.find(([first]) => first === name) ?? [name, name.replace(/^[a-z]+(?=[가-힣]{4,}$)/, '')];

export function properNames({ stock, facts }: FactSheet): ProperNames {
  const names = new Map<string, NameMeaning>();
  for (const fact of facts.filter(({ subject }) => subject)) {
    const owner = ownerOfFact(fact) ?? metricNames[fact.metric].implies;
    // Apart from a sector's name, these words would stand for the debated stock's peers.
    const endings = fact.metric === 'sectorShare' ? ['', ' 업종', ' 섹터', ' sector'] : [''];
    for (const name of [fact.subject, fact.englishSubject])
      for (const spelling of name ? spellingsOf(fold(withoutLegalForm(name))) : [])
        for (const ending of endings) names.set(spelling + ending, { owner });
  }
  if (stock?.kind === 'etf') for (const index of indexNames.flat()) names.set(`${index} etf`, theStock);
  for (const name of [stock?.name, stock?.englishName, stock?.symbol.match(/^\d.*/)?.[0]]) {
    if (name) names.set(fold(name), theStock);
  }
  return {
    names: [...names].sort(([a], [b]) => b.length - a.length),
    nicknames: [stock?.symbol, stock?.englishName].flatMap(
      (name) => fold(name ?? '').match(/\b(?!the\b)[a-z]{3,}/) ?? [],
    ),
  };
}
