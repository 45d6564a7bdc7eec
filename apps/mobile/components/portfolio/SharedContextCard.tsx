import { formatWeight } from '@wontak/rules/allocation';
import { router } from 'expo-router';
import { defineText } from '@/lib/text/define-text';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { useSnapshot } from './use-snapshot';

const useContextText = defineText('sharedContext', {
  title: { ko: '토론에 참고할 내 정보', en: 'What the analysts will know' },
  weight: { ko: '비중 {{percent}}', en: 'Weight {{percent}}' },
  held: { ko: '보유 중', en: 'Held' },
  notHeld: { ko: '보유하지 않음', en: 'Not held' },
  cash: { ko: '현금 {{percent}}', en: 'Cash {{percent}}' },
  notes: { ko: '메모 {{n}}개', en: '{{n, counted(one: note; other: notes)}}' },
  add: { ko: '보유 종목을 등록해 보세요', en: 'Add your holdings' },
  addHelp: { ko: '내 비중과 현금에 맞춰 토론해요', en: 'The debate then weighs your own position' },
});

/** Before a debate on `symbol`: what the analysts will be told of the account, or a nudge to fill it. */
export function SharedContextCard({ symbol }: { symbol: string }) {
  const t = useContextText();
  const snapshot = useSnapshot();
  if (!snapshot) return null;
  const { positions, cash } = snapshot;
  const own = positions.find((position) => position.symbol === symbol);
  const notes = positions.flatMap((position) => position.notes).length;
  const nudge = !positions.length && (
    <ListRow
      ornament={<Badge icon="pie-chart-outline" tone="primary" />}
      title={t('add')}
      subtitle={t('addHelp')}
      onPress={() => router.navigate({ pathname: '/holding/new', params: { symbol } })}
    />
  );
  if (nudge && !cash.weight) return <RowGroup>{nudge}</RowGroup>;
  return (
    <Card gap={8} testID="shared-context">
      <Text variant="small" weight="semibold" color="muted">
        {t('title')}
      </Text>
      <Row gap={6} wrap>
        <Pill
          tone={own ? 'primary' : 'neutral'}
          label={
            own?.weight ? t('weight', { percent: formatWeight(own.weight) }) : t(own ? 'held' : 'notHeld')
          }
        />
        {cash.weight !== null && (
          <Pill tone="primary" label={t('cash', { percent: formatWeight(cash.weight) })} />
        )}
        {notes > 0 && <Pill tone="primary" label={t('notes', { n: notes })} />}
      </Row>
      {nudge}
    </Card>
  );
}
