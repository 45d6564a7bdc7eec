import type { ParsedInput, Route, RouteEvent, RouteReply, StreamRoute } from '@wontak/contracts/route';
import { BackendError } from '@/lib/backend/failure';
import type { Records } from './records';

export const refusal = (status: number, code: string, message = code) =>
  new BackendError({ status, code, message });

export const notFound = () => refusal(404, 'not_found', 'We could not find that.');

export const handle = <R extends Route>(
  route: R,
  answer: (records: Records, input: ParsedInput<R>) => RouteReply<R>,
) => ({
  route,
  answer,
});

/** A hang-up ends the generator, so its `finally` is where a server would notice. */
export const handleStream = <R extends StreamRoute>(
  route: R,
  answer: (records: Records, input: ParsedInput<R>) => AsyncGenerator<RouteEvent<R>>,
) => ({ route, answer });
