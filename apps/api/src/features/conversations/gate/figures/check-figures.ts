import type { Citation } from '@wontak/contracts/citations';
import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import type { Weights } from '../learned/weights';
import { metricNames } from '../words/metric-names';
import * as role from '../words/roles';
import { likeliestReading } from './likeliest-reading';
import { properNames } from './proper-names';
import { createQuoteFinder } from './quoted-figures';
import { readingsOf } from './readings';
import { claimsIn, mentions, shows, type Claim } from './sentence';
import { sameSize, unitFits } from './value-fit';

/** A "wrong if" line that code drew, or what reaching it would do to the account. */
function statesCondition(claim: Claim, { metric: watched, threshold, unit, assetImpact }: Condition) {
  const { figure, sentence } = claim;
  const is = (value: number) => sameSize(figure.size, Math.abs(value)) && (figure.sign ?? value) * value >= 0;
  if (assetImpact !== null && is(assetImpact) && mentions(sentence.cues, ['assets'])) return true;
  const metric = watched === 'close' ? 'price' : watched;
  const isNamed = metric === 'price' || mentions(sentence.cues, metricNames[metric].topics);
  return is(threshold) && unitFits(figure, { metric, unit }) && isNamed && shows(claim, role.line);
}

/** Gives the citations of a folded sentence, or nothing if it holds a figure that nobody vouches for. */
export function createFigureCheck(
  sheet: FactSheet,
  userTexts: string[],
  conditions: Condition[],
  weights: Weights,
) {
  const names = properNames(sheet);
  const readings = sheet.facts.flatMap(readingsOf);
  const findQuoted = createQuoteFinder(sheet, userTexts, names);

  return (folded: string): Citation[] | undefined => {
    const citations: Citation[] = [];
    for (const claim of claimsIn(folded, names)) {
      const { start, end } = claim.figure;
      const { fact, isTruthful } = likeliestReading(claim, readings, weights);
      if (isTruthful) {
        if (fact) citations.push({ kind: 'fact', factId: fact.id, start, end });
        continue;
      }
      const source = findQuoted(claim, fact);
      if (source) citations.push({ ...source, start, end });
      else if (!conditions.some((condition) => statesCondition(claim, condition))) return undefined;
    }
    return citations;
  };
}
