import { expect, test } from 'vitest';
import { withParticle } from './particles';

test.for([
  ['74,300원', '이에요/예요', '이에요'],
  ['$254.63', '이에요/예요', '예요'],
  ['14.1%', '으로/로', '로'],
  ['+9.6%p', '이라/라', '라'],
  ['15.0배', '은/는', '는'],
  ['58.4', '으로/로', '로'],
  ['58.7', '으로/로', '로'],
  ['58.3', '으로/로', '으로'],
  ['36.0', '이라/라', '이라'],
  ['“???”', '이라/라', '라'],
  ['PER', '은/는', '은'],
  ['“비싼가요?”', '이라/라', '라'],
  ['“가장 큰 위험은?”', '이라/라', '이라'],
])('%s takes the form of %s that follows its sound', ([word, particle, expected]) => {
  expect(withParticle(word, particle)).toBe(word + expected);
});
