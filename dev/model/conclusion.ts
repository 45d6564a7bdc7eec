import type { ConclusionReply } from '@wontak/api/features/conversations/prompts/conclusion';
import type { Dossier } from './dossier';
import { linkSentences } from './link';
import { readSection } from './read-prompt';
import { writeSummary } from './summary';
import { inBrief, signs, type Claim, type Table } from './views';
import { write } from './wording';

/** For a side: each analyst's best fact on it. For Neutral: what is unknown, and the best on both sides. */
function leadingReasons(byAnalyst: Claim[][], sign: number) {
  if (sign) return byAnalyst.flatMap((claims) => claims.find(({ lean }) => lean * sign >= 0.5) ?? []);
  const ranked = byAnalyst.flat().sort((a, b) => b.lean - a.lean);
  const extremes = [...ranked.slice(0, 1), ...ranked.slice(-1)];
  const unheard = byAnalyst.filter((claims) => !claims.some((claim) => extremes.includes(claim)));
  return [
    ...extremes,
    ...unheard.flatMap((claims) => claims.find(({ urgent }) => urgent) ?? claims[0] ?? []),
  ];
}

function chooseReasons({ dossier, views, judgment }: Table) {
  const sign = signs[judgment];
  const strongestFirst = (a: Claim, b: Claim) => (b.lean - a.lean) * (sign || 1);
  const briefs = [views.fundamental, views.technical, views.risk].map(({ claims }) =>
    inBrief(claims, dossier),
  );
  const byAnalyst = briefs.map((claims) => claims.filter(({ topic }) => topic !== 'account'));
  const concentration = briefs
    .flat()
    .filter(({ topic, urgent }) => topic === 'account' && urgent && dossier.position === 'concentrated');
  const reasons = [...new Set([...leadingReasons(byAnalyst, sign), ...byAnalyst.flat().sort(strongestFirst)])]
    .slice(0, 3 - concentration.length)
    .sort(strongestFirst);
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
