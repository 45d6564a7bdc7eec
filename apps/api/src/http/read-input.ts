import type { ParsedInput, Route } from '@wontak/contracts/route';
import type { HonoRequest } from 'hono';
import type { z } from 'zod';
import { notJson } from './common-refusals';
import { invalidInput } from './invalid-input';

function parse(schema: z.ZodType, given: unknown) {
  const parsed = schema.safeParse(given);
  const [issue] = parsed.error?.issues ?? [];
  if (issue) throw invalidInput(issue, given);
  return parsed.data;
}

async function readBody(route: Route, request: HonoRequest): Promise<unknown> {
  try {
    const bytes = new Uint8Array(await request.arrayBuffer());
    return route.upload ? bytes : JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // A body that was cut short ends here too, though nobody is left to read the refusal.
    throw notJson();
  }
}

export async function readInput<R extends Route>(route: R, request: HonoRequest) {
  return {
    params: route.params && parse(route.params, request.param()),
    query: route.query && parse(route.query, request.query()),
    body: route.body && parse(route.body, await readBody(route, request)),
  } as ParsedInput<R>;
}
