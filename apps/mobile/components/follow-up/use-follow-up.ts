import { skipToken } from '@reduxjs/toolkit/query';
import type { WatchedCondition } from '@wontak/contracts/conditions';
import { listConversations, type Conversation } from '@wontak/contracts/conversations';
import { getFollowUp } from '@wontak/contracts/follow-up';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { selectSavedReply } from '@/lib/offline/replies';
import { wholeHistory } from '@/lib/queries/conversations';
import { followUpQuery, markRevisitedMutation } from '@/lib/queries/follow-up';
import { useAppSelector, useOnline } from '@/lib/store/hooks';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';
import { useRefresh } from '@/lib/store/use-refresh';

const shownRoutes = [getFollowUp];

const settledCount = (conditions: WatchedCondition[]) =>
  conditions.filter(({ settledAt }) => settledAt).length;

/** Offline, History's saved row may know of a condition that was met after the debate was saved. */
function useNewestConditions(id: string | undefined, known: WatchedCondition[] = []) {
  const listed = useAppSelector(
    (state) =>
      selectSavedReply(state, listConversations, wholeHistory)?.value.items.find((row) => row.id === id)
        ?.conditions,
  );
  return listed && settledCount(listed) > settledCount(known) ? listed : known;
}

/** What has happened since a finished debate, kept current while in view. Showing a met condition marks it as seen. */
export function useFollowUp(debate: Conversation | undefined) {
  const id = debate?.conclusion ? debate.id : undefined;
  const inView = useIsFocused();
  const online = useOnline();
  const { currentData: followUp } = followUpQuery.useQuery(id ? { params: { id } } : skipToken, {
    refetchOnMountOrArgChange: true,
    ...usePolling(QUOTES_EVERY_MS),
  });
  useRefresh(shownRoutes);

  const [markSeen] = markRevisitedMutation.useMutation();
  const metCount = followUp?.conditions.filter(({ state }) => state === 'met').length;
  useEffect(() => {
    if (id && metCount && inView && online) void markSeen({ params: { id } });
  }, [id, metCount, inView, online, markSeen]);

  const conditions = useNewestConditions(id, (followUp ?? debate?.conclusion)?.conditions);
  return { followUp, conclusion: debate?.conclusion ? { ...debate.conclusion, conditions } : null };
}
