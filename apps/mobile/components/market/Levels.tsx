import { ForeignCurrency, type IndexCode } from '@wontak/contracts/market';
import type { MarketOverview } from '@wontak/contracts/market-overview';
import { formatNumber } from '@wontak/rules/format-number';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { useTimeLabel } from '@/lib/text/time-labels';
import { Sparkline } from '../charts/Sparkline';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { changeColor, PriceChange } from '../ui/PriceChange';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { FigureCell, FigureCells } from './FigureCells';
import { useMarketText } from './text';

const GAP = 10;
const indexRows: IndexCode[][] = [
  ['KOSPI', 'KOSDAQ'],
  ['SP500', 'NASDAQ'],
];
const quotedUnits: Record<ForeignCurrency, number> = { USD: 1, JPY: 100, EUR: 1, CNY: 1 };

const formatLevel = (level: number) => formatNumber(level, { decimals: 2 });

function Grid({ cardOf, children }: { cardOf(code: IndexCode): ReactNode; children: ReactNode }) {
  return (
    <Column gap={GAP}>
      {indexRows.map((codes) => (
        <Row key={codes[0]} gap={GAP} align="stretch">
          {codes.map((code) => (
            <Column key={code} fill>
              {cardOf(code)}
            </Column>
          ))}
        </Row>
      ))}
      {children}
    </Column>
  );
}

function CardTitle({ title, dated }: { title: string; dated?: { asOf: string; stale: boolean } | null }) {
  const { when } = useTimeLabel();
  return (
    <Row wrap gap={0} justify="space-between">
      <Text variant="small" weight="semibold" color="muted">
        {title}
      </Text>
      {dated && (
        <Text variant="caption" color={dated.stale ? 'caution' : 'muted'} tabular>
          {when(dated.asOf, { brief: !dated.stale })}
        </Text>
      )}
    </Row>
  );
}

function IndexCard({ code, index }: { code: IndexCode; index: MarketOverview['indices'][IndexCode] }) {
  const t = useMarketText();
  const cramped = useIsCramped();
  return (
    <Card testID={`index-${code}`} gap={2} style={styles.card}>
      <CardTitle title={t(code)} dated={index} />
      {index ? (
        <Row wrap={cramped} gap={4} align="flex-end" justify="space-between">
          <Column style={styles.figures}>
            <Text variant="headline" tabular maxFontSizeMultiplier={1.2}>
              {formatLevel(index.level)}
            </Text>
            {index.changePercent !== null && <PriceChange percent={index.changePercent} />}
          </Column>
          <Sparkline
            values={index.trend}
            color={changeColor(index.changePercent ?? 0)}
            style={cramped ? styles.trendBelow : styles.trendBeside}
          />
        </Row>
      ) : (
        <Text color="muted">{t('unavailable')}</Text>
      )}
    </Card>
  );
}

export function Levels({ indices, rates }: Pick<MarketOverview, 'indices' | 'rates'>) {
  const t = useMarketText();
  const [oldestRate] = Object.values(rates)
    .filter((rate) => rate !== null)
    .sort((a, b) => Date.parse(a.asOf) - Date.parse(b.asOf));
  return (
    <Grid cardOf={(code) => <IndexCard code={code} index={indices[code]} />}>
      <Card gap={2} style={[styles.card, styles.rates]}>
        <CardTitle title={t('rates')} dated={oldestRate} />
        <FigureCells>
          {ForeignCurrency.options.map((currency) => (
            <FigureCell
              key={currency}
              label={t(currency)}
              value={rates[currency] && formatLevel(rates[currency].level * quotedUnits[currency])}
            />
          ))}
        </FigureCells>
      </Card>
    </Grid>
  );
}

export function LevelsSkeleton() {
  return (
    <Grid cardOf={() => <Skeleton height={88} />}>
      <Skeleton height={86} />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 12 },
  rates: { paddingBottom: 8 },
  // As wide as the longest level, so that the four charts match.
  figures: { minWidth: 88 },
  trendBeside: { flex: 1, maxWidth: 160 },
  trendBelow: { width: '100%' },
});
