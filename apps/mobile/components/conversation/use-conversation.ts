import { skipToken } from '@reduxjs/toolkit/query';
import { isMissing } from '@/lib/backend/failure';
import { conversationQuery } from '@/lib/queries/conversations';
import { useAppSelector } from '@/lib/store/hooks';
import { selectRun } from '@/lib/store/runs';

const WATCH_EVERY_MS = 2000;

/** `shown` is this device's run while there is one, and otherwise what the server has saved. It starts nothing. */
export function useConversation(id: string) {
  const run = useAppSelector((state) => selectRun(state, id));
  const input = run ? skipToken : { params: { id } };
  const runsElsewhere = conversationQuery.useQueryState(input).currentData?.status === 'running';
  const query = conversationQuery.useQuery(input, { pollingInterval: runsElsewhere ? WATCH_EVERY_MS : 0 });
  const saved = isMissing(query.error) ? undefined : query.currentData;
  return { shown: run ?? saved, saved, query };
}

export type ConversationState = ReturnType<typeof useConversation>;
