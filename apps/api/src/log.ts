import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Keeps only what is safe: a failed query's own message lists its parameters, which are users' data. */
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, serializers: { error: describeError } }, destination);
