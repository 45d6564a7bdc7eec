import { isCompany } from '@wontak/rules/stock-kind';
import { getMedian } from 'trading-signals';
import { hasPeers, type Evidence } from './evidence';
import { atInstant, factsFrom, type Section } from './section';
import { total } from './series';

const isPositive = (value: number | null): value is number => value !== null && value > 0;

/** The feed's EPS is the last fiscal year's, so it stays positive for a while after a company turns to losses. */
function lostMoneyLately({ statements }: Evidence) {
  const incomes = (statements?.quarters ?? []).slice(-4).flatMap(({ netIncome }) => netIncome ?? []);
  return incomes.length === 4 && total(incomes) <= 0;
}

export function valuationFacts(evidence: Evidence): Section {
  const { stock, quote, keyFigures } = evidence;
  if (!keyFigures) return { gaps: [isCompany(stock) && 'valuation'] };
  const fact = factsFrom('quote', atInstant(quote.asOf));
  // Key figures are cached for longer than quotes, and must agree with the price beside them.
  const atLivePrice = (value: number | null) =>
    isPositive(value) ? (value * quote.price) / keyFigures.price : null;
  const marketCap = fact('marketCap', atLivePrice(keyFigures.marketCap), stock.currency);
  if (!isCompany(stock)) return { facts: [marketCap] };

  const { per, pbr, eps } = keyFigures;
  const reportedLoss = eps !== null && eps < 0;
  const makesLosses = reportedLoss || lostMoneyLately(evidence);
  return {
    facts: [
      fact('eps', makesLosses && !reportedLoss ? null : eps, stock.currency),
      marketCap,
      fact('per', makesLosses ? null : atLivePrice(per), 'multiple'),
      fact('pbr', atLivePrice(pbr), 'multiple'),
    ],
    gaps: [!makesLosses && !per && !pbr && 'valuation'],
  };
}

/** One peer is no norm, and neither is the midpoint of two that are far apart. */
function typicalRatio(ratios: (number | null)[]) {
  const values = ratios.filter(isPositive).sort((a, b) => a - b);
  const [lowest, next, ...more] = values;
  if (!lowest || !next || (more.length === 0 && next > 2 * lowest)) return null;
  return getMedian(values);
}

export function peerFacts({ stock, quote, peers = [] }: Evidence): Section {
  if (!hasPeers(stock)) return {};
  const median = (ratio: 'per' | 'pbr') => typicalRatio(peers.map((peer) => peer[ratio]));
  const fact = factsFrom('peers', atInstant(quote.asOf));
  const facts = [fact('peerPer', median('per'), 'multiple'), fact('peerPbr', median('pbr'), 'multiple')];
  return { facts, gaps: [!facts.some(Boolean) && 'peers'] };
}
