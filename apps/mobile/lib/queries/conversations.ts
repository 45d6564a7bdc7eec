import { deleteConversation, getConversation, listConversations } from '@wontak/contracts/conversations';
import { defineMutation, definePagedQuery, defineQuery } from '../store/api';

export const historyQuery = definePagedQuery(listConversations);
export const conversationQuery = defineQuery(getConversation);
export const deleteConversationMutation = defineMutation(deleteConversation, {
  refetches: [listConversations],
});
