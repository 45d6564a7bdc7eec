import { expect, test } from 'vitest';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const undecided = await stack.signIn({ consent: false });
const routes = stack.api.endpoints.map(({ route }) => route);

test('only signing in and who runs the service are open to the public', () => {
  const open = routes.filter(({ access, path }) => access === 'public' && !path.startsWith('/auth/'));
  expect(open.map(({ path }) => path)).toEqual(['/operator']);
});

test.for(routes.filter(({ access }) => access !== 'public'))(
  '$method $path needs a session',
  async ({ method, path }) => {
    expect((await stack.guest.request(method, path)).status).toBe(401);
  },
);

test.for(routes.filter(({ access }) => !access))('$method $path needs consent', async ({ method, path }) => {
  expect((await undecided.request(method, path)).status).toBe(403);
});
