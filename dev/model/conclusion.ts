import type { ConclusionReply } from '@wontak/api/features/conversations/prompts/conclusion';
import type { Dossier } from './dossier';
import { linkSentences } from './link';
import { readSection } from './read-prompt';
import { writeSummary } from './summary';
import { inBrief, signs, type Table } from './views';
import { write } from './wording';

function chooseReasons({ dossier, views, judgment }: Table) {
  const byAnalyst = [views.fundamental, views.technical, views.risk].map(({ claims }) =>
    inBrief(claims, dossier).filter(({ topic }) => topic !== 'account'),
  );
  const agreeing = byAnalyst.map((claims) =>
    judgment === 'neutral'
      ? claims.toSorted((a, b) => Number(b.urgent ?? false) - Number(a.urgent ?? false))
      : claims.filter(({ lean }) => lean * signs[judgment] >= 0.5),
  );
  const bestOfEach = agreeing.flatMap((claims) => claims.slice(0, 1));
  const rest = byAnalyst.flat().sort((a, b) => (b.lean - a.lean) * signs[judgment]);
  const concentration = inBrief(views.risk.claims, dossier).filter(
    ({ topic, urgent }) => topic === 'account' && urgent && dossier.position === 'concentrated',
  );
  const reasons = [...new Set([...bestOfEach, ...rest])]
    .slice(0, 3 - concentration.length)
    .sort((a, b) => (b.lean - a.lean) * (signs[judgment] || 1));
  return linkSentences([...reasons, ...concentration], dossier);
}

/** One price level and one earnings level; for Neutral, a price level on each side. */
function chooseConditions({ dossier, judgment }: Table, prompt: string) {
  const menu = readSection(prompt, 'conditions');
  const sides = judgment === 'neutral' ? ['negative', 'positive'] : [judgment];
  const choices = sides.map((side) => {
    const lines = menu.filter((line) => line.split('(overturns ')[1]?.includes(side));
    const prices = lines.filter((line) => line.startsWith('- close'));
    const lineToWatch =
      judgment !== 'neutral' && prices.find((line) => line.includes(` ${dossier.printed.sma60} `));
    return { price: lineToWatch || prices[0], earnings: lines.find((line) => !prices.includes(line)) };
  });
  return [...choices.map(({ price }) => price), choices[0]?.earnings].flatMap(
    (line) => line?.match(/^- (\S+):/)?.[1] ?? [],
  );
}

const extraCondition = (dossier: Dossier) =>
  dossier.flags.includes('halted')
    ? write(
        ['정지 사유가 풀려 거래가 재개되면', 'The cause of the halt is cleared and trading resumes'],
        dossier,
      )
    : null;

export function writeConclusion(table: Table, prompt: string) {
  const { dossier, views, judgment } = table;
  return JSON.stringify({
    stances: {
      risk: views.risk.stance,
      technical: views.technical.stance,
      fundamental: views.fundamental.stance,
    },
    reasons: chooseReasons(table),
    judgment,
    summary: writeSummary(table),
    conditionIds: chooseConditions(table, prompt),
    extraCondition: extraCondition(dossier),
  } satisfies ConclusionReply);
}
