import { ErrorReply } from '@wontak/contracts/common';
import type { Route } from '@wontak/contracts/route';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { addressOf, type CallInput } from './address';
import type { Backend, Caller } from './backend';
import { BackendError } from './failure';

export function createHttpBackend(apiUrl: string): Backend {
  async function send(route: Route, input: CallInput, { token, language, signal, editKey }: Caller) {
    const response = await fetch(apiUrl + addressOf(route, input), {
      method: route.method,
      signal,
      headers: {
        'Accept-Language': language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(editKey && { 'Idempotency-Key': editKey }),
        ...(input.body !== undefined && {
          'Content-Type': route.upload ? 'application/octet-stream' : 'application/json',
        }),
      },
      body: route.upload ? (input.body as BodyInit) : JSON.stringify(input.body),
    });
    if (response.ok) return response;
    // An error page that is not ours, such as a proxy's, fails to parse and so counts as offline.
    throw new BackendError({ status: response.status, ...ErrorReply.parse(await response.json()).error });
  }

  return {
    async call(route, input, caller) {
      const response = await send(route, input as CallInput, caller);
      return route.reply ? response.json() : undefined;
    },

    async stream(route, input, caller) {
      const { body } = await send(route, input as CallInput, caller);
      if (!body) throw new Error('The stream has no body');
      const parser = createParser({ onEvent: ({ data }) => caller.onEvent(JSON.parse(data)) });
      const reader = body.pipeThrough(new TextDecoderStream()).getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        caller.onActivity();
        parser.feed(chunk.value);
      }
    },
  };
}
