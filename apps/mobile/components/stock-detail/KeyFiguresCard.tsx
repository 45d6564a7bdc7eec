import type { Fact, Metric } from '@wontak/contracts/facts';
import { findFact, formatFact, metrics } from '@wontak/rules/facts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { RangeTrack } from '../charts/RangeTrack';
import { useExplainFigure } from '../conversation/FigureSheet';
import { FigureCell, FigureCells } from '../market/FigureCells';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDetailText } from './text';

const mainMetrics: Metric[] = ['marketCap', 'per', 'pbr', 'dividendYield'];

/** It stands inside a `FigureSource` of the same facts. */
export function KeyFiguresCard({ facts, price }: { facts: Fact[]; price?: number }) {
  const t = useDetailText();
  const language = useLanguage();
  const explain = useExplainFigure();
  const [missing, setMissing] = useState<Metric>();
  const factOf = (metric: Metric) => findFact({ facts }, metric);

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
      <RangeTrack
        low={factOf('low52w')?.value}
        high={factOf('high52w')?.value}
        price={price}
        lowEnd={cell('low52w')}
        highEnd={cell('high52w')}
      />
      {missing && (
        <Sheet open title={metrics[missing].label[language]} onClose={() => setMissing(undefined)}>
          <Text>{metrics[missing].meaning[language]}</Text>
          <Banner tone="neutral" icon="information-circle-outline" message={t('noFigure')} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
