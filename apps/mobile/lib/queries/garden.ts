import { getMe } from '@wontak/contracts/account';
import { buyTrial, claimMission, getGarden, listPoints, type MissionId } from '@wontak/contracts/garden';
import { definePagedQuery, defineQuery, refetchRoutes } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk } from '../store/root-reducer';

export const gardenQuery = defineQuery(getGarden, { saved: true });
export const pointsQuery = definePagedQuery(listPoints, { saved: true });

/** Settles once the new balance is in. A refusal fetches too, since another device may have been first. */
const movingPoints =
  (call: AppThunk<Promise<unknown>>): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(call).finally(() => {
      dispatch(refetchRoutes(getGarden, getMe, listPoints));
      return dispatch(gardenQuery.initiate({}, { subscribe: false, forceRefetch: true }));
    });

export const claimPoints = (id: MissionId) => movingPoints(callBackend(claimMission, { params: { id } }));

/** One `editKey` is charged once, so trying again after a lost reply is safe. */
export const startTrial = (editKey: string) => movingPoints(callBackend(buyTrial, {}, { editKey }));
