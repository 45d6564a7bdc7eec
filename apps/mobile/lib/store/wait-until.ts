import { addListener, type Dispatch } from '@reduxjs/toolkit';

/** A thunk that resolves once `holds` is true, now or after some action. */
export const waitUntil = (holds: () => boolean) => async (dispatch: Dispatch) => {
  if (holds()) return;
  await new Promise((resume) =>
    dispatch(addListener({ predicate: holds, effect: (_, { unsubscribe }) => resume(unsubscribe()) })),
  );
};
