import { matcher } from '@wontak/api/features/conversations/gate/text/phrases';
import { expect, it } from 'vitest';

it.each([
  ['net {buying|selling}', 'net selling', 'internet sellings'],
  ['buy!{ back}', 'buy', 'buy back'],
  ['<사세요', '사세요', '감사세요'],
  ['목표 주가', '목표주가', '목표한 주가'],
  ['a _ buy', 'a strong buy', 'a very strong buy'],
  ['expect… #', 'expect sales of $1,200', 'expect little, as sales were $1,200'],
])('the phrase %s matches "%s" and not "%s"', (phrase, matching, other) => {
  expect(matcher([phrase]).exec(matching)?.[0]).toBe(matching);
  expect(matcher([phrase]).exec(other)).toBeNull();
});

it('looks ahead without taking what follows', () => {
  const rose = matcher(['rose &{#}']);
  expect(rose.exec('it rose 8.8%')?.[0]).toBe('rose ');
  expect(rose.exec('it rose to 8.8%')).toBeNull();
});
