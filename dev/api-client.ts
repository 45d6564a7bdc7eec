import type { Language } from '@wontak/contracts/common';
import { EventSourceParserStream } from 'eventsource-parser/stream';

/* eslint-disable @typescript-eslint/no-explicit-any -- Replies are read as they arrive, like any outside client would. */
type StreamEvent = { type: string } & Record<string, any>;

interface StreamOptions {
  signal?: AbortSignal;
  /** Whether to answer `closing` with the receipt, as the app does. */
  receipt?: boolean;
  onEvent?: (event: StreamEvent) => unknown;
}

/** A plain HTTP client of the API, for sample accounts, tests and benchmarks. */
export function apiClient(
  apiUrl: string,
  { token, language = 'ko' }: { token?: string; language?: Language } = {},
) {
  const request = (method: string, path: string, body?: unknown, signal?: AbortSignal) =>
    fetch(apiUrl + path, {
      method,
      signal,
      headers: {
        'Accept-Language': language,
        'Content-Type': body instanceof Uint8Array ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });

  const readReply = async (response: Response): Promise<{ status: number; body: any }> => ({
    status: response.status,
    body: response.status === 204 ? undefined : await response.json(),
  });
  const call = (method: string) => (path: string, body?: unknown) =>
    request(method, path, body).then(readReply);
  const post = call('POST');

  /** Reads a stream to its end. A refusal comes back as `status` and `body`, with no events. */
  async function stream(
    path: string,
    body: unknown,
    { signal, receipt = true, onEvent }: StreamOptions = {},
  ) {
    const events: StreamEvent[] = [];
    const response = await request('POST', path, body, signal);
    if (!response.ok || !response.body) return { ...(await readReply(response)), events };
    const messages = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    for await (const message of messages) {
      const event: StreamEvent = JSON.parse(message.data);
      events.push(event);
      await onEvent?.(event);
      if (receipt && event.type === 'closing')
        await post(`/conversations/${events[0]?.conversationId}/receipt`);
    }
    return { status: response.status, body: undefined, events };
  }

  return {
    token,
    request,
    get: call('GET'),
    post,
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    stream,
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
