import type { Language } from '@wontak/contracts/common';
import type { ParsedInput, Route, RouteEvent, RouteReply, StreamRoute } from '@wontak/contracts/route';
import type { Context } from 'hono';
import { breather } from '../lib/breather';
import { startEventStream, type EventSink } from './event-stream';
import { readInput } from './read-input';

export interface Session {
  userId: string;
  tokenHash: string;
  consented: boolean;
}

/** What the middleware has learned about the caller. `session` is unset on public routes. */
export interface CallerVariables {
  Variables: { language: Language; clientIp: string; session: Session };
}

interface RequestFacts {
  language: Language;
  clientIp: string;
  /** The `Idempotency-Key` of an edit that the app may send more than once. */
  editKey: string | undefined;
}

export type Call<R extends Route> = ParsedInput<R> &
  RequestFacts &
  (R extends { access: 'public' } ? unknown : Session);

export interface Endpoint {
  route: Route;
  respond(context: Context<CallerVariables>): Promise<Response>;
}

async function readCall<R extends Route>(route: R, context: Context<CallerVariables>) {
  const { language, clientIp, session } = context.var;
  const editKey = context.req.header('Idempotency-Key');
  return { ...(await readInput(route, context.req)), ...session, language, clientIp, editKey } as Call<R>;
}

export function endpoint<R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R>>,
): Endpoint {
  return {
    route,
    async respond(context) {
      const reply = await handle(await readCall(route, context));
      return route.reply ? context.json(reply as object) : context.body(null, 204);
    },
  };
}

/** `prepare` may still refuse with a status. The function that it returns produces the stream. */
export function streamEndpoint<R extends StreamRoute>(
  route: R,
  prepare: (call: Call<R>) => Promise<(sink: EventSink<RouteEvent<R>>) => Promise<void>>,
): Endpoint {
  let preparing = 0;
  return {
    route,
    async respond(context) {
      const call = await readCall(route, context);
      preparing++;
      const toResponse = startEventStream(context, await prepare(call).finally(() => preparing--));
      // In a crowd, the others' work gets under way first. That delays this stream's first events, but not its result.
      if (preparing) await breather({ leastMs: 25, mostMs: 1000 });
      return toResponse();
    },
  };
}
