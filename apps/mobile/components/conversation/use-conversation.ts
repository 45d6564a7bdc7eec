import { skipToken } from '@reduxjs/toolkit/query';
import { failureOf } from '@/lib/backend/failure';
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
  // An id that is not even a UUID is a 400.
  const gone = !!query.error && [400, 404].includes(failureOf(query.error).status);
  const saved = gone ? undefined : query.currentData;
  return { shown: run ?? saved, saved, gone, query };
}

export type ConversationState = ReturnType<typeof useConversation>;
