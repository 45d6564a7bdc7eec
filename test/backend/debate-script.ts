import { conditionMenu } from '@wontak/api/features/conversations/sheet/condition-menu';
import type { CitedText } from '@wontak/contracts/citations';
import type { Conclusion } from '@wontak/contracts/conversations';
import type { StockSheet } from '@wontak/contracts/facts';
import { conditionInWords, overturns } from '@wontak/rules/conditions';
import { findFact, formatFact } from '@wontak/rules/facts';

/** Fills each {factId} with the sheet's figure, and cites it. */
function cite(sheet: StockSheet, template: string) {
  return template.split(/[{}]/).reduce<CitedText>(
    ({ text, citations }, piece, index) => {
      if (index % 2 === 0) return { text: text + piece, citations };
      const fact = findFact(sheet, piece);
      if (!fact) return { text: `${text}unknown`, citations };
      const written = text + formatFact(fact, 'en');
      return {
        text: written,
        citations: [...citations, { kind: 'fact', factId: piece, start: text.length, end: written.length }],
      };
    },
    { text: '', citations: [] },
  );
}

const turns = [
  ['risk', 1, null, 'Volatility is {volatility}. It makes up {weight} of all assets.'],
  ['technical', 1, null, 'The price holds above its 60-day average of {sma60}.'],
  ['fundamental', 1, null, 'The operating margin has recovered to {operatingMargin}.'],
  ['risk', 2, 'fundamental', 'A PER of {per} already assumes that recovery.'],
  ['technical', 2, 'risk', 'An RSI of {rsi14} is not overheated.'],
  ['fundamental', 2, 'technical', 'The trend rests on revenue growth of {revenueGrowth}.'],
  ['risk', 3, 'technical', 'Fair, though it once fell {maxDrawdown}. Would your note survive that?'],
  ['technical', 3, 'fundamental', 'Agreed, and the trend is intact.'],
  ['fundamental', 3, 'risk', 'It is not cheap, but earnings are catching up.'],
] as const;

/** The moderator's opening, then the analysts' nine turns. */
export function scriptedMessages(sheet: StockSheet, question?: string) {
  const opening = cite(sheet, 'The price today is {price}.');
  if (question) opening.text += ` You asked, “${question}” and I will answer that at the end.`;
  return [
    { speaker: 'moderator' as const, round: 0, answers: null, ...opening },
    ...turns.map(([speaker, round, answers, template]) => ({
      speaker,
      round,
      answers,
      ...cite(sheet, template),
    })),
  ];
}

export const scriptedAnswer = (sheet: StockSheet) => ({
  speaker: 'moderator' as const,
  round: 0,
  ...cite(sheet, 'The factor to consider is a PBR of {pbr}.'),
});

export function scriptedConclusion(sheet: StockSheet): Conclusion {
  const reasons = [
    'The margin is back at {operatingMargin}.',
    'The debt ratio is only {debtRatio}.',
    'At {weight}, a fall would be felt.',
  ].map((template) => cite(sheet, template));
  const menu = conditionMenu(sheet).filter((condition) => overturns(condition, 'positive'));
  const conditions = ['close', 'operatingMargin'].flatMap(
    (kind) => menu.find(({ metric }) => metric === kind) ?? [],
  );
  return {
    judgment: 'positive',
    summary: 'Recovering earnings support the trend.',
    reasons: reasons.map(({ text }) => text),
    citations: { summary: [], reasons: reasons.map(({ citations }) => citations) },
    stances: { risk: 'neutral', technical: 'positive', fundamental: 'positive' },
    wrongIf: [
      ...conditions.map((condition) => conditionInWords(condition, 'en')),
      'Demand for memory turns down',
    ],
    conditions: conditions.map((condition) => ({ ...condition, state: 'watching', settledAt: null })),
  };
}
