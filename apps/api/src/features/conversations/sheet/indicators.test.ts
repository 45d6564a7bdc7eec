import { describe, expect, it } from 'vitest';
import { beta, macd, maxDrawdown, movingAverage, rsi, volatility, volumeRatio } from './indicators';

const series = (length: number, close: (day: number) => number) =>
  Array.from({ length }, (_, day) => close(day));

describe('indicators', () => {
  it('averages the last sessions, and only a full window', () => {
    expect(
      movingAverage(
        series(30, (day) => day + 1),
        20,
      ),
    ).toBe(20.5);
    expect(
      movingAverage(
        series(19, () => 5),
        20,
      ),
    ).toBeNull();
  });

  it("seeds RSI with a plain mean and then smooths it Wilder's way", () => {
    // Seven gains of 3 and seven losses of 1, then a loss of 7.5: 19.5 against 14.
    const zigzag = series(15, (day) => 100 + day + (day % 2) * 2);
    expect(rsi(zigzag.slice(1))).toBeNull();
    expect(rsi(zigzag)).toBeCloseTo(75, 10);
    expect(rsi([...zigzag, 106.5])).toBeCloseTo((19.5 / 33.5) * 100, 10);
  });

  it('gives a price that never moves no RSI', () => {
    expect(rsi(series(60, () => 2000))).toBeNull();
  });

  it('has a steady MACD on a straight line from its very first value', () => {
    // On a slope of 2, averages of 12 and 26 sessions trail by 5.5 and 12.5 sessions.
    const line = series(34, (day) => 100 + 2 * day);
    expect(macd(line.slice(1))).toBeNull();
    expect(macd(line)).toMatchObject({ macd: expect.closeTo(14, 10), signal: expect.closeTo(14, 10) });
  });

  it('scales daily swings to a year', () => {
    expect(volatility(series(61, (day) => 100 * Math.exp(0.01 * (day % 2))))).toBeCloseTo(Math.sqrt(252), 8);
    expect(volatility(series(10, (day) => 100 + day))).toBeNull();
  });

  it('measures the deepest fall from an earlier peak, not from a later one', () => {
    expect(maxDrawdown([80, 100, 75, 140, 126])).toBe(-25);
  });

  it("finds a beta of 2 in a stock that doubles the index's every move", () => {
    const index = series(100, (day) => 100 + 5 * Math.sin(day) + day / 10);
    expect(
      beta(
        index.map((level) => level ** 2),
        index,
      ),
    ).toBeCloseTo(2, 8);
  });

  it('compares volume with the sessions before, but not across a halt', () => {
    const usual = series(25, () => 1000);
    expect(volumeRatio([...usual, 2500])).toBe(2.5);
    expect(volumeRatio([...usual, 0, 0, 0, 50_000])).toBeNull();
  });
});
