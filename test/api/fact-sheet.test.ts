import { buildStockSheet } from '@wontak/api/features/conversations/sheet/stock-sheet';
import { readCalls } from '@wontak/api/integrations/kis/client/read-calls';
import { findFact } from '@wontak/rules/facts';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { afterEach, describe, expect, it } from 'vitest';
import { HALTED_SYMBOL } from '../../dev/kis/catalog';
import { stackForFile } from '../support/file-stack';
import { samplePortfolios } from '../support/sample-portfolios';

// 10:00 in Seoul.
const { api, clock, standIns } = await stackForFile({ startAt: new Date('2027-01-07T01:00:00Z') });
const { kis } = standIns;
const NOT_RETRIED = { code: 'OPSQ0002' };

const sheetOf = (symbol) => buildStockSheet(api.services, { symbol, portfolio: samplePortfolios.empty });

afterEach(() => kis.heal());

describe('gathering a fact sheet', () => {
  it('is complete after at most 16 calls to the feed', async () => {
    const before = kis.calls.length;
    const sheet = await sheetOf('005930');
    expect(sheet.gaps).toEqual([]);
    expect(sheet.facts.length).toBeGreaterThan(45);
    expect(kis.calls.length - before).toBeLessThanOrEqual(16);
  });

  it("gives a preferred share its own price and its company's results", async () => {
    const [common, preferred] = await Promise.all([sheetOf('005930'), sheetOf('005935')]);
    expect(preferred.stock).toMatchObject({ name: '삼성전자우', kind: 'preferred' });
    expect(preferred.quote.price).not.toBe(common.quote.price);
    expect(preferred.quarters).toEqual(common.quarters);
  });

  it('builds one for a halted stock', async () => {
    const sheet = await sheetOf(HALTED_SYMBOL);
    expect(sheet.stock.flags).toContain('halted');
    expect(findFact(sheet, 'rsi14')).toBeUndefined();
  });

  it('lists a failed history as a gap', async () => {
    kis.fail(readCalls.krxCandles.trId, NOT_RETRIED);
    expect((await sheetOf('000660')).gaps).toEqual(['priceHistory']);
  });

  it('refuses an unknown symbol, a missing price and an expired one', async () => {
    await sheetOf('035420');
    clock.advance(MINUTE_MS);
    kis.fail(readCalls.krxQuotes.trId, NOT_RETRIED);
    await expect(sheetOf('ZZZZZZ')).rejects.toMatchObject({ status: 404 });
    await expect(sheetOf('005380')).rejects.toMatchObject({ status: 503, code: 'price_unavailable' });
    await expect(sheetOf('035420')).rejects.toMatchObject({ status: 503, code: 'price_unavailable' });
  });

  it("counts a day's volume only once its session is over", async () => {
    const volumeDay = async () => findFact(await sheetOf('035720'), 'volumeRatio').period.end;
    expect(await volumeDay()).toBe('2027-01-06');
    clock.set('2027-01-07T07:00:00Z');
    expect(await volumeDay()).toBe('2027-01-07');
  });
});
