import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/file-stack';
import { createDevice, until } from './device';

const stack = await stackForFile();
const stock = { symbol: '005930', market: 'KRX', name: '삼성전자', englishName: 'Samsung', sector: null };
const lot = (quantity, id = randomUUID()) => ({ id, stock, quantity, avgCost: '70000', currency: 'KRW' });
const won = (krw) => ({ krw, usd: '0' });

async function start() {
  const user = await stack.signIn();
  const device = createDevice(stack, user);
  const onServer = async () => (await user.get('/portfolio')).body;
  return { user, device, onServer, app: await device.open() };
}

/** Holds back the next reply to this path, after the server has made it. */
function delayReply(device, path) {
  return new Promise((onHeld) => {
    device.beforeReply = (route) => {
      if (route.path !== path) return undefined;
      device.beforeReply = () => undefined;
      return new Promise((release) => onHeld(release));
    };
  });
}

test('a fresh refusal goes back to the form, and is neither shown nor kept', async () => {
  const { app } = await start();
  await expect(app.dispatch(app.editHolding(lot('0.5')))).rejects.toMatchObject({
    failure: { status: 400, message: expect.stringContaining('whole shares') },
  });
  expect(app.shown().holdings).toEqual([]);
  expect((await app.restart()).getState().edits).toEqual([]);
});

test('a waiting edit of a row deleted elsewhere is undone and reported, and the next one is still sent', async () => {
  const { app, user, onServer } = await start();
  const row = lot('1');
  await app.dispatch(app.editHolding(row));
  await until(() => expect(app.getState().edits).toEqual([]));
  app.setConnected(false);
  expect(await app.dispatch(app.editHolding(lot('2', row.id)))).toBe('queued');
  await app.dispatch(app.editCash(won('5')));
  expect(app.shown()).toMatchObject({
    holdings: [{ quantity: '2', waiting: true }],
    cash: { waiting: true },
  });

  await user.delete(`/holdings/${row.id}`);
  app.setConnected(true);
  await until(() => expect(app.shown()).toMatchObject({ holdings: [], cash: { krw: '5', waiting: false } }));
  expect(await onServer()).toMatchObject({ holdings: [], cash: { krw: '5' } });
  expect((await app.restart()).refused()).toMatchObject([
    { subject: { en: 'Samsung' }, reason: 'That holding has been deleted.' },
  ]);
});

test('an edit whose reply was lost is sent again by itself, and does not undo a later change', async () => {
  const { app, device, user, onServer } = await start();
  device.editFaults.push('lost-reply');
  const held = delayReply(device, '/cash');
  const outcome = app.dispatch(app.editCash(won('1')));
  const release = await held;
  await user.put('/cash', won('2'));
  release();
  expect(await outcome).toBe('queued');
  await until(() => expect(app.shown().cash).toMatchObject({ krw: '2', waiting: false }));
  expect((await onServer()).cash.krw).toBe('2');
});

test('a reply that never ends, even when aborted, does not hold up the queue', async () => {
  const { app, device, onServer } = await start();
  const held = delayReply(device, '/cash');
  void app.dispatch(app.editCash(won('1')));
  await held;
  app.setConnected(false);
  await app.dispatch(app.editCash(won('2')));

  app.setConnected(true);
  await until(() => expect(app.waiting()).toEqual([]));
  expect((await onServer()).cash.krw).toBe('2');
});

test('a slow older reply never hides an acknowledged edit', async () => {
  const { app, device } = await start();
  const held = delayReply(device, '/portfolio');
  app.dispatch(app.refetchEverything());
  const release = await held;

  const seen = [];
  app.subscribe(() => seen.at(-1) !== app.shown().cash.krw && seen.push(app.shown().cash.krw));
  await app.dispatch(app.editCash(won('7')));
  await until(() => expect(app.waiting()).toEqual([]));
  release();
  await until(() => expect(app.getState().edits).toEqual([]));
  expect(seen.slice(seen.indexOf('7'))).toEqual(['7']);
});

test('two tabs keep each other’s edits, in the order in which they were made', async () => {
  const { app: first, device, onServer } = await start();
  first.setConnected(false);
  const second = await device.open();
  await first.dispatch(first.editCash(won('1')));
  await second.dispatch(second.editHolding(lot('3')));
  await second.dispatch(second.editCash(won('2')));
  await first.dispatch(first.editCash(won('3')));
  second.kill();

  first.setConnected(true);
  await until(() => expect(first.waiting()).toEqual([]));
  expect(await onServer()).toMatchObject({ holdings: [{ quantity: '3' }], cash: { krw: '3' } });
});

test('edits outlast an expired session, unseen and unsent by whoever signs in meanwhile', async () => {
  const { app, device, user, onServer } = await start();
  app.setConnected(false);
  await app.dispatch(app.editCash(won('9')));
  device.editFaults.push(401);
  app.setConnected(true);
  await until(() => expect(app.getState().session.status).toBe('expired'));

  const other = await stack.signIn();
  const seen = new Set();
  const stopWatching = app.subscribe(() => seen.add(app.shown()?.cash.krw));
  await app.signIn(other);
  await until(() => expect([...device.disk.values()].join()).not.toContain(user.email));
  await app.dispatch(app.clearDevice());
  stopWatching();
  expect([...seen]).toEqual([undefined, '0']);
  expect((await other.get('/portfolio')).body.cash.krw).toBe('0');

  await app.signIn(user);
  await until(async () => expect((await onServer()).cash.krw).toBe('9'));
});

test('clearing the device leaves nothing of the account, even with an edit on its way', async () => {
  const { app, device, user } = await start();
  const held = delayReply(device, '/cash');
  const outcome = app.dispatch(app.editCash(won('1')));
  const release = await held;
  await app.dispatch(app.clearDevice());
  release();
  await outcome;
  expect(JSON.stringify([...device.disk])).not.toContain(user.id);
  expect(device.token).toBeNull();
});

test('damage to everything else on the device costs no edit', async () => {
  const { app, device, user, onServer } = await start();
  app.setConnected(false);
  await app.dispatch(app.editCash(won('4')));
  app.kill();
  for (const key of device.disk.keys()) if (!key.startsWith('wontak.edit:')) device.disk.set(key, '{"vers');
  device.disk.set(`wontak.edit:${user.id}/damaged`, '[');

  device.connected = true;
  await device.open();
  await until(async () => expect((await onServer()).cash.krw).toBe('4'));
});

test('on a full disk replies make room for edits, and then a new edit is refused and the others kept', async () => {
  const { app, device, onServer } = await start();
  app.setConnected(false);
  await until(() =>
    expect([...device.disk.keys()].filter((key) => key.startsWith('wontak.reply:'))).toHaveLength(4),
  );
  device.fillDisk();

  const outcomes = [];
  for (const krw of ['1', '2', '3', '4', '5', '6'])
    outcomes.push(await app.dispatch(app.editCash(won(krw))).catch(({ failure }) => failure.code));
  expect([...new Set(outcomes)]).toEqual(['queued', 'no_room']);

  device.connected = true;
  await app.restart();
  await until(async () => expect((await onServer()).cash.krw).toBe(String(outcomes.indexOf('no_room'))));
});
