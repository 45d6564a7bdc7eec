import type { ConversationSummary } from '@wontak/contracts/conversations';
import { formatDay } from '@wontak/rules/format-date';
import { daysBetween, seoulDay, seoulTime } from '@wontak/rules/seoul';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { memo } from 'react';
import { useAppSelector } from '@/lib/store/hooks';
import { selectRun } from '@/lib/store/runs';
import { useLanguage } from '@/lib/text/i18n';
import { useToday } from '@/lib/use-today';
import { useAnalysisText } from '../analysis/text';
import { FollowUpLine } from '../follow-up/FollowUpLine';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from './StatusPill';
import { useHistoryText } from './text';

function useWhen(instant: Date) {
  const t = useHistoryText();
  const language = useLanguage();
  const today = useToday();
  const day = seoulDay(instant);
  const recent = (['today', 'yesterday'] as const)[daysBetween(day, today)];
  if (recent) return t(recent);
  return formatDay(day, language, { withYear: day.slice(0, 4) !== today.slice(0, 4) });
}

export const HistoryRow = memo(function HistoryRow({ conversation }: { conversation: ConversationSummary }) {
  const { id, kind, stock, symbol, status, judgment, createdAt } = conversation;
  const language = useLanguage();
  const analysisText = useAnalysisText();
  const when = useWhen(new Date(createdAt));
  // The phone knows of a dropped connection before the server does.
  const failedHere = useAppSelector((state) => selectRun(state, id)?.status === 'failed');
  const name = stock ? stockName(stock, language) : (symbol ?? analysisText('yourPortfolio'));
  const isDebate = kind === 'debate';
  return (
    <ListRow
      leading={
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
