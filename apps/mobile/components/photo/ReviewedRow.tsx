import { formatAmount } from '@wontak/rules/format-amount';
import type { ReviewRow, RowEdits } from '@wontak/rules/photo-review';
import { stockName } from '@wontak/rules/stock-name';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { usePortfolioText } from '../portfolio/text';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsCramped } from '../ui/use-is-cramped';
import { usePhotoText } from './text';

interface ReviewedRowProps {
  row: ReviewRow;
  onOpen(): void;
  onSearch(): void;
  onEdit(edits: RowEdits): void;
}

function Marks({ problem, costEstimated, earlier, keptApart, isRepeated }: ReviewRow) {
  const t = usePhotoText();
  const language = useLanguage();
  const replaced = earlier && !keptApart && formatAmount(earlier.quantity, 'shares', language);
  if (!problem && !costEstimated && !replaced && !isRepeated) return null;
  return (
    <Row wrap gap={6} style={styles.marks}>
      {problem && <Pill tone="caution" label={t(problem)} />}
      {isRepeated && <Pill tone="caution" label={t('repeated')} />}
      {!!replaced && <Pill tone="primary" label={t('updates', { shares: replaced })} />}
      {costEstimated && !problem && <Pill label={t('estimated')} />}
    </Row>
  );
}

function WaysToMatch({ row: { read }, onSearch, onEdit }: ReviewedRowProps) {
  const t = usePhotoText();
  const language = useLanguage();
  return (
    <Column gap={8} style={styles.ways}>
      {read.suggestions.length > 0 && (
        <Column gap={2}>
          <Text variant="small" weight="semibold" color="muted">
            {t('didYouMean')}
          </Text>
          <Row wrap style={styles.suggestions}>
            {read.suggestions.map((stock) => (
              <Button
                key={stock.symbol}
                compact
                kind="tinted"
                label={stockName(stock, language)}
                onPress={() => onEdit({ stock })}
              />
            ))}
          </Row>
        </Column>
      )}
      <Row wrap>
        <Button kind="outline" icon="search" style={styles.way} label={t('search')} onPress={onSearch} />
        <Button
          kind="outline"
          icon="close"
          style={styles.way}
          label={t('remove')}
          onPress={() => onEdit({ removed: true })}
        />
      </Row>
    </Column>
  );
}

export function ReviewedRow(props: ReviewedRowProps) {
  const portfolioText = usePortfolioText();
  const language = useLanguage();
  const { stock, read, quantity, avgCost, currency, problem } = props.row;
  const name = stock ? stockName(stock, language) : read.name;
  return (
    <View testID="photo-row">
      <Touchable style={styles.row} onPress={props.onOpen}>
        {!useIsCramped() &&
          (problem ? <Badge icon="help" tone="caution" /> : <Badge initialOf={name} tone="primary" />)}
        <Column fill>
          <Text weight="semibold" color="heading" numberOfLines={2}>
            {name}
            {stock && (
              <Text variant="small" color="muted">
                {` ${stock.symbol}`}
              </Text>
            )}
          </Text>
          <Text variant="small" color="muted">
            {joinPhrases(
              quantity && formatAmount(quantity, 'shares', language),
              avgCost && portfolioText('averageCost', { cost: formatAmount(avgCost, currency, language) }),
            )}
          </Text>
          <Marks {...props.row} />
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {!stock && <WaysToMatch {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  marks: { paddingTop: 6 },
  ways: { paddingBottom: 16 },
  way: { flexGrow: 1 },
  suggestions: { rowGap: 0 },
});
