import type { FactSheet } from '@wontak/contracts/facts';
import { fold } from '../text/fold';
import { metricNames, ownerOfFact } from '../words/metric-names';
import type { Topic } from '../words/topics';

type NameMeaning = { owner?: string; topics?: Topic[] };

/** The names on a sheet, folded. */
export interface ProperNames {
  /** Longest first, with what a mention of each means. */
  names: [string, NameMeaning][];
  /** The ticker and each word of the English name, which may be everyday words too: LOW, Dollar General. */
  nicknames: string[];
}

export function properNames({ stock, facts }: FactSheet): ProperNames {
  const names = new Map<string, NameMeaning>();
  for (const fact of facts) {
    if (fact.subject)
      names.set(fold(fact.subject), { owner: ownerOfFact(fact) ?? metricNames[fact.metric].implies });
  }
  for (const name of [stock?.name, stock?.englishName, stock?.symbol.match(/^\d.*/)?.[0]]) {
    if (name) names.set(fold(name), { topics: ['stock'] });
  }
  return {
    names: [...names].sort(([a], [b]) => b.length - a.length),
    nicknames: fold(`${stock?.symbol ?? ''} ${stock?.englishName ?? ''}`).match(/[a-z]{3,}/g) ?? [],
  };
}
