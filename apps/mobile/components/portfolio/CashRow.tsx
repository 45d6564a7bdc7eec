import { joinPhrases } from '@/lib/text/phrases';
import { useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AssetRow } from './AssetRow';
import { usePortfolioText } from './text';
import { useFigures } from './use-figures';
import type { ValuedPortfolio } from './use-valued-portfolio';

export function CashRow({
  portfolio: { cash, split },
  onPress,
}: {
  portfolio: ValuedPortfolio;
  onPress(): void;
}) {
  const t = usePortfolioText();
  const { colors } = useTheme();
  const { money } = useFigures();
  const { valueKrw, weight } = split.cash;
  const [krw, usd] = [Number(cash.krw), Number(cash.usd)];
  const badge = <Badge icon="wallet-outline" />;
  if (valueKrw === 0 && !cash.waiting)
    return (
      <ListRow
        testID="cash"
        ornament={badge}
        title={t('editCash')}
        subtitle={t('cashHelp')}
        onPress={onPress}
      />
    );
  return (
    <AssetRow
      testID="cash"
      badge={badge}
      sliceColor={colors.neutral}
      name={t('cash')}
      weight={weight}
      value={valueKrw === null ? null : money(valueKrw, 'KRW')}
      waiting={cash.waiting}
      onPress={onPress}
    >
      {usd > 0 && (
        <Text variant="small" color="muted">
          {joinPhrases(krw > 0 && money(krw, 'KRW'), money(usd, 'USD'))}
        </Text>
      )}
    </AssetRow>
  );
}
