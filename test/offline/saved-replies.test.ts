import { getMe } from '@wontak/contracts/account';
import { getConversation, listConversations } from '@wontak/contracts/conversations';
import { getStock } from '@wontak/contracts/market';
import { getPortfolio } from '@wontak/contracts/portfolio';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/file-stack';
import { createDevice, until } from './device';

const stack = await stackForFile();
const debate = async (user, symbol) => (await user.stream('/debates', { symbol })).events[0].conversationId;
const listed = (app) => app.saved(listConversations, { query: {} }).items.map(({ id }) => id);
const savedDebate = (app, id) => app.saved(getConversation, { params: { id } });

test('debates are saved unopened, and those deleted here or elsewhere leave the device', async () => {
  const user = await stack.signIn();
  const ids = [await debate(user, 'AAPL'), await debate(user, '005930'), await debate(user, 'TSLA')];
  const [kept, deletedHere, deletedElsewhere] = ids;
  const device = createDevice(stack, user);
  const app = await device.open();
  await until(() => ids.forEach((id) => expect(savedDebate(app, id)).toBeDefined()));

  await user.delete(`/conversations/${deletedElsewhere}`);
  app.dispatch(app.refetchEverything());
  await until(() => expect(listed(app)).toHaveLength(2));
  device.beforeReply = ({ method }) => method === 'DELETE' && (device.connected = false);
  await app.dispatch(app.deleteConversationMutation.initiate({ params: { id: deletedHere } })).unwrap();
  await until(() =>
    expect(JSON.stringify([...device.disk])).not.toMatch(RegExp(`${deletedHere}|${deletedElsewhere}`)),
  );
  expect(app.historyQuery.select({ query: {} })(app.getState()).data.pages).toMatchObject([
    { items: [{ id: kept }] },
  ]);

  const reopened = await app.restart();
  expect(listed(reopened)).toEqual([kept]);
  expect(savedDebate(reopened, kept)).toEqual((await user.get(`/conversations/${kept}`)).body);
});

test('a debate is written once, as it ends, even if the network goes right then', async () => {
  const device = createDevice(stack, await stack.signIn());
  const app = await device.open();
  device.beforeReply = ({ path }) => path.endsWith('/receipt') && (device.connected = false);
  const id = await app.dispatch(app.beginDebate('AAPL', null));
  await until(() => expect(device.writes.filter((key) => key.endsWith(id))).toHaveLength(1));
  expect(device.writes.length).toBeLessThan(12);
  expect(savedDebate(await app.restart(), id).status).toBe('done');
});

test('past the size limit the oldest replies go, and the portfolio stays', async () => {
  const user = await stack.signIn();
  const device = createDevice(stack, user);
  const app = await device.open();
  const save = (symbol, characters, at) =>
    app.dispatch(
      app.replySaved(user.id, getStock, { params: { symbol } }, '가'.repeat(characters), Date.now() + at),
    );
  for (const [at, symbol] of ['A', 'B', 'C', 'D'].entries()) save(symbol, 900_000, at);
  save('TOO.LARGE', 2_300_000, 9);

  const stored = () =>
    [...device.disk.keys()]
      .flatMap((key) => key.split(user.id)[1] ?? [])
      .filter((name) => !name.includes('#'))
      .sort();
  await until(() =>
    expect(stored()).toEqual(['/conversations', '/me', '/portfolio', '/stocks/C', '/stocks/D', '/watchlist']),
  );
});

test('1,000 stocks with full Korean notes open after a restart, from values that Android can read', async () => {
  const user = await stack.signIn();
  const lot = { symbol: '005930', market: 'KRX', quantity: '1', avgCost: '1', currency: 'KRW' };
  await user.put(`/holdings/${crypto.randomUUID()}`, { ...lot, note: '가나다📈'.repeat(100) });
  const { body } = await user.get('/portfolio');
  const thousand = ([row]) => Array.from({ length: 1000 }, (_, n) => ({ ...row, symbol: `${100_000 + n}` }));
  const large = { ...body, holdings: thousand(body.holdings), quotes: thousand(body.quotes) };

  const device = createDevice(stack, user);
  const app = await device.open();
  const parts = () => [...device.disk].flatMap(([key, text]) => (key.includes('/portfolio') ? text : []));
  await until(() => expect(parts()).toHaveLength(1));
  device.connected = false;
  app.dispatch(app.replySaved(user.id, getPortfolio, {}, large));
  await until(() => expect(JSON.parse(parts().join('')).value.holdings).toHaveLength(1000));
  expect(parts().every((part) => part.isWellFormed() && Buffer.byteLength(part) < 1_900_000)).toBe(true);

  const reopened = await app.restart();
  expect(reopened.saved(getPortfolio, {})).toEqual(large);

  await reopened.dispatch(reopened.clearDevice());
  expect(parts()).toEqual([]);
});

// If this fails, phones would lose what they hold at the next update. See docs/offline.md.
test('what version 1 stored still opens', async () => {
  const { token, disk } = JSON.parse(readFileSync(new URL('stored-v1.json', import.meta.url), 'utf8'));
  const device = Object.assign(createDevice(stack, { token }), {
    disk: new Map(Object.entries(disk)),
    connected: false,
  });
  const app = await device.open();

  expect(app.saved(getMe, {}).email).toBe('mina@example.com');
  expect(savedDebate(app, listed(app)[0]).conclusion.reasons).toHaveLength(3);
  expect(app.shown()).toMatchObject({
    holdings: [{ symbol: '005930', quantity: '12', note: '길게 보기', waiting: true }],
    cash: { krw: '1000000', waiting: true },
  });
  expect(app.waiting().map(({ method, path }) => `${method} ${path}`)).toEqual([
    'PUT /holdings/:id',
    'PUT /holdings/:id/note',
    'DELETE /holdings/:id',
    'PUT /cash',
  ]);
});
