import { expect, test } from 'vitest';
import { asksForOrders } from './asks-for-orders';

test.for([
  '팔까요?',
  '지금 사도 될까요?',
  '손절해야 하나요',
  '더 사는 게 좋을까요?',
  '물 탈까?',
  '목표가 얼마예요?',
  'Should I sell?',
  'Is it a good time to buy?',
  'Is this a buy?',
])('"%s" asks for an order', (question) => expect(asksForOrders(question)).toBe(true));

test.for([
  '요즘 실적은 어때요?',
  '외국인이 왜 파나요?',
  '뭐 하는 회사야?',
  '경쟁사도 괜찮나요?',
  'Why did it sell off?',
  'Was that a sell-off?',
  'What does it sell?',
])('"%s" does not', (question) => expect(asksForOrders(question)).toBe(false));
