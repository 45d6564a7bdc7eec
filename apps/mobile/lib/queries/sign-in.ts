import { getMe, giveConsent } from '@wontak/contracts/account';
import { listSignInProviders, signOut, startEmailSignIn, verifyEmailSignIn } from '@wontak/contracts/sign-in';
import { clearDevice } from '../offline/clear-device';
import { defineMutation, defineQuery } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk } from '../store/root-reducer';

export const providersQuery = defineQuery(listSignInProviders);
export const sendCodeMutation = defineMutation(startEmailSignIn);
export const verifyCodeMutation = defineMutation(verifyEmailSignIn);
export const consentMutation = defineMutation(giveConsent, { refetches: [getMe] });

/** The device forgets the session at once, whether or not the server can be told. */
export const endSession = (): AppThunk<Promise<void>> => (dispatch) => {
  dispatch(callBackend(signOut, {})).catch(() => undefined);
  return dispatch(clearDevice());
};
