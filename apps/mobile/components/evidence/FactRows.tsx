import type { Fact } from '@wontak/contracts/facts';
import { factPeriod, formatFact, metrics } from '@wontak/rules/facts';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { undatedLabel, useExplainFigure } from '../conversation/FigureSheet';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { changeColor } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Facts under the period that they share. It goes under a `FigureSource`. */
export function FactRows({ facts }: { facts: Fact[] }) {
  const language = useLanguage();
  const explain = useExplainFigure();
  const periods = [...new Set(facts.map((fact) => factPeriod(fact, language)))];
  return (
    <RowGroup>
      {periods.map((period) => (
        <View key={period} style={styles.period}>
          <Text variant="caption" weight="semibold" color="muted">
            {period}
          </Text>
          {facts
            .filter((fact) => factPeriod(fact, language) === period)
            .map((fact) => (
              <Touchable
                key={fact.id}
                onPress={() => explain({ kind: 'fact', factId: fact.id })}
                style={styles.row}
              >
                <Text style={styles.label}>{undatedLabel(fact, language)}</Text>
                <Text
                  tabular
                  weight="semibold"
                  color={metrics[fact.metric].signed ? changeColor(fact.value) : 'heading'}
                >
                  {formatFact(fact, language)}
                </Text>
                <Icon name="information-circle-outline" size={16} color="muted" />
              </Touchable>
            ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  period: { paddingTop: 14, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: size.touch, paddingVertical: 4 },
  label: { flex: 1 },
});
