import type { ConversationSummary } from '@wontak/contracts/conversations';
import type { Quote, Stock } from '@wontak/contracts/market';
import { chartRanges, openPriceLevels, pointsIn, type ChartRange } from '@wontak/rules/chart-range';
import { formatDay } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { useState, type ReactNode } from 'react';
import { useChartText } from '@/components/charts/text';
import { closesQuery } from '@/lib/queries/stock-detail';
import { usePolling } from '@/lib/store/use-polling';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { LineChart } from '../charts/LineChart';
import { useEvidenceText } from '../evidence/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { LoadingState } from '../ui/Loadable';
import { Segmented } from '../ui/Segmented';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useDetailText } from './text';

/** Of the chart with its reading and its axis, so that nothing moves when it arrives. */
const CHART_HEIGHT = 240;

function NoChart({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <Column align="center" justify="center" gap={8} style={{ minHeight: CHART_HEIGHT }}>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function ChartCard({
  stock,
  quote,
  debates,
}: {
  stock: Stock;
  quote?: Quote;
  debates: ConversationSummary[];
}) {
  const t = useDetailText();
  const chartText = useChartText();
  const evidence = useEvidenceText();
  const common = useCommonText();
  const language = useLanguage();
  const [range, setRange] = useState<ChartRange>('3m');
  const {
    currentData: closes,
    isFetching,
    error,
    refetch,
  } = closesQuery.useQuery(
    { params: { symbol: stock.symbol }, query: { span: range === '3y' ? '3y' : '1y' } },
    usePolling(5 * MINUTE_MS),
  );
  const money = (value: number) => formatMoney(value, stock.currency, language);

  function chart() {
    if (!closes && error && !isFetching)
      return (
        <NoChart message={t('noChart')}>
          <Button compact kind="outline" label={common('retry')} onPress={() => refetch()} />
        </NoChart>
      );
    if (!closes)
      return (
        <LoadingState>
          <Skeleton height={CHART_HEIGHT} />
        </LoadingState>
      );
    const points = pointsIn(range, closes, quote);
    const [first, second] = points;
    if (!first || !second) return <NoChart message={t('shortHistory')} />;
    return (
      <LineChart
        label={evidence('priceChart')}
        restingTitle={t('since', { day: formatDay(first.date, language, { withYear: range.endsWith('y') }) })}
        points={points}
        formatValue={money}
        levels={openPriceLevels(debates.flatMap(({ conditions }) => conditions)).map((value) => ({
          value,
          label: chartText('level', { price: money(value) }),
        }))}
      />
    );
  }

  return (
    <Card gap={6} style={{ paddingBottom: 10 }}>
      {chart()}
      <Segmented
        spread
        label={chartText('range')}
        options={chartRanges.map((value) => ({ value, label: chartText(value) }))}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}
