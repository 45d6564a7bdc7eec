import { Analyst } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';
import type { Dossier } from './dossier';
import { unusualExchanges } from './exchanges/unusual';
import { accountPoints } from './points/account';
import { earningsPoints } from './points/earnings';
import { flowPoints, momentumPoints } from './points/momentum';
import type { Point } from './points/point';
import { riskPoints } from './points/risk';
import { trendPoints } from './points/trend';
import { unusualEarningsPoints, unusualRiskPoints, unusualTrendPoints } from './points/unusual';
import { dividendPoints, valuationPoints } from './points/valuation';
import { canWrite, write } from './wording';

/** A point that applies to this stock, with its sentence written out. */
export type Claim = Omit<Point, 'lean'> & { lean: number; sentence: string };

const repertoires: Record<Analyst, (dossier: Dossier) => Point[][]> = {
  risk: () => [unusualRiskPoints, riskPoints, accountPoints],
  technical: ({ flags }) =>
    flags.includes('halted')
      ? [unusualTrendPoints]
      : [unusualTrendPoints, trendPoints, flowPoints, momentumPoints],
  fundamental: () => [unusualEarningsPoints, earningsPoints, valuationPoints, dividendPoints],
};

const { unmeasured, noChart, noBooks, basket } = unusualExchanges;
const blindSpots = new Set<Point['exchange']>([unmeasured, noChart, noBooks, basket]);

export const signs: Record<Judgment, number> = { positive: 1, neutral: 0, negative: -1 };

export const totalLean = (claims: Claim[]) => claims.reduce((sum, { lean }) => sum + lean, 0);

export function sideOf(lean: number, margin: number): Judgment {
  if (Math.abs(lean) < margin) return 'neutral';
  return lean > 0 ? 'positive' : 'negative';
}

function viewOf(analyst: Analyst, dossier: Dossier) {
  const claims = repertoires[analyst](dossier)
    .flat()
    .filter((point) => point.when(dossier.values, dossier) && canWrite(point.says, dossier))
    .map(({ lean, ...point }) => ({
      ...point,
      lean: typeof lean === 'number' ? lean : lean(dossier.values),
      sentence: write(point.says, dossier),
    }))
    .sort((a, b) => Math.abs(b.lean) - Math.abs(a.lean));
  // What the reader holds is no evidence about the stock.
  const evidence = claims.filter(({ topic }) => topic !== 'account');
  const lean = totalLean(evidence);
  const stance = sideOf(lean, 1.4);
  const lacksEvidence = stance === 'neutral' && claims.some(({ exchange }) => blindSpots.has(exchange));
  return { claims, lean, stance, lacksEvidence };
}

/** Where each analyst comes down, with their claims strongest first, and what the moderator makes of it. */
export function weighEvidence(dossier: Dossier) {
  const views = {
    risk: viewOf('risk', dossier),
    technical: viewOf('technical', dossier),
    fundamental: viewOf('fundamental', dossier),
  };
  const tally = Analyst.options.reduce((sum, analyst) => sum + signs[views[analyst].stance], 0);
  const lean = views.technical.lean + views.fundamental.lean + views.risk.lean / 2;
  // A majority of one carries the day only with the weight of the evidence behind it.
  const byEvidence = sideOf(tally, tally * lean >= 3 ? 1 : 2);
  const isInTrouble = dossier.flags.some((flag) => flag !== 'warning');
  const judgment: Judgment = isInTrouble ? 'negative' : byEvidence;

  if (dossier.position === 'concentrated' && views.risk.stance === 'positive') views.risk.stance = 'neutral';
  return { dossier, views, judgment };
}

export type Table = ReturnType<typeof weighEvidence>;
export type View = Table['views'][Analyst];

/** The claims that the moderator can cite, in the moderator's words. */
export const inBrief = (claims: Claim[], dossier: Dossier) =>
  claims.flatMap((claim) => (claim.brief ? { ...claim, sentence: write(claim.brief, dossier) } : []));
