import type { Fact } from '@wontak/contracts/facts';
import { metrics } from '@wontak/rules/facts';
import { metricNames, ownerOfFact } from '../words/metric-names';
import * as role from '../words/roles';
import { isAbout, isLine, isOrigin, isRecalled, type Claim } from './claims';
import { isLandmark } from './cues';
import { isVague } from './naming';
import { periodFits, stretchFits } from './period-fit';
import { isRate } from './surroundings';
import { sameSize, unitFits, valueFit } from './value-fit';

function nameFits(claim: Claim, fact: Fact) {
  const { topics, window, owner } = metricNames[fact.metric];
  // "20일선은 72,850원, 60일은 70,100원" keeps the name and changes its length.
  const windowSaid = claim.tie === 'carried' && topics.includes('average') ? claim.stretch : undefined;
  const isNamed = claim.names.some(
    (name) =>
      name.topics?.some((topic) => topics.includes(topic)) &&
      (!window || (windowSaid ?? name.window ?? window) === window),
  );
  // A position's gain, with no period given, is the user's own and not the stock's.
  const isOfPosition =
    claim.sentence.precedes(claim.figure, /^이?[시세]/) ||
    claim.names.some(({ topics: said }) => said?.includes('weight') && said.includes('profit'));
  if (isOfPosition && !claim.stretch && fact.unit === 'percent' && topics.includes('stock')) return false;
  // "30% of revenue" and "20% of your portfolio" are shares, never gains.
  const isGain = fact.metric === 'revenueGrowth' || fact.metric === 'profitPercent';
  if (isGain && claim.sentence.precedes(claim.figure, /^ of /)) return false;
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

/** After a name has come up, only a figure that is itself the new subject may be of something else. */
const topicMarker = /^(?:[은는]|이?라는| (?:is|was|figure|number)\b)/;

const profits = ['operatingProfit', 'netIncome', 'eps'] as const;

function signFits(claim: Claim, { metric, value }: Fact) {
  const { figure, direction, isChange } = claim;
  const { signed } = metrics[metric];
  // A margin of 14% is not a rise of 14%, though people do say 거래량이 1.6배 늘었다 and "lost $148M".
  const mayBeChange =
    signed || metric === 'volumeRatio' || (value < 0 && claim.sentence.follows(figure, /lost $/));
  if (isChange && !mayBeChange) return false;
  if (value === 0) return true;
  const sign = Math.sign(value);
  if (figure.sign) return figure.sign === sign && !(isChange && direction?.sign !== sign);
  // A loss told without any word for it reads as a gain, but a price is never over its high.
  if (!direction && metric === 'high52wGap')
    return !claim.sentence.precedes(figure, /^ ?(?:넘[어었]|돌파|뚫)/);
  if (!direction) return value > 0 || metric === 'maxDrawdown' || !claim.sentence.shows(figure, role.value);
  // A positive level may be called low or falling, but a profit may not be called a loss.
  const takesSign =
    signed || value < 0 || (direction.manner === 'stands' && isAbout(claim, profits) && !isLine(claim));
  return !takesSign || direction.sign === sign;
}

/** Whether the words around a figure speak of this fact, whatever the figure's value. */
export const describes = (claim: Claim, fact: Fact) =>
  unitFits(claim.figure, fact) && nameFits(claim, fact) && ownerFits(claim, fact) && stretchFits(claim, fact);

/** Further on in a sentence, an exact amount needs no name, unless it continues one: "from 9.4x to 8.6x". */
function speaksForItself(claim: Claim, fact: Fact) {
  const { figure, sentence, tie, isChange } = claim;
  const isPrecise = figure.step < 1 || !sameSize(Number(figure.size.toPrecision(2)), figure.size);
  const continuesName = isChange || isOrigin(claim) || sentence.shows(figure, role.destination);
  return (
    tie === 'carried' &&
    claim.names.length > 0 &&
    !sentence.follows(figure, /\b(?:is|are|was|were|of) $/) &&
    isPrecise &&
    !isRate(figure) &&
    !continuesName &&
    ownerFits(claim, fact)
  );
}

/** The fact that a figure states: in value, unit, name, owner, time and direction. */
export function findStatedFact(claim: Claim, facts: Fact[]) {
  if (claim.sentence.shows(claim.figure, role.forecast) && !isLine(claim)) return undefined;
  let second: Fact | undefined;
  for (const fact of facts) {
    const fit = unitFits(claim.figure, fact) && valueFit(claim, fact.value);
    if (!fit || !signFits(claim, fact) || !periodFits(claim, fact, facts)) continue;
    if (describes(claim, fact)) {
      if (fit === 'exact') return fact;
      // "8만 원 저항선" is a line of the speaker's own, not a rounding of the high.
      if (!metricNames[fact.metric].topics.includes('level') || claim.names.some(isLandmark)) second ??= fact;
    } else if (fit === 'exact' && !claim.certain && stretchFits(claim, fact)) {
      // "종가가 70,100원 아래로": the price is measured against a level that goes unnamed.
      const isLevel =
        metricNames[fact.metric].topics.includes('level') && claim.names.every(isVague) && isLine(claim);
      // "직전 분기 9.4%와 비교하면 이익률이…": its name comes further on.
      const isNamedLater =
        claim.names.length === 0 && describes({ ...claim, names: claim.sentence.cues }, fact);
      if (
        isLevel ||
        isNamedLater ||
        speaksForItself(claim, fact) ||
        (isRecalled(claim) &&
          !claim.isChange &&
          (claim.names.length === 0 || claim.sentence.precedes(claim.figure, topicMarker)))
      )
        second ??= fact;
    }
  }
  return second;
}
