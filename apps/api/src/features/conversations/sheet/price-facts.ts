import { quoteDay } from '@wontak/rules/quote-day';
import { addDays, addMonths } from '@wontak/rules/seoul';
import type { Candle } from '../../../integrations/kis/market-source';
import { oncePer } from '../../../lib/memoize';
import { isHalted, type Evidence } from './evidence';
import { macd, maxDrawdown, movingAverage, rsi, volatility, volumeRatio } from './indicators';
import { atClose, atInstant, factsFrom, type Section } from './section';
import { changeFrom, closeOn, closesOf, since, tradedOnly } from './series';

export function quoteFacts({ stock, quote }: Evidence): Section {
  const fact = factsFrom('quote', atInstant(quote.asOf));
  const frozen = isHalted(stock) && !quote.changePercent;
  return {
    facts: [
      fact('price', quote.price, stock.currency),
      fact('dayChange', frozen ? null : quote.changePercent, 'percent'),
    ],
  };
}

export function returnFacts({ quote, candles }: Evidence): Section {
  if (!candles) return { gaps: ['priceHistory'] };
  const fact = factsFrom('dailyPrices', atInstant(quote.asOf));
  const today = quoteDay(quote);
  const yearAgo = addMonths(today, -12);
  const traded = tradedOnly(candles);
  const lastTraded = traded.at(-1)?.date ?? '';
  // A span that lies wholly inside a halt has no return, rather than one of zero.
  const returnSince = (day: string) =>
    day < lastTraded ? changeFrom(closeOn(candles, day), quote.price) : null;
  return {
    facts: [
      fact('return1w', returnSince(addDays(today, -7)), 'percent'),
      ...([1, 3, 6] as const).map((months) =>
        fact(`return${months}m`, returnSince(addMonths(today, -months)), 'percent'),
      ),
      fact('return1y', returnSince(yearAgo), 'percent'),
    ],
    gaps: [(traded.length < 120 || !closeOn(candles, yearAgo)) && 'shortHistory'],
  };
}

// These two are most of a sheet's cost, and the cache hands the same bars to every debate on a stock.
const momentumOf = oncePer((candles: Candle[]) => {
  const closes = closesOf(tradedOnly(candles));
  return { rsi: rsi(closes), lines: macd(closes) };
});

/** From completed sessions alone, and dated by the last one in which the stock traded. */
export function indicatorFacts({ stock, quote, candles }: Evidence): Section {
  const traded = tradedOnly(candles);
  const last = traded.at(-1);
  if (!last) return {};
  const fact = factsFrom('dailyPrices', atClose(last.date));
  const liveFact = factsFrom('dailyPrices', atInstant(quote.asOf));
  const closes = closesOf(traded);

  const averages = ([20, 60, 120] as const).flatMap((sessions) => {
    const average = movingAverage(closes, sessions);
    return [
      fact(`sma${sessions}`, average, stock.currency),
      liveFact(`sma${sessions}Gap`, changeFrom(average, quote.price), 'percent'),
    ];
  });
  const swings = [
    fact('volatility', volatility(closes), 'percent'),
    fact('maxDrawdown', maxDrawdown(closesOf(since(traded, addMonths(quoteDay(quote), -12)))), 'percent'),
  ];
  // A stock that is not trading has no momentum to read.
  if (isHalted(stock) || last !== candles?.at(-1)) return { facts: [...averages, ...swings] };

  const momentum = momentumOf(candles);
  return {
    facts: [
      ...averages,
      fact('rsi14', momentum.rsi, 'number'),
      fact('macd', momentum.lines?.macd, 'number'),
      fact('macdSignal', momentum.lines?.signal, 'number'),
      fact('volumeRatio', volumeRatio(candles.map(({ volume }) => volume)), 'multiple'),
      ...swings,
    ],
  };
}

/** From the adjusted bars where there are any, since the feed's own range may predate a split. */
export function rangeFacts({ stock, quote, candles, keyFigures }: Evidence): Section {
  const year = since(tradedOnly(candles), addMonths(quoteDay(quote), -12));
  const fromBars = year.length > 0;
  const pastHigh = fromBars
    ? Math.max(...year.map(({ high, close }) => Math.max(high, close)))
    : keyFigures?.high52w;
  const pastLow = fromBars
    ? Math.min(...year.map(({ low, close }) => Math.min(low || close, close)))
    : keyFigures?.low52w;
  if (!pastHigh || !pastLow) return {};
  const high = Math.max(pastHigh, quote.price);
  const low = Math.min(pastLow, quote.price);
  const fact = factsFrom(fromBars ? 'dailyPrices' : 'quote', atInstant(quote.asOf));
  return {
    facts: [
      fact('high52w', high, stock.currency),
      fact('high52wGap', changeFrom(high, quote.price), 'percent'),
      fact('low52w', low, stock.currency),
      fact('low52wGap', changeFrom(low, quote.price), 'percent'),
    ],
  };
}
