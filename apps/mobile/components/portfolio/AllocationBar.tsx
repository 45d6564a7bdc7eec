import { formatWeight } from '@wontak/rules/allocation';
import { StyleSheet, View } from 'react-native';
import { radius, type Theme, type Tone } from '@/constants/theme';
import { joinPhrases } from '@/lib/text/phrases';
import { useTheme } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { usePortfolioText } from './text';
import type { ValuedPortfolio } from './use-valued-portfolio';

/** In percent. Anything less would be drawn far wider than it is. */
const THINNEST_SLICE = 0.3;

/** Stocks with no colour of their own are paler than cash. */
export const stockColor = ({ colors, tint }: Theme, tone: Tone) =>
  tone === 'neutral' ? tint(tone, 0.35) : colors[tone];

/** The rows are its legend: each slice has the colour of their badges. */
export function AllocationBar({ portfolio: { allocation, split, toneOf } }: { portfolio: ValuedPortfolio }) {
  const t = usePortfolioText();
  const theme = useTheme();
  const slices = [
    ...allocation.largest.map(({ symbol, weight }) => ({ weight, color: stockColor(theme, toneOf(symbol)) })),
    { weight: allocation.othersWeight, color: stockColor(theme, 'neutral') },
    { weight: split.cash.weight ?? 0, color: theme.colors.neutral },
  ].filter(({ weight }) => weight >= THINNEST_SLICE);

  function share(part: keyof typeof split) {
    const { weight } = split[part];
    return weight ? `${t(part)} ${formatWeight(weight)}` : null;
  }

  return (
    <Column gap={8}>
      <Row aria-hidden gap={2} style={styles.bar}>
        {slices.map(({ weight, color }) => (
          <View key={color} style={[styles.slice, { flexGrow: weight, backgroundColor: color }]} />
        ))}
      </Row>
      <Row justify="space-between" wrap style={styles.shares}>
        <Text variant="small" color="muted">
          {joinPhrases(share('KRX'), share('US'))}
        </Text>
        <Text variant="small" color="muted">
          {share('cash')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radius.pill },
  slice: { minWidth: 2, height: 12 },
  shares: { rowGap: 0 },
});
