import { rateLimits } from '@wontak/api/db/schema/rate-limits';
import { CALLBACK_PATH } from '@wontak/api/features/sign-in/social';
import { ErrorReply } from '@wontak/contracts/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/file-stack';
import { subscribe } from '../../support/subscribe';
import { publishWelcomeOnce } from '../../../dev/welcome-notice';
import { junkBodies, junkEncodings, mutationsOf, oddHeaders, oddLanguages } from './mutations';
import { hold, validInput } from './valid-input';

const seed = 1;
const DRAWS = 600;
const PASSING_A_ROUTE = 25;
const FAILING_A_ROUTE = 10;

const stack = await stackForFile({ settings: { PROXY_HOPS: '1', LOG_LEVEL: 'error' } });
await publishWelcomeOnce(stack.api.services);
const routes = stack.api.endpoints.map(({ route }) => route);

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const encode = (value) => encodeURIComponent(asText(value).toWellFormed());

function toRequest(route, { params, query = {}, body }, write = encode) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => write(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${write(value)}`);
  return { address: `${path}?${search.join('&')}`, body: route.upload ? body : JSON.stringify(body) };
}

/** Most mutations fail validation, so those that reach the handler are picked out, one for each parsed value. */
function mutatedRequests(route, valid) {
  if (!Object.keys(valid).length) return [];
  const passing = new Map();
  const failing = [];
  for (const input of fc.sample(mutationsOf(valid), { seed, numRuns: DRAWS })) {
    const parsed = Object.entries(input).map(([part, value]) => route[part].safeParse(value));
    if (parsed.every(({ success }) => success)) passing.set(JSON.stringify(parsed), input);
    else failing.push(input);
  }
  expect(passing.size, 'mutations that reach the handler').toBeGreaterThan(0);
  return [...[...passing.values()].slice(0, PASSING_A_ROUTE), ...failing.slice(0, FAILING_A_ROUTE)].map(
    (input) => toRequest(route, input),
  );
}

function junkRequests(route, valid) {
  const withQuery = { query: { state: '' }, ...valid };
  const encodings = route.params || route.query ? junkEncodings : ['%00%'];
  const bodies = route.body ? junkBodies : [];
  return [
    ...encodings.map((junk) => toRequest(route, withQuery, () => junk)),
    ...bodies.map((body) => ({ ...toRequest(route, valid), body })),
  ];
}

/** Reads the whole reply, and answers a stream's `closing` as the app does. */
async function readToEnd(user, response) {
  let text = '';
  for await (const chunk of response.body?.pipeThrough(new TextDecoderStream()) ?? []) {
    text += chunk;
    if (text.endsWith('{"type":"closing"}\n\n'))
      await user.post(`/conversations/${text.match(/"conversationId":"(.+?)"/)[1]}/receipt`);
  }
  return text;
}

async function send(user, route, { address, body }, headers = {}) {
  const response = await fetch(stack.apiUrl + address, {
    method: route.method,
    headers: { ...headers, Authorization: `Bearer ${user.token}` },
    body,
    redirect: 'manual',
  });
  return { status: response.status, text: await readToEnd(user, response) };
}

const PROGRAMMERS_WORDS = /undefined|NaN|\[object|Invalid input|잘못된 입력|\/\^|Error\b/;

function faultIn(route, { status, text }, language) {
  if (status >= 500) return 'a server fault';
  // A browser is sent there, and gets a page.
  if (route.path === CALLBACK_PATH) return undefined;
  if (status < 400 && route.events) return text.endsWith('{"type":"done"}\n\n') ? undefined : 'not done';
  if (status < 400) return route.reply?.safeParse(JSON.parse(text)).error && 'not the declared reply';

  const message = ErrorReply.safeParse(JSON.parse(text)).data?.error.message;
  if (!message) return 'not our error shape';
  if (PROGRAMMERS_WORDS.test(message) || message.length > 250) return 'not written for people';
  if (!(language === 'ko' ? /[가-힣]/ : /[a-z] [a-z]/).test(message)) return `not in ${language}`;
}

test.concurrent.for(routes)('$method $path stands up to bad input', async (route) => {
  const user = await stack.signIn();
  await Promise.all([subscribe(stack, user, 'premium_monthly'), hold(user)]);
  const valid = await validInput(stack, user, route);
  const requests = [...mutatedRequests(route, valid), ...junkRequests(route, valid)];
  const manners = fc.sample(fc.tuple(oddHeaders, oddLanguages), { seed, numRuns: requests.length });

  // With records of its own, since it may use them up.
  const control = await send(user, route, toRequest(route, await validInput(stack, user, route)));
  if (route.path !== CALLBACK_PATH) expect([200, 204, 409], control.text).toContain(control.status);

  const faults = [];
  for (const [index, request] of requests.entries()) {
    const [headers, [accepted, language]] = manners[index];
    const reply = await send(user, route, request, { ...headers, 'Accept-Language': accepted });
    if (reply.status === 429) await stack.db.delete(rateLimits);
    const fault = faultIn(route, reply, language);
    const sent = `${request.address} ${request.body}`.slice(0, 300);
    if (fault) faults.push(`${fault}: ${sent} gave ${reply.status} ${reply.text.slice(-300)}`);
  }
  expect({ faults, logged: stack.logLines.splice(0) }).toEqual({ faults: [], logged: [] });
  expect((await user.get('/portfolio')).status).toBeLessThan(500);
});

test('the jobs get through whatever was stored', async () => {
  for (const { name } of stack.api.jobs) await stack.runJob(name);
  expect(stack.logLines).toEqual([]);
});
