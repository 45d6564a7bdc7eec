import type { Citation, CitedText } from '@wontak/contracts/citations';
import type { Fact, FactSheet } from '@wontak/contracts/facts';
import type { Prechat } from './prechat-store';

const isVersionOf = (kept: Fact, fresh: Fact) => kept.id === fresh.id || kept.id.startsWith(`${fresh.id}~`);

/**
 * Each question is answered from a fresh sheet, yet a tap on an earlier answer must show the figure that
 * it quoted. So what was cited keeps its id or index in the pre-chat's sheet, and a newer value gets another.
 */
export function mergeSheets(fresh: FactSheet, prechat: Prechat | undefined) {
  if (!prechat) return { sheet: fresh, recite: (cited: CitedText) => cited };

  const citations = prechat.messages.flatMap((message) => message.citations);
  const citedIds = new Set(citations.map((citation) => citation.kind === 'fact' && citation.factId));
  const kept = prechat.sheet.facts.filter(({ id }) => citedIds.has(id));
  const idOf = (fact: Fact) =>
    kept.find((old) => isVersionOf(old, fact) && old.value === fact.value)?.id ??
    (citedIds.has(fact.id) ? `${fact.id}~${prechat.messages.length}` : fact.id);
  const current = fresh.facts.map((fact) => ({ ...fact, id: idOf(fact) }));
  const facts = current.concat(kept.filter((old) => !current.some(({ id }) => id === old.id)));

  const lastCitedHeadline = citations.reduce(
    (last, citation) => (citation.kind === 'headline' ? Math.max(last, citation.headlineIndex) : last),
    -1,
  );
  const keptHeadlines = prechat.sheet.headlines.slice(0, lastCitedHeadline + 1);
  const headlines = keptHeadlines.concat(
    fresh.headlines.filter(({ title }) => !keptHeadlines.some((old) => old.title === title)),
  );

  function repoint(citation: Citation): Citation {
    if (citation.kind === 'fact') {
      const fact = fresh.facts.find(({ id }) => id === citation.factId);
      return fact ? { ...citation, factId: idOf(fact) } : citation;
    }
    if (citation.kind !== 'headline') return citation;
    const title = fresh.headlines[citation.headlineIndex]?.title;
    return { ...citation, headlineIndex: headlines.findIndex((headline) => headline.title === title) };
  }

  return {
    sheet: { ...fresh, facts, headlines },
    /** Turns citations of the fresh sheet into citations of the merged one. */
    recite: ({ text, citations }: CitedText) => ({ text, citations: citations.map(repoint) }),
  };
}
