import { kisPace, kisTokens } from '@wontak/api/db/schema/kis';
import { createPacer } from '@wontak/api/integrations/kis/pacer';
import { describe, expect, test } from 'vitest';
import { sampleStockBySymbol } from '../../dev/kis/catalog';
import { kisRigForFile } from '../support/kis-rig';

const rig = await kisRigForFile();
const times = (length, start) => Array.from({ length }, start);

async function expectQuote(source) {
  expect(await source.prices([sampleStockBySymbol.get('035720')])).toMatchObject([{ price: 49_650 }]);
}

describe("the operator's token", () => {
  test('is issued once for all processes, and stored sealed', async () => {
    const processes = times(3, () => rig.sources({ pool: rig.ownPool(), paceMs: 1 }));
    await Promise.all(
      processes.flatMap(Object.values).flatMap((source) => times(3, () => expectQuote(source))),
    );
    expect(rig.kis.tokenIssues).toHaveLength(1);
    const [{ sealedToken }] = await rig.db.select().from(kisTokens);
    expect(sealedToken + atob(sealedToken)).not.toContain(String(rig.kis.tokenIssues[0].issuedAt));
  });

  test('outlives a restart of both sides', async () => {
    await expectQuote(rig.sources().interactive);
    rig.restartStandIn();
    await expectQuote(rig.sources().interactive);
    expect(rig.kis.tokenIssues).toEqual([]);
  });

  test('follows the clock forwards and back without a refused call', async () => {
    const { interactive } = rig.sources();
    for (const days of [0, 1, 30, -31]) {
      rig.clock.advanceDays(days);
      await expectQuote(interactive);
    }
    expect(rig.kis.tokenIssues).toHaveLength(3);
    expect(rig.kis.calls).toHaveLength(4);
  });

  test('is replaced after the encryption key changes', async () => {
    await expectQuote(rig.sources().interactive);
    rig.clock.advanceDays(0.1);
    await expectQuote(rig.sources({ encryptionKey: 'cd'.repeat(32) }).interactive);
    expect(rig.kis.tokenIssues).toHaveLength(2);
  });
});

describe('the pacer', () => {
  test('serves a user ahead of a sweep that came first', async () => {
    const pacer = createPacer(rig.db, 'key', 20);
    const served = [];
    const call = (priority) => pacer[priority]().then(() => served.push(priority));
    const sweep = times(20, () => call('background'));
    await sweep[0];
    await Promise.all([...times(3, () => call('interactive')), ...sweep]);
    expect(served.slice(-10)).toEqual(times(10, () => 'background'));
  });

  test('gives two processes one rate between them', async () => {
    const pacers = times(2, () => createPacer(rig.ownPool(), 'key', 40));
    const start = performance.now();
    await Promise.all(pacers.flatMap((pacer) => [...times(4, pacer.interactive), pacer.background()]));
    expect(performance.now() - start).toBeGreaterThan(8.5 * 40);
  });

  test('refuses at once when the queue is too long to wait in', async () => {
    const pacer = createPacer(rig.db, 'key', 600_000);
    await pacer.interactive();
    await expect(pacer.interactive()).rejects.toMatchObject({ fault: 'busy' });
  });

  test('leaves the database alone at a pace of 0', async () => {
    await Promise.all(Object.values(rig.sources()).map(expectQuote));
    expect(await rig.db.select().from(kisPace)).toEqual([]);
  });
});
