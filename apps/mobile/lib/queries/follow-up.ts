import { getFollowUp, listRevisits, markRevisited } from '@wontak/contracts/follow-up';
import { defineMutation, defineQuery } from '../store/api';
import { alertRoutes } from './alerts';

export const followUpQuery = defineQuery(getFollowUp, { saved: true });
export const revisitsQuery = defineQuery(listRevisits);
export const markRevisitedMutation = defineMutation(markRevisited, {
  refetches: [listRevisits, ...alertRoutes],
});
