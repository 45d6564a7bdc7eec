import type { Alert } from '@wontak/contracts/alerts';
import { seoulTime } from '@wontak/rules/seoul';
import { router, type Href } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { markReadMutation } from '@/lib/queries/alerts';
import { useAppDispatch } from '@/lib/store/hooks';
import { themedStyles } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsCramped } from '../ui/use-is-cramped';
import { useAlertsText } from './text';

const looks = {
  above: { icon: 'trending-up', tone: 'up' },
  below: { icon: 'trending-down', tone: 'down' },
  dividend: { icon: 'calendar-outline', tone: 'technical' },
  condition: { icon: 'flag-outline', tone: 'caution' },
  sync: { icon: 'sync-outline', tone: 'danger' },
} as const;

function subjectOf({ detail, symbol, conversationId }: Alert): Href {
  if (detail.type === 'price') return `/stock/${symbol}`;
  if (detail.type === 'dividend') return `/dividends?month=${detail.exDate.slice(0, 7)}`;
  return detail.type === 'condition' ? `/debate/${conversationId}` : `/brokers/${detail.linkId}`;
}

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }) {
  const { id, message, explanation, detail, read } = alert;
  const t = useAlertsText();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { icon, tone } = looks[detail.type === 'price' ? detail.direction : detail.type];
  const time = seoulTime(new Date(alert.createdAt));

  function open() {
    if (!read) void dispatch(markReadMutation.initiate({ params: { id } }));
    router.navigate(subjectOf(alert));
  }

  return (
    <Touchable
      aria-label={[!read && t('unread'), message, explanation, time].filter(Boolean).join(', ')}
      onPress={open}
      style={styles.row}
    >
      {!useIsCramped() && <Badge icon={icon} tone={read ? 'neutral' : tone} />}
      <Column fill gap={2}>
        <Text weight={read ? 'regular' : 'semibold'} color={read ? 'muted' : 'heading'}>
          {message}
        </Text>
        <Text variant="small" color="muted">
          {explanation}
        </Text>
      </Column>
      <Column align="flex-end" gap={8} style={styles.when}>
        <Text variant="caption" color="muted" tabular>
          {time}
        </Text>
        {!read && <View style={styles.dot} />}
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 14 },
  when: { paddingTop: 3 },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
