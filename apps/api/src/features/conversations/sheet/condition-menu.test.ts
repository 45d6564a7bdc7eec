import { Condition } from '@wontak/contracts/conditions';
import { formatConditionValue, isMet } from '@wontak/rules/conditions';
import { findFact } from '@wontak/rules/facts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleEvidence, sampleNow } from '../../../../../../test/support/sample-evidence';
import { samplePortfolios } from '../../../../../../test/support/sample-portfolios';
import { sampleSheets } from '../../../../../../test/support/sample-sheets';
import { computeSheet } from './compute-sheet';
import { conditionMenu } from './condition-menu';

const menuOf = (sheet) =>
  Object.fromEntries(conditionMenu(sheet).map((condition) => [condition.id, condition]));

describe('the menu of conditions', () => {
  it('fixes a threshold at a fact, ends in three months and shows the effect on a holder', () => {
    const sheet = sampleSheets.heldHeavily;
    expect(menuOf(sheet).closeBelowSma120).toEqual({
      id: 'closeBelowSma120',
      metric: 'close',
      direction: 'below',
      threshold: findFact(sheet, 'sma120').value,
      unit: 'KRW',
      basis: 'sma120',
      startValue: 74_300,
      endDate: '2027-04-07',
      // 58.3% of assets, falling by 10.1%.
      assetImpact: -5.9,
    });
    expect(menuOf(sampleSheets.strong).closeBelowSma120.assetImpact).toBeNull();
  });

  it('leaves out an average that is 3% away and a low that is 41% away', () => {
    const menu = menuOf(sampleSheets.strong);
    expect(menu).not.toHaveProperty('closeBelowSma20');
    expect(menu).not.toHaveProperty('closeBelowLow52w');
  });

  it('waits for the annual report when the next quarter ends the year', () => {
    expect(menuOf(sampleSheets.heldHeavily).operatingMarginBelow).toMatchObject({
      startValue: 14.1,
      threshold: 12,
      endDate: '2027-04-14',
      assetImpact: null,
    });
  });

  it('watches no quarter for an ETF, or one whose results are already out', () => {
    for (const sheet of [sampleSheets.etf, { ...sampleSheets.strong, asOf: '2027-06-01T00:00:00Z' }]) {
      expect(new Set(conditionMenu(sheet).map(({ metric }) => metric))).toEqual(new Set(['close']));
    }
  });

  it("ends on a real day at a month's end, by Seoul's date", () => {
    expect(conditionMenu({ ...sampleSheets.etf, asOf: '2026-11-29T16:00:00Z' })[0].endDate).toBe(
      '2027-02-28',
    );
  });

  it('always offers both directions, false today and exactly as printed', () => {
    const markets = fc.record({
      kind: fc.constantFrom(
        [sampleSheets.strong.stock, 4],
        [sampleSheets.strong.stock, 9000],
        [sampleSheets.us.stock, 0.01],
        [sampleSheets.us.stock, 3],
      ),
      path: fc.array(fc.integer({ min: 40, max: 200 }), { minLength: 2, maxLength: 6 }),
      sessions: fc.constantFrom(1, 2, 25, 130, 280),
      dailySwing: fc.constantFrom(0, 0.002, 0.02, 0.05),
      liveMove: fc.double({ min: 0.7, max: 1.3, noNaN: true }),
      hasHistory: fc.boolean(),
    });
    fc.assert(
      fc.property(markets, ({ kind: [stock, scale], path, liveMove, hasHistory, ...shape }) => {
        const evidence = sampleEvidence({ ...shape, stock, path: path.map((level) => level * scale) });
        const lastClose = evidence.quote.price;
        const quote = { ...evidence.quote, previousClose: lastClose, price: lastClose * liveMove };
        const candles = hasHistory ? evidence.candles : undefined;
        const menu = conditionMenu(
          computeSheet(
            { ...evidence, quote, candles },
            { now: sampleNow, portfolio: samplePortfolios.spread },
          ),
        );

        const onPrice = menu.filter(({ metric }) => metric === 'close');
        expect(new Set(onPrice.map(({ direction }) => direction)).size).toBe(2);
        expect(
          onPrice.filter((condition) => isMet(condition, lastClose) || condition.threshold <= 0),
        ).toEqual([]);
        expect(new Set(menu.map(({ id }) => id)).size).toBe(menu.length);
        for (const condition of menu) {
          expect(Condition.parse(JSON.parse(JSON.stringify(condition)))).toEqual(condition);
          expect(isMet(condition, condition.startValue)).toBe(false);
          const printed = formatConditionValue(condition, condition.threshold, 'en');
          expect(Number(printed.replace(/[^\d.]/g, ''))).toBe(Math.abs(condition.threshold));
        }
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
