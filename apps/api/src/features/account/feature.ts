import { getMe, giveConsent } from '@wontak/contracts/account';
import type { Core } from '../../core';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { readProfile, recordConsent } from './profile';

export const accountFeature = (core: Core): Feature => ({
  endpoints: [
    endpoint(getMe, ({ userId }) => readProfile(core, userId)),
    endpoint(giveConsent, async ({ userId }) => {
      await recordConsent(core, userId);
      return readProfile(core, userId);
    }),
  ],
});
