import type { ErrorReply } from '@wontak/contracts/common';

/** Why a call did not succeed, as plain data that the store can hold. */
export type Failure = ErrorReply['error'] & { status: number };

/** No answer came: there is no network, or the server is out of reach or too slow. */
export const OFFLINE: Failure = { status: 0, code: 'offline', message: '' };

export class BackendError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

/** Reads whatever a call, a query or a mutation failed with. */
export function failureOf(error: unknown): Failure {
  if (error instanceof BackendError) return error.failure;
  if (error && typeof error === 'object' && 'status' in error && 'code' in error) return error as Failure;
  return { status: 500, code: 'internal', message: '' };
}

export const isOffline = (error: unknown) => failureOf(error).code === OFFLINE.code;

/** What a link names does not exist. An id or a symbol that is not even well formed is a 400. */
export const isMissing = (error: unknown) => [400, 404].includes(failureOf(error).status);
