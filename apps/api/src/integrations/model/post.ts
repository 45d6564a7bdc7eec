import { Pool, type Dispatcher } from 'undici';
import { Rejection } from './retry';

/** Hands over the model's reply as it comes, with no Node stream between: one costs more than its tokens. */
export function createPoster(baseUrl: string, apiKey: string) {
  const { origin, pathname, search } = new URL(`${baseUrl.replace(/\/$/, '')}/chat/completions`);
  // Once connected, the caller's stall timer is the only time limit.
  const pool = new Pool(origin, { headersTimeout: 0, bodyTimeout: 0 });
  const request = {
    method: 'POST',
    path: pathname + search,
    headers: {
      authorization: `Bearer ${apiKey}`,
      'content-type': 'application/json',
      'user-agent': 'Wontak',
    },
  };

  return (body: object, onReceived: (received: Buffer) => void) => {
    let controller: Dispatcher.DispatchController | undefined;
    let abortedBy: Error | undefined;
    let fail: (error: Error) => void;
    const ended = new Promise<void>((resolve, reject) => {
      fail = reject;
      let onData = onReceived;
      let onEnd = resolve;
      pool.dispatch(
        { ...request, body: JSON.stringify(body) },
        {
          onRequestStart(started) {
            controller = started;
            if (abortedBy) controller.abort(abortedBy);
          },
          onResponseStart(_, status, headers) {
            // An interim 1xx is followed by the real status.
            if (status <= 200) return;
            const complaint: Buffer[] = [];
            onData = (received) => complaint.push(received);
            onEnd = () =>
              reject(
                new Rejection(
                  status,
                  Number(headers['retry-after']) * 1000,
                  Buffer.concat(complaint).toString(),
                ),
              );
          },
          onResponseData(running, received) {
            try {
              onData(received);
            } catch (error) {
              running.abort(error as Error);
            }
          },
          onResponseEnd: () => onEnd(),
          onResponseError: (_, error) => reject(error),
        },
      );
    });

    function abort(reason: Error) {
      fail((abortedBy = reason));
      controller?.abort(reason);
    }
    return { ended, abort };
  };
}
