import type { Analyst } from '@wontak/contracts/conversations';
import { metrics, type FactGroup } from '@wontak/rules/facts';
import type { Briefing, Turn } from './briefing';
import { factLineIn } from './sheet-part';

const analystOf: Record<FactGroup, Analyst> = {
  risk: 'risk',
  user: 'risk',
  trend: 'technical',
  previous: 'technical',
  earnings: 'fundamental',
  valuation: 'fundamental',
};

/** An analyst's own facts that no turn has cited. Unless it has just read them, a model echoes the last speaker's. */
export function unusedFactLines({ sheet, language }: Briefing, analyst: Analyst, earlier: Turn[]) {
  const cited = new Set<string>();
  for (const { citations } of earlier)
    for (const each of citations) if (each.kind === 'fact') cited.add(each.factId);
  return sheet.facts
    .filter(({ id, metric }) => analystOf[metrics[metric].group] === analyst && !cited.has(id))
    .map(factLineIn(language));
}
