import { describe, expect, it } from 'vitest';
import { candlesOf, sampleEvidence } from '../../../../../../test/support/sample-evidence';
import { currentBars } from './current-bars';

const usual = sampleEvidence();
const endingOn = (date, closes = [73_100, 74_300]) => ({ ...usual, candles: candlesOf(closes, date) });

describe('currentBars', () => {
  it('accepts bars up to the last session, however long ago a holiday makes it', () => {
    expect(currentBars(endingOn('2026-12-28'), '2026-12-28')).toHaveLength(2);
  });

  it('accepts a day on which the price really halved', () => {
    expect(currentBars(endingOn('2027-01-07', [73_100, 36_000]), '2027-01-07')).toHaveLength(2);
  });

  it('drops bars that lack the last two weeks, or predate a split', () => {
    expect(currentBars(endingOn('2026-12-23'), '2027-01-07')).toBeUndefined();
    expect(currentBars(endingOn('2027-01-07', [365_000, 366_000]), '2027-01-07')).toBeUndefined();
  });

  it('refuses a year-old newest bar, unless a halt explains it', () => {
    const old = endingOn('2026-01-07');
    expect(() => currentBars(old, '2027-01-07')).toThrow('price_outdated');
    expect(currentBars({ ...old, stock: { ...old.stock, flags: ['halted'] } }, '2027-01-07')).toHaveLength(2);
  });
});
