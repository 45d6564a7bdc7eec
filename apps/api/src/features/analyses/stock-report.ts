import type { StockSheet } from '@wontak/contracts/facts';
import type { NamedStock, ReportSection } from '@wontak/contracts/reports';
import { operatingMargin, yearlyGrowth } from '@wontak/rules/earnings';
import { findFact } from '@wontak/rules/facts';
import { quoteDay } from '@wontak/rules/quote-day';
import { factOfStock } from '@wontak/rules/reports';
import type { Statements } from '../../integrations/kis/market-source';
import { nextResultsDue } from '../conversations/sheet/earnings-facts';
import type { Evidence } from '../conversations/sheet/evidence';
import { atInstant, factsFrom } from '../conversations/sheet/section';
import { graded, named, ofStock, type ReportSheet } from './report-sheet';

export type Peer = NamedStock & NonNullable<Evidence['peers']>[number] & { statements?: Statements | null };

const FEWEST_PEERS = 2;

const ifPositive = (value: number | null) => (value && value > 0 ? value : null);

function factsOfPeer({ stock, quote }: StockSheet, peer: Peer) {
  const whose = ofStock(peer);
  const quoted = factsFrom('quote', atInstant(quote.asOf));
  const prices = [
    quoted('marketCap', ifPositive(peer.marketCap), stock.currency, whose),
    quoted('per', ifPositive(peer.per), 'multiple', whose),
    quoted('pbr', ifPositive(peer.pbr), 'multiple', whose),
  ];
  const { quarters = [], years = [] } = peer.statements ?? {};
  const newest = quarters.at(-1);
  if (!newest || (nextResultsDue({ quarters, years }) ?? '') < quoteDay(quote)) return prices;
  const reported = factsFrom(stock.market === 'US' ? 'filings' : 'statements', {
    kind: 'quarter',
    end: newest.end,
  });
  return [
    ...prices,
    reported('operatingMargin', operatingMargin(newest), 'percent', whose),
    reported('revenueGrowth', yearlyGrowth(quarters, newest, 'revenue'), 'percent', whose),
  ];
}

function sectionsOf(sheet: StockSheet, peers: NamedStock[]) {
  // A missing figure is NaN, which reaches no floor.
  const figure = (id: string) => findFact(sheet, id)?.value ?? NaN;
  const has = (...ids: string[]) => ids.some((id) => findFact(sheet, id));

  function earnings() {
    if (figure('operatingProfit') < 0) return 'lossMaking';
    if (figure('operatingProfit') > 0 && figure('operatingProfit.yearAgo') < 0) return 'backInProfit';
    return graded(
      figure('operatingProfitGrowth'),
      [5, 'profitUp'],
      [-5, 'profitFlat'],
      [-Infinity, 'profitDown'],
    );
  }

  const againstPeers = figure('per') / figure('peerPer');
  const placeInRange = (figure('price') - figure('low52w')) / (figure('high52w') - figure('low52w'));
  const margins = peers.flatMap((peer) => factOfStock(sheet, 'operatingMargin', peer)?.value ?? []);
  const shareOutdone =
    has('operatingMargin') && margins.length >= FEWEST_PEERS
      ? margins.filter((margin) => figure('operatingMargin') > margin).length / margins.length
      : undefined;

  const sections: (ReportSection | false)[] = [
    has('revenue', 'revenue.year', 'operatingProfit', 'operatingProfit.year') && {
      name: 'earnings',
      finding: earnings(),
    },
    has('per', 'pbr')
      ? {
          name: 'valuation',
          finding: graded(againstPeers, [1.2, 'abovePeers'], [0.85, 'nearPeers'], [0, 'belowPeers']),
        }
      : has('high52w') && {
          name: 'performance',
          finding: graded(placeInRange, [0.7, 'nearHigh'], [0.3, 'midRange'], [0, 'nearLow']),
        },
    peers.length >= FEWEST_PEERS && {
      name: 'peers',
      finding: graded(shareOutdone, [0.7, 'marginLeads'], [0.3, 'marginMiddling'], [0, 'marginTrails']),
    },
    {
      name: 'risks',
      finding: sheet.stock.flags.length
        ? 'flagged'
        : graded(figure('volatility'), [40, 'wideSwings'], [22, 'usualSwings'], [0, 'smallSwings']),
    },
  ];
  return sections.filter((section) => section !== false);
}

/** The debate's sheet, with each peer's own figures and the sections that the data can fill. */
export function stockReport(debateSheet: StockSheet, peers: Peer[]): ReportSheet {
  const ofPeers = peers.flatMap((peer) => factsOfPeer(debateSheet, peer)).filter((fact) => fact !== null);
  const sheet = { ...debateSheet, facts: [...debateSheet.facts, ...ofPeers] };
  return {
    ...sheet,
    outline: { kind: 'stock', sections: sectionsOf(sheet, peers), peers: peers.map(named) },
  };
}
