import { ErrorReply } from '@wontak/contracts/common';
import type { Route } from '@wontak/contracts/route';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import type { Backend, Caller } from './backend';
import { BackendError } from './failure';

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

function pathOf(route: Route, { params = {}, query = {} }: Input) {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return given.length ? `${path}?${new URLSearchParams(given)}` : path;
}

export function createHttpBackend(apiUrl: string): Backend {
  async function send(route: Route, input: Input, { token, language, signal }: Caller) {
    const response = await fetch(apiUrl + pathOf(route, input), {
      method: route.method,
      signal,
      headers: {
        'Accept-Language': language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.body && { 'Content-Type': route.upload ? 'application/octet-stream' : 'application/json' }),
      },
      body: route.upload ? (input.body as BodyInit) : JSON.stringify(input.body),
    });
    if (response.ok) return response;
    // An error page that is not ours, such as a proxy's, fails to parse and so counts as offline.
    throw new BackendError({ status: response.status, ...ErrorReply.parse(await response.json()).error });
  }

  return {
    async call(route, input, caller) {
      const response = await send(route, input as Input, caller);
      return route.reply ? response.json() : undefined;
    },

    async stream(route, input, caller) {
      const { body } = await send(route, input as Input, caller);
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
