import type { FactSheet, Metric } from '@wontak/contracts/facts';
import type { NamedStock, StockOutline } from '@wontak/contracts/reports';
import { findFact, formatFact, metrics } from '@wontak/rules/facts';
import { factOfStock } from '@wontak/rules/reports';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { View } from 'react-native';
import { size } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { useMarketText } from '../market/text';
import { Column } from '../ui/Flex';
import { Text, type TextProps } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsCramped } from '../ui/use-is-cramped';
import { Footnote } from './Bars';
import { useAnalysisText } from './text';

const columns = ['per', 'pbr', 'operatingMargin'] as const;

interface PeersTableProps {
  sheet: FactSheet;
  stock: NamedStock;
  outline: StockOutline;
}

function Cell(text: TextProps) {
  const styles = useStyles();
  return (
    <Text
      variant="small"
      tabular
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={useIsCramped() ? styles.cellBelow : styles.cell}
      {...text}
    />
  );
}

/** The stock among its peers, largest first. */
export function PeersTable({ sheet, stock, outline: { peers } }: PeersTableProps) {
  const t = useAnalysisText();
  const unavailable = useMarketText()('unavailable');
  const language = useLanguage();
  const styles = useStyles();
  const nameStyle = useIsCramped() ? styles.nameAbove : styles.name;
  const factOf = (company: NamedStock, metric: Metric) =>
    company === stock ? findFact(sheet, metric) : factOfStock(sheet, metric, company);
  const sizeOf = (company: NamedStock) => factOf(company, 'marketCap')?.value ?? 0;

  function row(company: NamedStock) {
    const name = stockName(company, language);
    function printed(metric: Metric) {
      const fact = factOf(company, metric);
      return fact && formatFact(fact, language);
    }
    const spoken = (['marketCap', ...columns] as const).map(
      (metric) => `${metrics[metric].label[language]} ${printed(metric) ?? unavailable}`,
    );
    const isOwn = company === stock;
    return (
      <Touchable
        key={company.symbol}
        testID={isOwn ? 'own-row' : 'peer-row'}
        aria-label={[name, ...spoken].join(', ')}
        onPress={() => router.navigate(`/prechat/${company.symbol}`)}
        style={[styles.row, styles.company, isOwn && styles.own]}
      >
        <Column style={nameStyle}>
          <Text variant="small" weight="semibold" color={isOwn ? 'primary' : 'heading'} numberOfLines={2}>
            {name}
          </Text>
          <Footnote>{printed('marketCap')}</Footnote>
        </Column>
        {columns.map((metric) => (
          <Cell key={metric} weight={isOwn ? 'semibold' : 'regular'}>
            {printed(metric) ?? '–'}
          </Cell>
        ))}
      </Touchable>
    );
  }

  return (
    <Column gap={8}>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <Column style={nameStyle}>
            <Footnote>{t('company')}</Footnote>
          </Column>
          {columns.map((metric) => (
            <Cell key={metric} variant="caption" color="muted">
              {metric === 'operatingMargin' ? t('margin') : metrics[metric].label[language]}
            </Cell>
          ))}
        </View>
        {[stock, ...peers].sort((a, b) => sizeOf(b) - sizeOf(a)).map(row)}
      </View>
      <Footnote>{`${t('peersHelp')} ${t('tapToDebate')}`}</Footnote>
    </Column>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  table: { marginHorizontal: -8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  company: { minHeight: size.touch },
  own: { borderRadius: 12, backgroundColor: tint('primary') },
  name: { flex: 1 },
  cell: { width: '19%', minWidth: 54 },
  nameAbove: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  cellBelow: { width: '33%' },
}));
