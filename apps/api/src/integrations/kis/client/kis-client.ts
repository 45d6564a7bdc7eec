import pRetry from 'p-retry';
import { createTokenKeeper } from '../../broker/token-keeper';
import { issueToken, type TokenOptions } from './access-token';
import { KisError, type KisFault } from './kis-error';
import { readCalls, type ReadCall } from './read-calls';
import { send, type KisReply } from './send';

const MAX_PAGES = 100;
// The three waits add up to just over a second, which is the window of KIS's rate limit.
const BACK_OFF = { retries: 3, minTimeout: 150, factor: 2 };
const ONCE_MORE = { retries: 1, minTimeout: 0 };

type Query = Record<string, string>;

interface KisClientOptions extends TokenOptions {
  /** Resolves when the next call on this key may be made. */
  pace(): Promise<void>;
  timeoutMs?: number;
}

const isFault = (error: unknown, fault: KisFault) => error instanceof KisError && error.fault === fault;

const retryOn = <Result>(fault: KisFault, schedule: typeof ONCE_MORE, attempt: () => Promise<Result>) =>
  pRetry(attempt, { ...schedule, shouldRetry: ({ error }) => isFault(error, fault) });

/** Makes the listed read calls with one key, the operator's or a user's. */
export function createKisClient({ pace, timeoutMs = 4000, ...options }: KisClientOptions) {
  const { baseUrl, credentials } = options;
  const tokens = createTokenKeeper(options, () => issueToken(options, timeoutMs));

  async function attempt(call: ReadCall, query: Query, continued: boolean) {
    const { path, trId } = readCalls[call];
    // The token comes first: calls that waited for it after their slots would all leave at once.
    const token = await tokens.current();
    await pace();
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      authorization: `Bearer ${token.value}`,
      appkey: credentials.appKey,
      appsecret: credentials.appSecret,
      tr_id: trId,
      tr_cont: continued ? 'N' : '',
      custtype: 'P',
    };
    try {
      return await send(`${baseUrl}${path}?${new URLSearchParams(query)}`, { headers }, timeoutMs);
    } catch (error) {
      if (isFault(error, 'token')) tokens.markRefused(token);
      throw error;
    }
  }

  const readPage = (call: ReadCall, query: Query, continued: boolean) =>
    retryOn('token', ONCE_MORE, () => retryOn('passing', BACK_OFF, () => attempt(call, query, continued)));

  async function readPages(call: ReadCall, query: Query) {
    const pages: KisReply[] = [];
    while (pages.length < MAX_PAGES) {
      const { reply, hasMore } = await readPage(
        call,
        { ...query, ...cursorOf(pages.at(-1)) },
        pages.length > 0,
      );
      pages.push(reply);
      if (!hasMore) return pages;
    }
    throw new KisError('request', 'TOO_MANY_PAGES', `${call} has more than ${MAX_PAGES} pages`);
  }

  return {
    get: async (call: ReadCall, query: Query) => (await readPage(call, query, false)).reply,
    /** Every page or an error, never a part. */
    getPages: (call: ReadCall, query: Query) => retryOn('changed', ONCE_MORE, () => readPages(call, query)),
  };
}

export type KisClient = ReturnType<typeof createKisClient>;

const cursorOf = (page: KisReply = {}): Query =>
  Object.fromEntries(
    Object.entries(page)
      .filter(([field]) => field.startsWith('ctx_area_'))
      .map(([field, value]) => [field.toUpperCase(), String(value)]),
  );
