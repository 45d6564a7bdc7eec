import { readPhoto, savePhotoRows } from '@wontak/contracts/photo';
import { getPortfolio } from '@wontak/contracts/portfolio';
import { rowsToSave, type ReviewRow } from '@wontak/rules/photo-review';
import { refetchRoutes } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk } from '../store/root-reducer';

/** The upload, a wait behind other people's images, and the reading. */
const READING_LIMIT_MS = 90_000;

export const readScreenshot = (body: Uint8Array<ArrayBuffer>, signal: AbortSignal) =>
  callBackend(readPhoto, { body }, { signal, silenceLimitMs: READING_LIMIT_MS });

export const saveReviewed =
  (rows: ReviewRow[]): AppThunk<Promise<'saved'>> =>
  async (dispatch) => {
    await dispatch(callBackend(savePhotoRows, { body: { rows: rowsToSave(rows) } }));
    dispatch(refetchRoutes(getPortfolio));
    return 'saved';
  };
