import type { z } from 'zod';

/** One call of the API. The server validates with it and the app calls with it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/v1`, with `:name` for each of `params`. */
  path: string;
  /** Left out, the call needs a signed-in user who has consented. */
  access?: 'public' | 'beforeConsent';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the body is raw bytes and not JSON. */
  upload?: { maxBytes: number };
  /** Left out, the reply is 204. */
  reply?: z.ZodType;
}

/** A call answered with server-sent events, each named after its `type`. */
export interface StreamRoute extends Omit<Route, 'reply'> {
  events: z.ZodType<{ type: string }>;
}

type InputPart = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = { [Part in keyof R & InputPart]: z.input<R[Part]> };
export type ParsedInput<R extends Route> = { [Part in keyof R & InputPart]: z.output<R[Part]> };
export type RouteReply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : void;
export type RouteEvent<R extends StreamRoute> = z.output<R['events']>;

export const defineRoute = <const R extends Route>(route: R) => route;
export const defineStream = <const R extends StreamRoute>(route: R) => route;
