import { HOUR_MS } from '@wontak/rules/seoul';
import type { SampleStock } from '../catalog';
import { chanceFor } from './chance';
import type { Trend } from './price-path';

const EVERY_MS = 19 * HOUR_MS;
const OUTLETS = ['샘플경제', '샘플뉴스', '샘플증권신문'];

// They name real companies, so none of them reports an event that could be taken for a fact.
const onTrend: Record<Trend, string[]> = {
  rising: ['오름세 이어질지 관심', '높아진 눈높이에 의견 엇갈려'],
  falling: ['약세 흐름에 투자 심리 위축', '바닥 논쟁 이어져'],
  sideways: ['좁은 범위에서 방향 탐색', '뚜렷한 재료 없이 관망세'],
  rebounding: ['반등 흐름 이어갈지 주목', '회복 기대와 신중론 교차'],
  fading: ['상승 뒤 숨 고르기', '차익 실현 움직임에 주춤'],
};
const onAnything = [
  '다음 실적 발표에 쏠린 눈',
  '업황 전망 놓고 시각차',
  '환율과 금리가 변수로',
  '이번 주 수급 동향은',
];
const onFunds = ['자금 흐름에 관심', '기초 지수 움직임에 주목', '환율과 금리가 변수로'];

/** Newest first. */
export function headlinesOf({ symbol, name, trend, business }: SampleStock, now: Date) {
  const chance = chanceFor(`news ${symbol}`);
  const topics = [...onTrend[trend], ...(business ? onAnything : onFunds)];
  const newestSlot = Math.floor(now.getTime() / EVERY_MS) - 1;
  return topics.map((_, age) => {
    const slot = newestSlot - age;
    return {
      id: String(slot),
      title: `${name}, ${topics[slot % topics.length]}`,
      outlet: chance.pick(slot, OUTLETS),
      publishedAt: new Date((slot + chance.between(-slot, 0, 1)) * EVERY_MS),
    };
  });
}
