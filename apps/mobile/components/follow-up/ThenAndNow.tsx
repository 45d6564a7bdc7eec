import type { FactSheet } from '@wontak/contracts/facts';
import type { FollowUp } from '@wontak/contracts/follow-up';
import type { Quote } from '@wontak/contracts/market';
import { formatDay, formatDayOf } from '@wontak/rules/format-date';
import { formatMoney, formatPercent } from '@wontak/rules/format-number';
import { percentChange } from '@wontak/rules/percent';
import type { ReactNode } from 'react';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { radius, type ColorName } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { useMarketText } from '../market/text';
import { splitInShares } from '../splits/split-in-shares';
import { Column, Row } from '../ui/Flex';
import { changeColor, PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { useFollowUpText } from './text';

interface CellProps {
  label: string;
  figure?: string | null;
  color?: ColorName;
  children: ReactNode;
}

function Cell({ label, figure, color = 'heading', children }: CellProps) {
  const narrow = useIsCramped();
  return (
    <Column accessible gap={2} style={useStyles().cell}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={narrow ? 'small' : 'body'} weight="bold" color={figure ? color : 'muted'}>
        {figure ?? '–'}
      </Text>
      <Text variant="caption" color="muted">
        {children}
      </Text>
    </Column>
  );
}

interface ThenAndNowProps {
  sheet: FactSheet;
  quote: Quote;
  /** Until it has come, only the price then shows. */
  followUp?: FollowUp;
}

export function ThenAndNow({ sheet, quote, followUp }: ThenAndNowProps) {
  const t = useFollowUpText();
  const marketText = useMarketText();
  const language = useLanguage();
  const { priceThen = quote.price, latest, index, splits = [] } = followUp ?? {};
  const money = (price: number) => formatMoney(price, quote.currency, language);
  // Rounded first, so that the three printed figures add up.
  const move = Number(percentChange(priceThen, latest?.price ?? priceThen).toFixed(1));
  const lead = move - Number(index?.changePercent.toFixed(1));
  return (
    <>
      <Row testID="then-and-now" wrap gap={6} align="flex-start" style={useStyles().cells}>
        <Cell label={t('then')} figure={money(priceThen)}>
          {formatDayOf(sheet.asOf, language)}
        </Cell>
        <Cell label={t('now')} figure={latest && money(latest.price)}>
          {latest && <PriceChange variant="caption" weight="semibold" decimals={1} percent={move} />}
        </Cell>
        <Cell
          label={t('againstIndex', { index: sheet.index ? marketText(sheet.index.code) : t('index') })}
          figure={latest && index && `${formatPercent(lead, { signed: true })}p`}
          color={changeColor(lead)}
        >
          {index && `${t('index')} ${formatPercent(index.changePercent, { signed: true })}`}
        </Cell>
      </Row>
      {splits.map(({ date, ratio }) => (
        <Text key={date} variant="caption" color="muted">
          {t('afterSplit', { date: formatDay(date, language), shares: splitInShares(ratio, language) })}
        </Text>
      ))}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cells: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  cell: { flexGrow: 1 },
}));
