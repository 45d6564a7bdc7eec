import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Route, RouteInput, RouteReply } from '@wontak/contracts/route';
import { failureOf, type Failure } from '../backend/failure';
import { joinedPages, openingFromDevice, savingReplies, wholeReply } from '../offline/saved-query';
import { callBackend, type CallDispatch } from './backend-calls';

const baseQuery: BaseQueryFn<{ route: Route; input: object }, unknown, Failure> = (
  { route, input },
  { dispatch, signal },
) =>
  (dispatch as CallDispatch)(callBackend(route, input as RouteInput<Route>, { signal })).then(
    (data) => ({ data: data ?? null }),
    (error) => ({ error: failureOf(error) }),
  );

/** Opening a screen shows what is cached and, if that is older than this, fetches again. */
const FRESH_SECONDS = 5;

export const api = createApi({
  baseQuery,
  tagTypes: ['route'],
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});

// Typed as one fixed key, so that the endpoint keeps its types when it is looked up again.
const nameOf = (route: Route) => `${route.method} ${route.path}` as 'endpoint';
const tagOf = (route: Route) => ({ type: 'route' as const, id: nameOf(route) });

/** An action that makes every cached reply of these routes be fetched again. */
export const refetchRoutes = (...routes: Route[]) => api.util.invalidateTags(routes.map(tagOf));

export const refetchEverything = () => api.util.invalidateTags(['route']);

/** With `saved`, its replies (or those that pass the test) are kept on the device, and `useQuery` opens from them. */
export function defineQuery<R extends Route>(
  route: R,
  { saved }: { saved?: true | ((reply: RouteReply<R>) => boolean) } = {},
) {
  const name = nameOf(route);
  const form = saved && wholeReply(saved);
  const endpoint = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<RouteReply<R>, RouteInput<R>>({
        query: (input) => ({ route, input }),
        providesTags: [tagOf(route)],
        onQueryStarted: form && savingReplies(route, form),
      }),
    }),
  }).endpoints[name];
  return form ? { ...endpoint, useQuery: openingFromDevice(route, form, endpoint.useQuery) } : endpoint;
}

/** For a route that takes `query.cursor` and answers `{items, next}`. To be `saved`, its items need an `id`. */
export function definePagedQuery<R extends Route>(route: R, { saved }: { saved?: true } = {}) {
  const name = nameOf(route);
  const endpoint = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.infiniteQuery<
        RouteReply<R> & { next: string | null },
        RouteInput<R> & { query: object },
        string | null
      >({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
        query: ({ queryArg, pageParam }) => ({
          route,
          input: { ...queryArg, query: { ...queryArg.query, cursor: pageParam ?? undefined } },
        }),
        providesTags: [tagOf(route)],
        onQueryStarted: saved && savingReplies(route, joinedPages),
      }),
    }),
  }).endpoints[name];
  return saved
    ? { ...endpoint, useInfiniteQuery: openingFromDevice(route, joinedPages, endpoint.useInfiniteQuery) }
    : endpoint;
}

export function defineMutation<R extends Route>(route: R, { refetches = [] }: { refetches?: Route[] } = {}) {
  const name = nameOf(route);
  return api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.mutation<RouteReply<R>, RouteInput<R>>({
        query: (input) => ({ route, input }),
        invalidatesTags: refetches.map(tagOf),
      }),
    }),
  }).endpoints[name];
}
