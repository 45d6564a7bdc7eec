import type { Fact, Metric } from '@wontak/contracts/facts';
import { findFact, formatFact, metrics } from '@wontak/rules/facts';
import { useState } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { extent, linearScale } from '../charts/scale';
import { useExplainFigure } from '../conversation/FigureSheet';
import { FigureCell, FigureCells } from '../market/FigureCells';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { useDetailText } from './text';

const MARKER = 12;
const mainMetrics: Metric[] = ['marketCap', 'per', 'pbr', 'dividendYield'];

/** Where the price stands between the year's low and high. */
export function RangeTrack({ low, high, price }: Partial<Record<'low' | 'high' | 'price', number>>) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {!!low && !!high && !!price && (
        <View
          style={[styles.marker, { left: `${linearScale(extent([low, high, price]), [0, 100])(price)}%` }]}
        />
      )}
    </View>
  );
}

/** It stands inside a `FigureSource` of the same facts. */
export function KeyFiguresCard({ facts, price }: { facts: Fact[]; price?: number }) {
  const t = useDetailText();
  const language = useLanguage();
  const styles = useStyles();
  const explain = useExplainFigure();
  const [missing, setMissing] = useState<Metric>();
  const factOf = (metric: Metric) => findFact({ facts }, metric);
  const tight = useIsTight();
  const track = <RangeTrack low={factOf('low52w')?.value} high={factOf('high52w')?.value} price={price} />;

  function cell(metric: Metric) {
    const fact = factOf(metric);
    return (
      <FigureCell
        key={metric}
        label={metrics[metric].label[language]}
        value={fact && formatFact(fact, language)}
        onPress={() => (fact ? explain({ kind: 'fact', factId: fact.id }) : setMissing(metric))}
      />
    );
  }

  return (
    <Card gap={8} style={styles.card}>
      <FigureCells>{mainMetrics.map(cell)}</FigureCells>
      <Divider />
      {tight && <Row style={styles.trackAbove}>{track}</Row>}
      <Row gap={16} justify="space-between" style={styles.range}>
        {cell('low52w')}
        {!tight && track}
        {cell('high52w')}
      </Row>
      {missing && (
        <Sheet open title={metrics[missing].label[language]} onClose={() => setMissing(undefined)}>
          <Text>{metrics[missing].meaning[language]}</Text>
          <Banner tone="neutral" icon="information-circle-outline" message={t('noFigure')} />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingVertical: 10 },
  trackAbove: { marginTop: 10 },
  range: { paddingHorizontal: 4 },
  track: {
    flex: 1,
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
