import type { Fact, FactSheet, Metric } from '@wontak/contracts/facts';
import { findFact, formatFact, metrics } from '@wontak/rules/facts';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { useExplainFigure } from '../conversation/FigureSheet';
import { Row } from '../ui/Flex';
import { changeColor } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface KeyFigure {
  id: Metric;
  /** In place of the metric's own, where that is too long for a tile. */
  label?: string;
  detail?: string;
}

/** Tiles for those of the figures that the sheet holds. A tap explains one. */
export function KeyFigures({ sheet, figures }: { sheet: FactSheet; figures: KeyFigure[] }) {
  const language = useLanguage();
  const styles = useStyles();
  const cramped = useIsCramped();
  const explain = useExplainFigure();
  const known = figures.flatMap<KeyFigure & { fact: Fact }>((figure) => {
    const fact = findFact(sheet, figure.id);
    return fact ? { ...figure, fact } : [];
  });
  if (!known.length) return null;
  return (
    <Row wrap gap={6} align="stretch">
      {known.map(({ id, label, detail, fact }) => (
        <Touchable
          key={id}
          onPress={() => explain({ kind: 'fact', factId: id })}
          style={[styles.tile, known.length % 2 ? cramped && styles.tight : styles.half]}
        >
          <Text variant="caption" color="muted">
            {label ?? metrics[id].label[language]}
          </Text>
          <Text variant="headline" tabular color={metrics[id].signed ? changeColor(fact.value) : 'heading'}>
            {formatFact(fact, language)}
          </Text>
          {!!detail && (
            <Text variant="small" tabular>
              {detail}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  tight: { minWidth: '26%', paddingHorizontal: 7 },
  half: { flexBasis: '40%' },
}));
