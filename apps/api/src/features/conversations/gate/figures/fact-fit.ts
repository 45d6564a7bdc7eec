import type { Fact } from '@wontak/contracts/facts';
import { closingMonth } from '@wontak/rules/earnings';
import { metrics } from '@wontak/rules/facts';
import { metricNames, ownerOfFact } from '../words/metric-names';
import type { ReportPeriod } from '../words/times';
import { isAbout, isLine, isOrigin, isRecalled, isSupposed, type Claim } from './claims';
import { isVague } from './naming';
import { unitFits, valueFit } from './value-fit';

function nameFits(claim: Claim, fact: Fact) {
  const { topics, window, owner } = metricNames[fact.metric];
  // "20일선은 72,850원, 60일은 70,100원" keeps the name and changes its length.
  const windowSaid = claim.tie === 'carried' && topics.includes('average') ? claim.stretch : undefined;
  const isNamed = claim.names.some(
    (name) =>
      name.topics?.some((topic) => topics.includes(topic)) &&
      (!window || (windowSaid ?? name.window ?? window) === window),
  );
  // "현금은 12%" and "외국인이 3,250억 원" say whose, and that is name enough.
  const ownerSuffices = claim.tie === 'carried' || claim.names.every((name) => isVague(name) || name.owner);
  return (
    isNamed ||
    (owner !== undefined && ownerSuffices && !(owner === 'peers' && isAbout(claim, ['per', 'pbr'])))
  );
}

function ownerFits(claim: Claim, fact: Fact) {
  const owner = ownerOfFact(fact);
  // "코스피는 7.2% 올랐어요" gives the index a return, which is not the stock's lead over it.
  if (owner === 'index' && claim.isYardstick === false && claim.figure.unit === 'percent') return false;
  if (owner) return claim.owner === owner;
  return !claim.certain || claim.owner === metricNames[fact.metric].implies;
}

function stretchFits({ stretch }: Claim, fact: Fact) {
  const { over, topics } = metricNames[fact.metric];
  // Any level can be "today's", but today's return is one fact only.
  const isTodays = over === 'none' && stretch === 'day' && !topics.includes('return');
  return !over || !stretch || stretch === over || isTodays;
}

function periodFits(claim: Claim, fact: Fact) {
  const { period, id, metric } = fact;
  if (!metricNames[metric].reported || period.kind === 'instant') return true;
  // "If next quarter's margin falls below 9.4%" borrows a past value as a line.
  if (isLine(claim) && (isSupposed(claim) || claim.periods.includes('future'))) return true;

  const isGrowth = metrics[metric].signed;
  if (isGrowth && claim.bases.includes('quarterBefore')) return false;
  const isOlder = id.endsWith('.previous') || id.endsWith('.yearAgo');
  // An older value must not pass for the newest.
  const isDated = claim.periods.some((said) => said !== 'quarter') || claim.bases.length > 0;
  if (isOlder && !isDated && !isOrigin(claim)) return false;

  const [year = 0, month = 0] = closingMonth(period.end).split('-').map(Number);
  return claim.periods.every((said: ReportPeriod) => {
    if (said === 'future') return false;
    if (said === 'quarterBefore') return id.endsWith('.previous');
    if (said === 'lastQuarter') return period.kind === 'quarter' && !id.endsWith('.yearAgo');
    // In January even the newest quarter is last year's.
    if (said === 'yearBefore')
      return isGrowth || id !== metric || claim.periods.some((other) => typeof other === 'object');
    if (typeof said === 'string') return said === period.kind;
    if ('year' in said) return said.year === year;
    return period.kind === 'quarter' && (month % 3 !== 0 || said.quarter === month / 3);
  });
}

function signFits({ figure, direction, isChange }: Claim, { metric, value }: Fact) {
  const { signed } = metrics[metric];
  if (isChange && !signed) return false;
  if (value === 0) return true;
  const sign = Math.sign(value);
  if (figure.sign) return figure.sign === sign && !(isChange && direction?.sign !== sign);
  // A loss told without any word for it reads as a gain, but a price is never over its high.
  if (value < 0) return direction ? direction.sign < 0 : metric === 'high52wGap' || metric === 'maxDrawdown';
  return (
    !direction ||
    direction.sign > 0 ||
    !(
      signed ||
      (metricNames[metric].reported && direction.manner === 'stands' && !figure.unit?.startsWith('percent'))
    )
  );
}

/** Whether the words around a figure speak of this fact, whatever the figure's value. */
export const describes = (claim: Claim, fact: Fact) =>
  unitFits(claim.figure, fact) && nameFits(claim, fact) && ownerFits(claim, fact) && stretchFits(claim, fact);

/** The fact that a figure states: in value, unit, name, owner, time and direction. */
export function findStatedFact(claim: Claim, facts: Fact[]) {
  let second: Fact | undefined;
  for (const fact of facts) {
    const fit = unitFits(claim.figure, fact) && valueFit(claim, fact.value);
    if (!fit || !signFits(claim, fact) || !periodFits(claim, fact)) continue;
    if (describes(claim, fact)) {
      if (fit === 'exact') return fact;
      second ??= fact;
    } else if (fit === 'exact' && !claim.certain && stretchFits(claim, fact)) {
      // "종가가 70,100원 아래로": the price is measured against a level that goes unnamed.
      const isLevel =
        metricNames[fact.metric].topics.includes('level') && claim.names.every(isVague) && isLine(claim);
      // "직전 분기 9.4%와 비교하면 이익률이…": its name comes further on.
      const isNamedLater =
        claim.names.length === 0 && describes({ ...claim, names: claim.sentence.cues }, fact);
      if (isLevel || isNamedLater || (isRecalled(claim) && !claim.isChange)) second ??= fact;
    }
  }
  return second;
}
