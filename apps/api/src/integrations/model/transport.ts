import { Agent as HttpAgent, request, type IncomingMessage } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { Readable } from 'node:stream';
import type { ClientOptions } from 'openai';

const socketOptions = {
  // Idle sockets carry the next round's calls, and are let go before most servers would close them.
  keepAlive: true,
  maxFreeSockets: Infinity,
  timeout: 4000,
  // While a reply waits to be read, its bytes gather in the kernel and cost this process nothing.
  highWaterMark: 1,
};

/** A successful response, whose body is left as Node's own stream. */
export class StreamingResponse extends Response {
  constructor(readonly incoming: IncomingMessage) {
    super();
  }
}

/**
 * The `fetch` that the library is given. With hundreds of replies streaming at once, the built-in one's
 * web streams take about twice the processor time and memory of Node's own.
 */
export function createTransport(baseUrl: string): ClientOptions['fetch'] {
  const Agent = new URL(baseUrl).protocol === 'https:' ? HttpsAgent : HttpAgent;
  const agent = new Agent(socketOptions);

  return async (url, { method, headers, body, signal } = {}) => {
    const incoming = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = {
        agent,
        method,
        headers: Object.fromEntries(new Headers(headers)),
        signal: signal ?? undefined,
      };
      request(String(url), options, resolve).on('error', reject).end(body);
    });
    if (incoming.statusCode === 200) return new StreamingResponse(incoming);
    return new Response(Readable.toWeb(incoming), {
      status: incoming.statusCode,
      headers: incoming.headers as Record<string, string>,
    });
  };
}
