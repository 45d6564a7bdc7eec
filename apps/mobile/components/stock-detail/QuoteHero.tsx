import type { Quote } from '@wontak/contracts/market';
import { formatMoney, formatPercent } from '@wontak/rules/format-number';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
import { useMarketText } from '../market/text';
import { Column, Row } from '../ui/Flex';
import { changeColor } from '../ui/PriceChange';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** A saved quote's session may be long over, so it is named only while the quote is `current`. */
export function QuoteHero({ quote, current }: { quote: Quote; current: boolean }) {
  const t = useMarketText();
  const language = useLanguage();
  const { asOf } = useTimeLabel();
  const { price, currency, previousClose, changePercent, session, market } = quote;
  return (
    <Column>
      <Text variant="hero" tabular>
        {formatMoney(price, currency, language)}
      </Text>
      <Row wrap align="baseline" gap={0} style={{ columnGap: 6 }}>
        {previousClose !== null && changePercent !== null && (
          <Text weight="semibold" color={changeColor(changePercent)} tabular>
            {formatMoney(price - previousClose, currency, language, { signed: true })}
            {` (${formatPercent(changePercent, { decimals: 2, signed: true })})`}
          </Text>
        )}
        <Text variant="small" color="muted">
          {current && `${t(session, { market: t(market) })} · `}
          {asOf(quote.asOf)}
        </Text>
      </Row>
    </Column>
  );
}

export function QuoteSkeleton() {
  return (
    <Column gap={8}>
      <Skeleton width={170} height={38} />
      <Skeleton width={220} height={16} />
    </Column>
  );
}
