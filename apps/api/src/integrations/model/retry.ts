const MAX_ATTEMPTS = 3;
const FIRST_DELAY_MS = 250;
const MAX_DELAY_MS = 8000;

export class Stall extends Error {
  override message = 'The model sent nothing within MODEL_STALL_MS';
}

export class Rejection extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterMs: number,
    body: string,
  ) {
    super(`${status} ${body}`);
  }
}

const isPassing = (status: number) => [408, 409, 429].includes(status) || status >= 500;

/** How long to wait before calling again, or undefined to give up. */
export function retryDelayMs(error: unknown, attempt: number, requestChanged: boolean) {
  if (attempt >= MAX_ATTEMPTS) return undefined;
  if (requestChanged) return 0;
  // The reader has already sat through the stall, so it gets one more try, at once.
  if (error instanceof Stall) return attempt === 1 ? 0 : undefined;

  if (error instanceof Rejection && !isPassing(error.status)) return undefined;
  const askedMs = error instanceof Rejection ? error.retryAfterMs : 0;
  const backOffMs = FIRST_DELAY_MS * 2 ** (attempt - 1) * (1 + Math.random());
  return Math.min(askedMs > 0 ? askedMs : backOffMs, MAX_DELAY_MS);
}
