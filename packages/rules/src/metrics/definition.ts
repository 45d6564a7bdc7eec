import type { Words } from '@wontak/contracts/common';
import type { Metric } from '@wontak/contracts/facts';

export type FactGroup = 'trend' | 'risk' | 'earnings' | 'valuation' | 'user' | 'previous';

export interface MetricDefinition {
  group: FactGroup;
  /** A change with a direction, printed with its sign. */
  signed: boolean;
  /** A sum printed in 억 and 조, or M and B, and not to the last digit. */
  large: boolean;
  /** For all units but money. */
  decimals: number;
  label: Words;
  meaning: Words;
}

export type Definitions = Partial<Record<Metric, MetricDefinition>>;

type Wording = [label: string, meaning: string];
type Printing = Partial<Pick<MetricDefinition, 'signed' | 'large' | 'decimals'>>;

export const metricIn =
  (group: FactGroup) =>
  (
    ko: Wording,
    en: Wording,
    { signed = false, large = false, decimals = 1 }: Printing = {},
  ): MetricDefinition => ({
    group,
    signed,
    large,
    decimals,
    label: { ko: ko[0], en: en[0] },
    meaning: { ko: ko[1], en: en[1] },
  });
