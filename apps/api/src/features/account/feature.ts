import { deleteMe, getMe, giveConsent, updateMe } from '@wontak/contracts/account';
import { getOperator, type Operator } from '@wontak/contracts/operator';
import type { Core } from '../../core';
import { endpoint } from '../../http/endpoint';
import type { Settings } from '../../settings';
import type { Feature } from '../feature';
import { deleteUser } from './deletion';
import { readProfile, recordConsent, rename } from './profile';

const operatorIn = (settings: Settings): Operator => ({
  name: settings.OPERATOR_NAME,
  registration: settings.OPERATOR_REGISTRATION,
  address: settings.OPERATOR_ADDRESS,
  contact: settings.OPERATOR_CONTACT,
  privacyOfficer: settings.PRIVACY_OFFICER,
  modelRecipient: settings.PRIVACY_MODEL_RECIPIENT,
  otherRecipients: settings.PRIVACY_OTHER_RECIPIENTS,
});

export const accountFeature = (
  deps: Core & { revokeProviderTokens(userId: string): Promise<void> },
): Feature => ({
  endpoints: [
    endpoint(getMe, ({ userId }) => readProfile(deps, userId)),
    endpoint(giveConsent, async ({ userId }) => {
      await recordConsent(deps, userId);
      return readProfile(deps, userId);
    }),
    endpoint(updateMe, async ({ userId, body }) => {
      await rename(deps, userId, body.displayName);
      return readProfile(deps, userId);
    }),
    endpoint(deleteMe, async ({ userId }) => {
      await deps.revokeProviderTokens(userId);
      await deleteUser(deps, userId);
    }),
    endpoint(getOperator, async () => operatorIn(deps.settings)),
  ],
});
