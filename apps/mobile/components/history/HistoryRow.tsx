import type { ConversationSummary } from '@wontak/contracts/conversations';
import { seoulDay, seoulTime } from '@wontak/rules/seoul';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { memo } from 'react';
import { useAppSelector } from '@/lib/store/hooks';
import { selectRun } from '@/lib/store/runs';
import { useLanguage } from '@/lib/text/i18n';
import { useDayName } from '@/lib/text/time-labels';
import { useAnalysisText } from '../analysis/text';
import { FollowUpLine } from '../follow-up/FollowUpLine';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from './StatusPill';

export const HistoryRow = memo(function HistoryRow({ conversation }: { conversation: ConversationSummary }) {
  const { id, kind, stock, symbol, status, judgment, createdAt } = conversation;
  const language = useLanguage();
  const analysisText = useAnalysisText();
  const dayName = useDayName();
  const when = dayName(seoulDay(new Date(createdAt)));
  // The phone knows of a dropped connection before the server does.
  const failedHere = useAppSelector((state) => selectRun(state, id)?.status === 'failed');
  const name = stock ? stockName(stock, language) : (symbol ?? analysisText('yourPortfolio'));
  const isDebate = kind === 'debate';
  return (
    <ListRow
      ornament={
        isDebate ? (
          <Badge initialOf={name} />
        ) : (
          <Badge tone="primary" icon={stock ? 'reader-outline' : 'pie-chart-outline'} />
        )
      }
      title={name}
      subtitle={
        <>
          {!isDebate && status !== 'done' && `${analysisText('stockAnalysis')} · `}
          {when}
          {judgment ? <FollowUpLine {...conversation} /> : ` · ${seoulTime(new Date(createdAt))}`}
        </>
      }
      trailing={
        <StatusPill status={status === 'running' && failedHere ? 'failed' : status} judgment={judgment} />
      }
      onPress={() => router.navigate(isDebate ? `/debate/${id}` : `/analysis/${id}`)}
    />
  );
});
