import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { sampleEvidence, sampleNow } from '../../../../../../test/support/sample-evidence';
import { gatherEvidence } from './gather';

const usual = sampleEvidence();
const never = () => new Promise(() => {});

function gatherWith(changes) {
  const market = {
    calendar: { lastCompletedSession: () => ({ date: '2027-01-07' }) },
    requireStock: async () => usual.stock,
    quotes: async () => new Map([[usual.stock.symbol, usual.quote]]),
    candles: async () => usual.candles,
    statements: async () => usual.statements,
    keyFigures: async () => usual.keyFigures,
    index: async () => usual.index,
    investorFlows: async () => usual.flows,
    headlines: async () => usual.headlines,
    dividends: async () => usual.dividends,
    splits: async () => [],
    peers: async () => [],
    ...changes,
  };
  return gatherEvidence({ market, clock: { now: () => sampleNow } }, usual.stock.symbol);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('gathering evidence', () => {
  it('goes on after 5 s without a part that hangs, which holds no other back', async () => {
    const done = vi.fn();
    gatherWith({ candles: never }).then(done);
    await vi.advanceTimersByTimeAsync(4999);
    expect(done).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(done.mock.calls).toMatchObject([
      [{ candles: undefined, statements: usual.statements, headlines: usual.headlines }],
    ]);
  });

  it('refuses after 5 s without a price', async () => {
    const refused = expect(gatherWith({ quotes: never })).rejects.toThrow('price_unavailable');
    await vi.advanceTimersByTimeAsync(5000);
    await refused;
  });

  it('spends no further call once the price is known to be missing', async () => {
    const candles = vi.fn();
    await expect(gatherWith({ quotes: async () => new Map(), candles })).rejects.toThrow('price_unavailable');
    expect(candles).not.toHaveBeenCalled();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('notices a halt that began after the listings were read', async () => {
    const { stock } = await gatherWith({
      keyFigures: async () => ({ ...usual.keyFigures, flags: ['halted'] }),
    });
    expect(stock.flags).toEqual(['halted']);
  });
});
