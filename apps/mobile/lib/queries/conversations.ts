import {
  deleteConversation,
  getConversation,
  listConversations,
  type Conversation,
  type ConversationSummary,
} from '@wontak/contracts/conversations';
import { saveWhenAnswered } from '../offline/save-reply';
import { api, defineMutation, definePagedQuery, defineQuery } from '../store/api';
import type { AppThunk } from '../store/root-reducer';

export const historyQuery = definePagedQuery(listConversations, { saved: true });
export const conversationQuery = defineQuery(getConversation, {
  saved: ({ status }) => status !== 'running',
});
export const deleteConversationMutation = defineMutation(deleteConversation, {
  refetches: [listConversations],
});

export const wholeHistory = { query: {} };

// The endpoints are injected, so `api` itself has no types for them.

/** For a conversation that came by another route than its query. */
export const cacheConversation =
  (value: Conversation): AppThunk =>
  (dispatch) => {
    const arg = { params: { id: value.id } };
    dispatch(api.util.upsertQueryEntries([{ endpointName: conversationQuery.name, arg, value } as never]));
    void dispatch(saveWhenAnswered(getConversation, arg, Promise.resolve(value)));
  };

export const dropFromCachedHistory = (id: string) =>
  api.util.updateQueryData(historyQuery.name as never, wholeHistory as never, (history) => {
    for (const page of (history as { pages: { items: ConversationSummary[] }[] }).pages)
      page.items = page.items.filter((item) => item.id !== id);
  });
