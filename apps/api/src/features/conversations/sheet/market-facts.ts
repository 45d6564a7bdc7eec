import { quoteDay } from '@wontak/rules/quote-day';
import { addMonths, daysBetween } from '@wontak/rules/seoul';
import { benchmarks, isHalted, type Evidence } from './evidence';
import { beta } from './indicators';
import { atClose, atInstant, factsFrom, type Section } from './section';
import { changeFrom, closeOn, closesOf, onSharedDates, since, total, tradedOnly } from './series';

const FLOW_SESSIONS = 20;
const LONGEST_INDEX_LAG_DAYS = 14;

/** Close to close on shared dates, so that a live price is never set against yesterday's index. */
export function indexFacts({ stock, candles, index }: Evidence): Section {
  if (!index) return { gaps: ['index'] };
  const traded = tradedOnly(candles);
  const lastTraded = traded.at(-1);
  if (!lastTraded || isHalted(stock)) return {};
  const [own, market] = onSharedDates(traded, index.closes);
  const last = own.at(-1);
  const lastLevel = market.at(-1);
  if (!last || !lastLevel || daysBetween(last.date, lastTraded.date) > LONGEST_INDEX_LAG_DAYS)
    return { gaps: ['index'] };

  const excessSince = (day: string) => {
    const ownReturn = changeFrom(closeOn(own, day), last.close);
    const marketReturn = changeFrom(closeOn(market, day), lastLevel.close);
    return ownReturn === null || marketReturn === null ? null : ownReturn - marketReturn;
  };
  const fact = factsFrom('dailyPrices', atClose(last.date));
  const against = { subject: benchmarks[stock.exchange].name };
  const yearAgo = addMonths(last.date, -12);
  return {
    facts: [
      fact('excessReturn3m', excessSince(addMonths(last.date, -3)), 'percentPoint', against),
      fact('excessReturn1y', excessSince(yearAgo), 'percentPoint', against),
      fact('beta', beta(closesOf(since(own, yearAgo)), closesOf(since(market, yearAgo))), 'number', against),
    ],
  };
}

export function flowFacts({ stock, candles, flows }: Evidence): Section {
  const tooNew = candles !== undefined && candles.length < FLOW_SESSIONS;
  if (stock.market !== 'KRX' || isHalted(stock) || tooNew) return {};
  const lastSession = candles?.at(-1)?.date;
  const recent = (flows ?? [])
    .filter(({ date }) => !lastSession || date <= lastSession)
    .slice(-FLOW_SESSIONS);
  const last = recent[FLOW_SESSIONS - 1];
  if (!last) return { gaps: ['flows'] };
  const fact = factsFrom('flows', atClose(last.date));
  return {
    facts: (['foreign', 'institutional'] as const).map((investor) =>
      fact(`${investor}Flow`, total(recent.map((day) => day[investor])), 'KRW'),
    ),
  };
}

export function currencyFacts({ stock, quote, usdKrw }: Evidence): Section {
  if (stock.currency !== 'USD') return {};
  if (!usdKrw) return { gaps: ['exchangeRate'] };
  const fact = factsFrom('exchangeRate', atInstant(usdKrw.asOf));
  const before = closeOn(usdKrw.closes, addMonths(quoteDay(quote), -3));
  return {
    facts: [
      fact('usdKrw', usdKrw.level, 'KRW'),
      fact('usdKrwChange3m', changeFrom(before, usdKrw.level), 'percent'),
    ],
  };
}
