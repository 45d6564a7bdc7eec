import { chanceFor } from './chance';
import { createPricePath, SESSIONS_OF_HISTORY, type Movement } from './price-path';
import type { Sessions } from './sessions';

export interface TickerTraits extends Movement {
  price: number;
  usualVolume: number;
  round(price: number): number;
  /** The price holds still from this session on, until it is set. */
  stillFrom?: number;
  halted?: boolean;
  firstSession?: number;
}

export interface Bar {
  session: number;
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  previousClose: number;
  volume: number;
}

/** The prices of one stock, index or exchange rate. Inside, they are kept as they were before any split. */
export function createTicker(traits: TickerTraits, sessions: Sessions) {
  const { price, round, volatility, stillFrom = Infinity, firstSession = 1 - SESSIONS_OF_HISTORY } = traits;
  const path = createPricePath(traits);
  const chance = chanceFor(`bar ${traits.topic}`);
  const setPrices: { from: number; price: number }[] = [];
  const splits: { from: number; ratio: number }[] = [];

  const splitRatio = (session = Infinity) =>
    splits.reduce((product, { from, ratio }) => (from <= session ? product * ratio : product), 1);

  const closeOf = (session: number) =>
    setPrices.findLast(({ from }) => from <= session)?.price ??
    round((price * path(Math.min(session, stillFrom))) / path(Math.min(0, stillFrom)));

  function barOf(session: number, { raw = false, progress = 1 } = {}): Bar {
    const [close, previousClose] = [closeOf(session), closeOf(session - 1)];
    const isIdle = traits.halted && session > stillFrom;
    const draw = (slot: number) => (isIdle ? 0 : chance.between(session * 4 + slot, 0.05, 0.6));
    const open = round(previousClose + (close - previousClose) * draw(0));
    const [top, bottom] = [Math.max(open, close), Math.min(open, close)];
    const excitement = Math.min(4, Math.abs(close / previousClose - 1) / volatility);
    const activity = isIdle ? 0 : 0.4 + draw(3) + 0.35 * excitement;
    const ratio = splitRatio(raw ? session : Infinity);
    return {
      session,
      date: sessions.dateOf(session),
      open: open / ratio,
      high: Math.max(top, round(top * (1 + volatility * draw(1)))) / ratio,
      low: Math.min(bottom, round(bottom * (1 - volatility * draw(2)))) / ratio,
      close: close / ratio,
      previousClose: previousClose / ratio,
      volume: Math.round(traits.usualVolume * activity * progress * ratio),
    };
  }

  return {
    splitRatio,

    /** As at KIS, a dividend stays per share of its own day. */
    splitRatioOn: (date: string) =>
      splitRatio(splits.findLast(({ from }) => sessions.dateOf(from) <= date)?.from ?? -Infinity),

    /** The latest session. A price that was set after the close shows here, as an after-hours price would. */
    quote(): Bar {
      const { session, progress } = sessions.current();
      const bar = barOf(session, { progress });
      const set = setPrices.at(-1);
      return set ? { ...bar, close: set.price / splitRatio() } : bar;
    },

    /** Newest first. */
    bars({ from = '', to = '9999', limit = Infinity, raw = false }) {
      const current = sessions.current();
      const bars: Bar[] = [];
      for (let session = current.session; session >= firstSession && bars.length < limit; session -= 1) {
        const date = sessions.dateOf(session);
        if (date < from) break;
        const progress = session === current.session ? current.progress : 1;
        if (date <= to) bars.push(barOf(session, { raw, progress }));
      }
      return bars;
    },

    setPrice(newPrice: number) {
      setPrices.push({ from: sessions.current().firstUnfinished, price: newPrice * splitRatio() });
    },

    split(ratio: number) {
      splits.push({ from: sessions.current().firstUnfinished, ratio });
    },
  };
}

export type Ticker = ReturnType<typeof createTicker>;
