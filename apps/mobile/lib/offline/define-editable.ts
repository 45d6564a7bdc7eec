import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Language } from '@wontak/contracts/common';
import type { Route, RouteInput, RouteReply } from '@wontak/contracts/route';
import type { z } from 'zod';
import { defineQuery } from '../store/api';
import { useAppSelector } from '../store/hooks';
import type { AppThunk, RootState } from '../store/root-reducer';
import { submitEdit, type EditOutcome } from './edit-queue';
import { selectShownEdits, type Edit } from './edits';
import { selectSavedReply } from './replies';

type EditRoute = Route & Pick<Edit, 'method'>;

interface EditKind<R extends Route, Change, View> {
  /** What the screen hands over. It is stored, so it is checked when it is read again. */
  change: z.ZodType<Change>;
  request(change: Change): RouteInput<R>;
  /** Pure. The view may already contain the edit, and must then come out the same. */
  apply(view: View, change: Change, edit: { waiting: boolean; updatedAt: string }): View;
  /** What to call it when telling the user that it was undone. */
  subject(language: Language, change: NoInfer<Change>, view: View | undefined): string;
}

const kindOf = ({ method, path }: Pick<Edit, 'method' | 'path'>) => `${method} ${path}`;

/** A saved query, for a route without input, that is shown with the queue's edits laid over it. */
export function defineEditable<Q extends Route, View>(queryRoute: Q, toView: (reply: RouteReply<Q>) => View) {
  const query = defineQuery<Route>(queryRoute, { saved: true });
  const noInput = {} as RouteInput<Route>;
  const appliers = new Map<string, (view: View, edit: Edit) => View>();

  const viewOf = weakMapMemoize((reply: unknown, edits: Edit[]) =>
    reply === undefined
      ? undefined
      : edits.reduce(
          (view, edit) => appliers.get(kindOf(edit))?.(view, edit) ?? view,
          toView(reply as RouteReply<Q>),
        ),
  );

  function select(state: RootState) {
    const live: unknown = query.select(noInput)(state).data;
    return viewOf(
      live ?? selectSavedReply<Route>(state, queryRoute, noInput)?.value,
      selectShownEdits(state),
    );
  }

  function useQuery(options?: {
    skip?: boolean;
    pollingInterval?: number;
    skipPollingIfUnfocused?: boolean;
  }) {
    const { currentData, error, isFetching, isLoading, fulfilledTimeStamp, refetch } = query.useQuery(
      noInput,
      options,
    );
    const data = viewOf(currentData, useAppSelector(selectShownEdits));
    return { data, error, isFetching, isLoading, fulfilledTimeStamp, refetch };
  }

  /** Returns the thunk that makes such an edit. It rejects with a `BackendError` when the edit is refused at once. */
  function defineEdit<R extends EditRoute, Change>(route: R, kind: EditKind<R, Change, View>) {
    appliers.set(kindOf(route), (view, { change, status, madeAt }) => {
      const stored = kind.change.safeParse(change);
      return stored.success
        ? kind.apply(view, stored.data, { waiting: status === 'waiting', updatedAt: madeAt })
        : view;
    });
    return (change: Change): AppThunk<Promise<EditOutcome>> =>
      (dispatch, getState) => {
        const view = select(getState());
        return dispatch(
          submitEdit({
            method: route.method,
            path: route.path,
            input: kind.request(change),
            shownIn: queryRoute.path,
            change,
            subject: { ko: kind.subject('ko', change, view), en: kind.subject('en', change, view) },
          }),
        );
      };
  }

  const fetchAhead = () => query.initiate(noInput, { subscribe: false });

  return { useQuery, select, defineEdit, fetchAhead };
}
