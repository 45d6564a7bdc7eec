import { stockName } from '@wontak/rules/stock-name';
import { marketCurrency } from '@wontak/rules/weights';
import { memo } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { themedStyles, useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Flex';
import { changeColor, PriceChange } from '../ui/PriceChange';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { stockColor } from './AllocationBar';
import { AssetRow } from './AssetRow';
import { usePortfolioText } from './text';
import { useFigures } from './use-figures';
import type { PortfolioRow } from './use-valued-portfolio';

interface HoldingRowProps {
  row: PortfolioRow;
  tone: Tone;
  onPress(id: string): void;
}

// Memoised, because the list draws its rows again as it scrolls.
export const HoldingRow = memo(function HoldingRow({ row, tone, onPress }: HoldingRowProps) {
  const t = usePortfolioText();
  const styles = useStyles();
  const theme = useTheme();
  const figures = useFigures();
  const { holding, price, value, weight, profit, profitPercent } = row;
  const name = stockName(holding, useLanguage());
  const currency = marketCurrency[holding.market];
  const tight = useIsTight();
  const lot = figures.lot(holding, holding.currency);
  const priceAndSource = joinPhrases(
    price === null ? t('noPrice') : t('priceNow', { price: figures.money(price, currency) }),
    t(holding.source),
  );
  const detail = (words: string) => (
    <Text variant="small" color="muted" style={!tight && pageStyles.fill}>
      {words}
    </Text>
  );
  const gainPercent = profitPercent !== null && (
    <PriceChange weight="semibold" decimals={1} percent={profitPercent} />
  );
  const gain = profit !== null && (
    <Text variant="small" tabular color={changeColor(profit)}>
      {figures.money(profit, holding.currency, true)}
    </Text>
  );
  return (
    <AssetRow
      testID="holding"
      badge={<Badge initialOf={name} tone={tone} />}
      sliceColor={stockColor(theme, tone)}
      name={name}
      weight={weight}
      value={value === null ? null : figures.money(value, currency)}
      waiting={holding.waiting}
      onPress={() => onPress(holding.id)}
    >
      {tight ? (
        <>
          <Row wrap gap={6}>
            {gain}
            {gainPercent}
          </Row>
          {detail(lot)}
          {detail(priceAndSource)}
        </>
      ) : (
        <>
          <Row align="flex-start">
            {detail(lot)}
            {gainPercent}
          </Row>
          <Row align="flex-start">
            {detail(priceAndSource)}
            {gain}
          </Row>
        </>
      )}
      {!!holding.note && (
        <View style={styles.note}>
          <Text variant="small" color="muted" numberOfLines={2}>
            {holding.note}
          </Text>
        </View>
      )}
    </AssetRow>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  note: {
    marginTop: 7,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 12,
    backgroundColor: colors.page,
  },
}));
