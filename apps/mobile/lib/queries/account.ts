import { getMe } from '@wontak/contracts/account';
import { defineQuery } from '../store/api';

export const meQuery = defineQuery(getMe, { saved: true });
