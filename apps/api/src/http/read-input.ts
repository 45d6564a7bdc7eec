import type { ParsedInput, Route } from '@wontak/contracts/route';
import type { HonoRequest } from 'hono';
import { z } from 'zod';
import { notJson } from './common-refusals';
import { Refusal } from './refusal';

const issueWords = { ko: z.locales.ko().localeError, en: z.locales.en().localeError };

function parse(schema: z.ZodType, given: unknown) {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const field = parsed.error.issues[0]?.path.join('.') ?? '';
  throw new Refusal(
    400,
    'invalid',
    (language) => {
      const cause = schema.safeParse(given, { error: issueWords[language] }).error?.issues[0]?.message;
      return [field, cause].filter(Boolean).join(': ');
    },
    { field },
  );
}

async function readBody(route: Route, request: HonoRequest): Promise<unknown> {
  if (route.upload) return new Uint8Array(await request.arrayBuffer());
  return request.json().catch((error: unknown) => {
    throw error instanceof SyntaxError ? notJson() : error;
  });
}

export async function readInput<R extends Route>(route: R, request: HonoRequest) {
  return {
    params: route.params && parse(route.params, request.param()),
    query: route.query && parse(route.query, request.query()),
    body: route.body && parse(route.body, await readBody(route, request)),
  } as ParsedInput<R>;
}
