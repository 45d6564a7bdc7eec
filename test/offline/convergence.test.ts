import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/file-stack';
import { createDevice, until } from './device';

const stack = await stackForFile();
const stock = { symbol: '005930', market: 'KRX', name: '삼성전자', englishName: null, sector: null };
const HALF_A_SHARE = '0.5';

const amount = fc.integer({ min: 1, max: 9999 }).map(String);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      edit: fc.constantFrom('add', 'change', 'note', 'remove', 'cash', 'invalid'),
      row: fc.nat(),
      amount,
    }),
  },
  { weight: 3, arbitrary: fc.record({ fault: fc.constantFrom('lost-reply', 'crash', 401, 429, 500, 503) }) },
  { weight: 2, arbitrary: fc.record({ connected: fc.boolean() }) },
  { weight: 1, arbitrary: fc.constant({ restart: true }) },
);

const essenceOf = ({ holdings, cash }) => ({
  rows: Object.fromEntries(holdings.map(({ id, quantity, note }) => [id, { quantity, note }])),
  krw: cash.krw,
});

const editsEverStored = ({ writes }) => new Set(writes.filter((key) => key.startsWith('wontak.edit:'))).size;

/** The edit's thunk, and what it does to `expected` unless its form is told that it was refused. */
function plan(app, expected, { edit, row, amount }) {
  const ids = Object.keys(expected.rows);
  const existing = edit !== 'add' && ids[row % ids.length];
  const id = existing || randomUUID();
  const holding = (quantity) => app.editHolding({ id, stock, quantity, avgCost: '70000', currency: 'KRW' });

  if (edit === 'invalid') return [holding(HALF_A_SHARE), () => expected.undone++];
  if (edit === 'cash') return [app.editCash({ krw: amount, usd: '0' }), () => (expected.krw = amount)];
  if (edit === 'note' && existing)
    return [app.editNote({ id, note: amount }), () => (expected.rows[id].note = amount)];
  if (edit === 'remove' && existing) return [app.removeHolding({ id }), () => delete expected.rows[id]];
  return [holding(amount), () => (expected.rows[id] = { note: '', ...expected.rows[id], quantity: amount })];
}

async function live(steps) {
  const user = await stack.signIn();
  const device = createDevice(stack, user);
  const expected = { rows: {}, krw: '0', undone: 0 };
  const expectedEssence = () => ({ rows: expected.rows, krw: expected.krw });
  let app = await device.open();

  const isUsable = () => setImmediate().then(() => app.isAlive() && app.selectUserId(app.getState()));
  async function recover() {
    while (!(await isUsable())) {
      if (app.isAlive()) {
        app.setConnected(true);
        await app.signIn(user);
      } else app = await device.open();
    }
  }

  for (const next of steps) {
    if ('fault' in next) device.editFaults.push(next.fault);
    if ('connected' in next) app.setConnected(next.connected);
    if ('restart' in next) app.kill();
    if ('edit' in next) {
      const [thunk, takeEffect] = plan(app, expected, next);
      const storedBefore = editsEverStored(device);
      const answered = app.dispatch(thunk).catch(({ failure }) => failure.status);
      // A crash before the form has its answer keeps the edit only if it had been stored.
      const crashed = app.killed.then(() => (editsEverStored(device) > storedBefore ? 'queued' : 'unmade'));
      const outcome = await Promise.race([answered, crashed]);
      if (outcome === 'saved' || outcome === 'queued') takeEffect();
      else expect([400, 401, 429, 'unmade']).toContain(outcome);
    }
    await recover();
    if (!app.waiting().some(({ change }) => change.quantity === HALF_A_SHARE))
      expect(essenceOf(app.shown())).toEqual(expectedEssence());
  }

  device.editFaults.length = 0;
  await until(async () => {
    await recover();
    app.setConnected(true);
    app.dispatch(app.sendingUrged());
    expect(app.waiting()).toEqual([]);
  });
  app.dispatch(app.refetchEverything());
  await until(() => expect(app.selectShownEdits(app.getState())).toEqual([]));

  expect(essenceOf((await user.get('/portfolio')).body)).toEqual(expectedEssence());
  expect(essenceOf(app.shown())).toEqual(expectedEssence());
  expect(app.refused()).toHaveLength(expected.undone);
  app.kill();
}

test('whatever befalls the edits, the app shows them all along and ends equal to the server', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 30 }), live), {
    seed: 20270107,
    numRuns: 25,
    endOnFailure: true,
  }));
