import type { Citation } from '@wontak/contracts/citations';
import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { matcher } from '../text/phrases';
import { metricNames } from '../words/metric-names';
import { isAbout, isLine, isSupposed, type Claim } from './claims';
import { findStatedFact } from './fact-fit';
import { properNames } from './proper-names';
import { createQuoteFinder } from './quoted-figures';
import { claimsIn } from './read-sentence';
import { sameSize, unitFits } from './value-fit';

const conventions = Object.values(metricNames).filter((name) => name.conventions);
const conventionWords = matcher([
  '기준|과열|과매수|과매도|침체|중립|흔히|보통|통상|overbought|oversold|neutral|threshold|midpoint|line|mark|usually|typically',
]);

/** RSI's 70 or a PBR of 1, as a yardstick. "RSI는 70이에요" is a claim like any other. */
function isConvention(claim: Claim) {
  const { figure, sentence, tie } = claim;
  return conventions.some(({ topics, conventions: levels }) => {
    if (!levels?.includes(figure.size) || figure.unit === 'KRW' || figure.unit === 'USD') return false;
    const isOwn = isAbout(claim, topics);
    if (isOwn && tie === 'tight') return isLine(claim) || isSupposed(claim);
    if (!isOwn && (tie === 'tight' || figure.unit === 'percent')) return false;
    const isMentioned = sentence.cues.some((cue) => cue.topics?.some((topic) => topics.includes(topic)));
    return (isMentioned && isLine(claim)) || conventionWords.test(sentence.text);
  });
}

/** A "wrong if" line that code drew, or what reaching it would do to the account. */
function statesCondition(claim: Claim, { metric: watched, threshold, unit, assetImpact }: Condition) {
  const { figure, names } = claim;
  const is = (value: number) => sameSize(figure.size, Math.abs(value)) && (figure.sign ?? value) * value >= 0;
  if (assetImpact !== null && is(assetImpact) && isAbout(claim, ['assets'])) return true;
  const metric = watched === 'close' ? 'price' : watched;
  const isNamed = names.length === 0 || isAbout(claim, [...metricNames[metric].topics, 'level']);
  return is(threshold) && unitFits(figure, { metric, unit }) && isNamed && isLine(claim);
}

/** Gives the citations of a folded sentence, or nothing if it holds a figure that nobody vouches for. */
export function createFigureCheck(sheet: FactSheet, userTexts: string[], conditions: Condition[]) {
  const names = properNames(sheet);
  const findQuoted = createQuoteFinder(sheet, userTexts, names);

  return (folded: string): Citation[] | undefined => {
    const citations: Citation[] = [];
    for (const claim of claimsIn(folded, names)) {
      const { start, end } = claim.figure;
      if (isConvention(claim)) continue;
      const fact = findStatedFact(claim, sheet.facts);
      const source = fact ? ({ kind: 'fact', factId: fact.id } as const) : findQuoted(claim);
      if (source) citations.push({ ...source, start, end });
      else if (!conditions.some((condition) => statesCondition(claim, condition))) return undefined;
    }
    return citations;
  };
}
