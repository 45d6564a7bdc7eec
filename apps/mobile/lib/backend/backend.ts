import type { Language } from '@wontak/contracts/common';
import type { Route, RouteEvent, RouteInput, RouteReply, StreamRoute } from '@wontak/contracts/route';

export interface Caller {
  token: string | null;
  language: Language;
  signal: AbortSignal;
  /** The server applies an edit once, however often it is sent under this key. */
  editKey?: string;
}

interface StreamListener<Event> {
  onEvent(event: Event): void;
  /** Called whenever anything arrives, heartbeats included. */
  onActivity(): void;
}

/** The app's only way to the server. A refusal rejects with a `BackendError`; any other rejection means offline. */
export interface Backend {
  call<R extends Route>(route: R, input: RouteInput<R>, caller: Caller): Promise<RouteReply<R>>;
  /** Resolves when the server ends the stream. */
  stream<R extends StreamRoute>(
    route: R,
    input: RouteInput<R>,
    caller: Caller & StreamListener<RouteEvent<R>>,
  ): Promise<void>;
}
