import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** A model server's refusal may echo the whole prompt, which begins with our own rules. */
const MESSAGE_LENGTH = 400;

/** Keeps only what is safe: a failed query's own message lists its parameters, which are users' data. */
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { message: String(error) };
  // PostgreSQL quotes a value that it cannot read.
  const quotesValue = error instanceof pg.DatabaseError && error.code?.startsWith('22');
  const message = (quotesValue ? error.message.replace(/".*"/s, '…') : error.message).slice(
    0,
    MESSAGE_LENGTH,
  );
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message,
    stack: error.stack?.replace(error.message, () => message),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, serializers: { error: describeError } }, destination);
