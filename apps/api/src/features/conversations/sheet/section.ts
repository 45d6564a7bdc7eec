import type { Fact, Gap, Metric, Period, Unit } from '@wontak/contracts/facts';
import { factDecimals } from '@wontak/rules/facts';

/** One part of a sheet. A figure that cannot be computed is null, and a gap that is not there is false. */
export interface Section {
  facts?: (Fact | null)[];
  gaps?: (Gap | false)[];
}

export const atInstant = (at: string): Period => ({ kind: 'instant', at });
export const atClose = (end: string): Period => ({ kind: 'close', end });

/** Makes facts of one source and period, rounded so that the stored figure is the one that is read. */
export const factsFrom =
  (source: Fact['source'], period: Period) =>
  (
    metric: Metric,
    exact: number | null | undefined,
    unit: Unit,
    { suffix, ...whose }: { suffix?: string } & Pick<Fact, 'subject' | 'englishSubject'> = {},
  ): Fact | null => {
    if (exact == null || !Number.isFinite(exact)) return null;
    // Adding zero turns -0, which JSON cannot hold, into 0.
    const value = Number(exact.toFixed(factDecimals({ metric, value: exact, unit }))) + 0;
    return { id: suffix ? `${metric}.${suffix}` : metric, metric, value, unit, period, source, ...whose };
  };
