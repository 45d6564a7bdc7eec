import type { Currency, Market } from '@wontak/contracts/common';
import type { Portfolio } from '@wontak/contracts/portfolio';
import type { PortfolioSnapshot, Position } from '@wontak/contracts/portfolio-snapshot';
import Big from 'big.js';
import { costOf, roundMoney, sumDecimals, type Lot } from './money';

export const marketCurrency: Record<Market, Currency> = { KRX: 'KRW', US: 'USD' };

export interface HeldLot extends Lot {
  symbol: string;
  market: Market;
  /** Of the cost, and so of the P/L. A US holding may have its cost in won. */
  currency: Currency;
}

export interface Account<Holding extends HeldLot> {
  holdings: readonly Holding[];
  cash: { krw: string; usd: string };
  prices: ReadonlyMap<string, { price: number }>;
  usdKrw: number | null;
}

/** A figure is null while the price or the exchange rate that it needs is missing. */
export interface ValuedRow<Holding extends HeldLot> {
  holding: Holding;
  /** In the market's currency, like `value`. */
  price: number | null;
  value: number | null;
  valueKrw: number | null;
  weight: number | null;
  /** In the currency of the cost. */
  profit: number | null;
  profitKrw: number | null;
  profitPercent: number | null;
}

export interface Valuation<Holding extends HeldLot> {
  rows: ValuedRow<Holding>[];
  /** Priced rows and cash. Null if no row has a price, or if dollars are held and the rate is missing. */
  totalKrw: number | null;
  profitKrw: number | null;
  profitPercent: number | null;
  split: Record<Market | 'cash', { valueKrw: number | null; weight: number | null }>;
  /** How many rows the totals leave out for want of a price. */
  unpricedRows: number;
}

const percentOf = (part: number | null, whole: number | null) =>
  part !== null && whole ? (part / whole) * 100 : null;

const sumIfKnown = (amounts: (number | null)[]) =>
  amounts.reduce<number | null>(
    (total, amount) => (total === null || amount === null ? null : total + amount),
    0,
  );

function convert(amount: Big, from: Currency, to: Currency, usdKrw: Big | null) {
  if (from === to) return amount;
  if (!usdKrw) return null;
  return to === 'KRW' ? amount.times(usdKrw) : amount.div(usdKrw);
}

function wholeWon(amount: Big, currency: Currency, usdKrw: Big | null) {
  const won = convert(amount, currency, 'KRW', usdKrw);
  return won && roundMoney(won, 'KRW');
}

function valueRow<Holding extends HeldLot>(
  holding: Holding,
  price: number | null,
  usdKrw: Big | null,
): ValuedRow<Holding> {
  const currency = marketCurrency[holding.market];
  const value = price === null ? null : Big(holding.quantity).times(price);
  const cost = costOf(holding);
  const profit = (value && convert(value, currency, holding.currency, usdKrw))?.minus(cost) ?? null;
  return {
    holding,
    price,
    value: value && roundMoney(value, currency),
    valueKrw: value && wholeWon(value, currency, usdKrw),
    weight: null,
    profit: profit && roundMoney(profit, holding.currency),
    profitKrw: profit && wholeWon(profit, holding.currency, usdKrw),
    profitPercent: profit && percentOf(profit.toNumber(), cost.toNumber()),
  };
}

/** Rows are in whole won, so their sum is exact and agrees with what a screen lists. */
function totalOf(rows: ValuedRow<HeldLot>[], figure: 'valueKrw' | 'profitKrw') {
  const priced = rows.filter(({ price }) => price !== null);
  return rows.length > 0 && priced.length === 0 ? null : sumIfKnown(priced.map((row) => row[figure]));
}

/** A weight is a value in won over all holdings and cash in won, in percent. */
export function valuePortfolio<Holding extends HeldLot>({
  holdings,
  cash,
  prices,
  usdKrw,
}: Account<Holding>): Valuation<Holding> {
  const rate = usdKrw ? Big(usdKrw) : null;
  const rows = holdings.map((holding) => valueRow(holding, prices.get(holding.symbol)?.price || null, rate));
  const dollars = Big(cash.usd);
  const cashKrw = sumIfKnown([
    roundMoney(Big(cash.krw), 'KRW'),
    dollars.eq(0) ? 0 : wholeWon(dollars, 'USD', rate),
  ]);
  const stocksKrw = totalOf(rows, 'valueKrw');
  const profitKrw = totalOf(rows, 'profitKrw');
  const totalKrw = sumIfKnown([stocksKrw, cashKrw]);
  for (const row of rows) row.weight = percentOf(row.valueKrw, totalKrw);

  const part = (valueKrw: number | null) => ({ valueKrw, weight: percentOf(valueKrw, totalKrw) });
  const marketPart = (market: Market) =>
    part(
      totalOf(
        rows.filter(({ holding }) => holding.market === market),
        'valueKrw',
      ),
    );
  return {
    rows,
    totalKrw,
    profitKrw,
    profitPercent:
      stocksKrw === null || profitKrw === null ? null : percentOf(profitKrw, stocksKrw - profitKrw),
    split: { KRX: marketPart('KRX'), US: marketPart('US'), cash: part(cashKrw) },
    unpricedRows: rows.filter(({ price }) => price === null).length,
  };
}

type DescribedLot = HeldLot & {
  name: string;
  englishName?: string | null;
  sector?: string | null;
  note?: string | null;
};
type RowsOfStock = [ValuedRow<DescribedLot>, ...ValuedRow<DescribedLot>[]];

// Costs may be in different currencies, so each is counted in the shares that it would buy today.
function combinedProfitPercent(rows: RowsOfStock, shares: number) {
  const cost = sumIfKnown(
    rows.map(({ holding, profitPercent }) =>
      profitPercent === null ? null : Number(holding.quantity) / (1 + profitPercent / 100),
    ),
  );
  return cost === null ? null : percentOf(shares - cost, cost);
}

function toPosition(rows: RowsOfStock, totalKrw: number | null): Position {
  const { symbol, name, englishName = null, market, sector = null } = rows[0].holding;
  const quantity = sumDecimals(rows.map(({ holding }) => holding.quantity));
  const valueKrw = totalOf(rows, 'valueKrw');
  return {
    symbol,
    name,
    englishName,
    market,
    sector,
    quantity,
    valueKrw,
    weight: percentOf(valueKrw, totalKrw),
    profitPercent: rows.length === 1 ? rows[0].profitPercent : combinedProfitPercent(rows, Number(quantity)),
    notes: [...new Set(rows.flatMap(({ holding }) => holding.note || []))],
  };
}

/** What a conversation is told of an account: the rows of each stock together, largest first. */
export function toSnapshot(account: Account<DescribedLot>, now: Date): PortfolioSnapshot {
  const { rows, totalKrw, split } = valuePortfolio(account);
  const bySymbol = new Map<string, RowsOfStock>();
  for (const row of rows) {
    const others = bySymbol.get(row.holding.symbol);
    if (others) others.push(row);
    else bySymbol.set(row.holding.symbol, [row]);
  }
  return {
    asOf: now.toISOString(),
    totalKrw,
    usdKrw: account.usdKrw,
    cash: { krw: account.cash.krw, usd: account.cash.usd, weight: split.cash.weight },
    positions: [...bySymbol.values()]
      .map((rowsOfStock) => toPosition(rowsOfStock, totalKrw))
      .sort((a, b) => (b.valueKrw ?? -1) - (a.valueKrw ?? -1)),
  };
}

export const accountOf = <Holding extends HeldLot>({
  holdings,
  cash,
  quotes,
  usdKrw,
}: Omit<Portfolio, 'holdings'> & { holdings: Holding[] }): Account<Holding> => ({
  holdings,
  cash,
  prices: new Map(quotes.map((quote) => [quote.symbol, quote])),
  usdKrw: usdKrw?.rate ?? null,
});
