import type { Currency } from '@wontak/contracts/common';
import type { Condition } from '@wontak/contracts/conditions';
import type { FactSheet } from '@wontak/contracts/facts';
import { pointsIn } from '@wontak/rules/chart-range';
import { formatMoney } from '@wontak/rules/format-number';
import { useState } from 'react';
import { useChartText } from '@/components/charts/text';
import { useLanguage } from '@/lib/text/i18n';
import { EarningsChart } from '../charts/EarningsChart';
import { LineChart } from '../charts/LineChart';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Segmented } from '../ui/Segmented';
import { useEvidenceText } from './text';

const ranges = ['1m', '3m', 'all'] as const;

interface ChartCardProps {
  sheet: FactSheet;
  currency: Currency;
}

export function PriceCard({
  sheet: { closes },
  currency,
  conditions,
}: ChartCardProps & { conditions: Condition[] }) {
  const t = useChartText();
  const evidence = useEvidenceText();
  const language = useLanguage();
  const [range, setRange] = useState<(typeof ranges)[number]>('all');
  if (closes.length < 2) return null;

  const money = (value: number) => formatMoney(value, currency, language);
  return (
    <Card gap={6}>
      <LineChart
        label={evidence('priceChart')}
        points={range === 'all' ? closes : pointsIn(range, closes)}
        formatValue={money}
        levels={conditions
          .filter(({ metric }) => metric === 'close')
          .map(({ threshold }) => ({ value: threshold, label: t('level', { price: money(threshold) }) }))}
      />
      <Segmented
        spread
        label={t('range')}
        options={ranges.map((value) => ({ value, label: t(value) }))}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}

export function EarningsByPeriod({ sheet, currency }: ChartCardProps) {
  const t = useChartText();
  const periods = { quarter: sheet.quarters, year: sheet.years };
  const kinds = (['quarter', 'year'] as const).filter((kind) => periods[kind].length > 0);
  const [kind, setKind] = useState(kinds[0]);
  if (!kind) return null;
  return (
    <Column gap={6}>
      <EarningsChart periods={periods[kind]} kind={kind} currency={currency} />
      {kinds.length > 1 && (
        <Segmented
          spread
          label={t('range')}
          options={kinds.map((value) => ({ value, label: t(value) }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </Column>
  );
}

export function EarningsCard({ sheet, currency }: ChartCardProps) {
  if (!sheet.quarters.length && !sheet.years.length) return null;
  return (
    <Card>
      <EarningsByPeriod sheet={sheet} currency={currency} />
    </Card>
  );
}
