import { chanceFor } from './chance';

export const SESSIONS_OF_HISTORY = 900;

/** Stretches of history from start-up backwards: a month, then up to a quarter, half a year, a year and the rest. */
const STRETCH_SESSIONS = [20, 40, 60, 130, SESSIONS_OF_HISTORY - 250];

/** What each stretch gains, in multiples of the daily volatility. */
const gainsByTrend = {
  rising: [3, 4, 4, 5, 12],
  falling: [-3.5, -4.5, -4, -5, -4],
  sideways: [0.3, -0.8, 1, 0.5, 5],
  rebounding: [3.5, 1.5, -6, -5, 6],
  fading: [-3, -1, 7, 9, 16],
};

export type Trend = keyof typeof gainsByTrend;
export const trends = Object.keys(gainsByTrend) as Trend[];

export interface Movement {
  /** Paths with one topic move together. */
  topic: string;
  market: string;
  trend: Trend;
  volatility: number;
  marketCorrelation: number;
}

/**
 * Gives a session's close as a multiple of the price at start-up, which is session 0. Counting from
 * start-up makes a stock tell the same story on any date. Later sessions only waver around that price.
 */
export function createPricePath({ topic, market, trend, volatility, marketCorrelation }: Movement) {
  const own = chanceFor(`price ${topic}`);
  const shared = chanceFor(`market ${market}`);
  const strength = chanceFor(`strength ${topic}`);
  const shock = (session: number) =>
    volatility *
    (marketCorrelation * shared.swing(session) + Math.sqrt(1 - marketCorrelation ** 2) * own.swing(session));

  // Built a stretch at a time, since most symbols are only ever asked for a quote.
  const logLevelsBack = [0];
  let stretch = 0;
  function extend() {
    const length = STRETCH_SESSIONS[stretch]!;
    const shocks = Array.from({ length }, (_, index) => shock(-logLevelsBack.length - index));
    const gain = gainsByTrend[trend][stretch]! * volatility * strength.between(stretch, 0.7, 1.3);
    const drift = (gain - shocks.reduce((sum, each) => sum + each)) / length;
    for (const each of shocks) logLevelsBack.push(logLevelsBack.at(-1)! - each - drift);
    stretch += 1;
  }

  return (session: number) => {
    if (session > 0) return Math.exp(shock(session) / 3);
    while (logLevelsBack.length <= -session) extend();
    return Math.exp(logLevelsBack[Math.abs(session)]!);
  };
}
