import { skipToken } from '@reduxjs/toolkit/query';
import type { Conversation } from '@wontak/contracts/conversations';
import { getFollowUp } from '@wontak/contracts/follow-up';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { followUpQuery, markRevisitedMutation } from '@/lib/queries/follow-up';
import { useOnline } from '@/lib/store/hooks';
import { QUOTES_EVERY_MS, usePolling } from '@/lib/store/use-polling';
import { useRefresh } from '@/lib/store/use-refresh';

const shownRoutes = [getFollowUp];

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
  return followUp;
}
