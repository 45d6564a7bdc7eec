import { formatConditionValue } from '@wontak/rules/conditions';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { revisitsQuery } from '@/lib/queries/follow-up';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useFollowUpText } from './text';

/** The judgments that have stopped holding since the user last looked. */
export function RevisitCard() {
  const t = useFollowUpText();
  const language = useLanguage();
  const { data: revisits } = revisitsQuery.useQuery({});
  if (!revisits?.length) return null;
  return (
    <RowGroup>
      {revisits.map(({ conversationId, stock, condition }) => {
        const level = formatConditionValue(condition, condition.threshold, language);
        return (
          <ListRow
            key={conversationId}
            ornament={<Badge tone="caution" icon="flag-outline" />}
            title={t('revisit')}
            subtitle={`${stockName(stock, language)} · ${t(`${condition.metric}-${condition.direction}`, { level })}`}
            onPress={() => router.navigate(`/debate/${conversationId}`)}
          />
        );
      })}
    </RowGroup>
  );
}
