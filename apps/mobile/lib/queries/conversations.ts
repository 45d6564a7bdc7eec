import { deleteConversation, getConversation, listConversations } from '@wontak/contracts/conversations';
import { defineMutation, definePagedQuery, defineQuery } from '../store/api';

export const historyQuery = definePagedQuery(listConversations, { saved: true });
export const conversationQuery = defineQuery(getConversation, {
  saved: ({ status }) => status !== 'running',
});
export const deleteConversationMutation = defineMutation(deleteConversation, {
  refetches: [listConversations],
});
