import { checkInviteCode, getInvites } from '@wontak/contracts/invites';
import { defineMutation, defineQuery } from '../store/api';

export const invitesQuery = defineQuery(getInvites, { saved: true });
export const checkInviteMutation = defineMutation(checkInviteCode);
