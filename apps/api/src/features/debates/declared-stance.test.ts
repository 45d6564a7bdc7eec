import { expect, test } from 'vitest';
import { declaredStance } from './declared-stance';

test.for([
  ['Returns are negative. I remain neutral for now, mindful of the debt.', 'neutral'],
  ['My stance is negative. To turn positive, I would need better margins.', 'negative'],
  ['버는 힘을 믿고 저는 긍정으로 보지만, 이익률이 꺾이면 생각을 고칠게요.', 'positive'],
  ['제 의견은 중립이고, 낙폭이 살펴볼 요인이에요.', 'neutral'],
  ['I am positive that the debt matters.', undefined],
  ['I am positive on its margins, and not on its price.', undefined],
  ['On earnings I am positive, but on the whole I am neutral.', undefined],
  ['저는 긍정이 아니에요.', undefined],
])('"%s" declares %s', ([closing, stance]) => {
  expect(declaredStance(closing)).toBe(stance);
});
