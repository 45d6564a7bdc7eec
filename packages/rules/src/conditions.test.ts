import { describe, expect, it } from 'vitest';
import { conditionGauge, conditionInWords, isMet, overturns } from './conditions';

const floor = { metric: 'close', direction: 'below', threshold: 70_100, unit: 'KRW', startValue: 74_300 };
const margin = {
  metric: 'operatingMargin',
  direction: 'above',
  threshold: 16,
  unit: 'percent',
  startValue: 14,
};
const sheet = {
  closes: [78_500, 66_000, 74_300].map((close) => ({ close })),
  quarters: [8, 14].map((operatingProfit) => ({ revenue: 100, operatingProfit })),
};

describe('conditions', () => {
  it('reads as on the card', () => {
    expect(conditionInWords(floor, 'ko')).toBe('종가가 70,100원 아래로 내려가면');
    expect(conditionInWords(margin, 'en')).toBe("Next quarter's operating margin is above 16.0%");
  });

  it('is met only beyond the threshold', () => {
    expect([70_200, 70_100, 70_000].map((close) => isMet(floor, close))).toEqual([false, false, true]);
    expect([16, 16.1].map((value) => isMet(margin, value))).toEqual([false, true]);
  });

  it('overturns the opposite judgment, and Neutral either way', () => {
    const overturnedBy = (condition) =>
      ['positive', 'neutral', 'negative'].filter((judgment) => overturns(condition, judgment));
    expect(overturnedBy(floor)).toEqual(['positive', 'neutral']);
    expect(overturnedBy(margin)).toEqual(['neutral', 'negative']);
  });

  it('runs the gauge from the far end of the recent range', () => {
    expect(conditionGauge(floor, 74_300, sheet)).toEqual({ progress: 0.5, distance: expect.closeTo(5.65) });
    expect(conditionGauge(margin, 14, sheet)).toEqual({ progress: 0.75, distance: 2 });
  });

  it('starts at the debate without a history, and never overruns either end', () => {
    const progressAt = (close) => conditionGauge(floor, close, { closes: [], quarters: [] }).progress;
    expect([90_000, 74_300, 72_200, 60_000].map(progressAt)).toEqual([0, 0, 0.5, 1]);
  });
});
