import { deleteMe, getMe, updateMe } from '@wontak/contracts/account';
import { clearDevice } from '../offline/clear-device';
import { refetchRoutes } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk } from '../store/root-reducer';

export const renameUser =
  (displayName: string): AppThunk<Promise<'saved'>> =>
  async (dispatch) => {
    await dispatch(callBackend(updateMe, { body: { displayName } }));
    dispatch(refetchRoutes(getMe));
    return 'saved';
  };

/** The device is cleared only once the server has deleted the account. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(callBackend(deleteMe, {}));
  await dispatch(clearDevice());
};
