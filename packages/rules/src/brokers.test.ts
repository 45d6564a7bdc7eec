import { expect, test } from 'vitest';
import { readKeyField } from './broker-key';
import { combinedCash } from './brokers';

const SECRET = 'aB3+x/Yz09==';

test.for([
  ` ${SECRET}\n`,
  `APP Secret : ${SECRET}`,
  `KIS_APP_SECRET="${SECRET}"`,
  `"client_secret": "${SECRET}",`,
  `앱 시크릿 ${SECRET}`,
  '\ufeffaB3+x\r\n/Yz09==\u200b',
])('a secret pasted as %j is read', (pasted) => {
  expect(readKeyField('appSecret', pasted)).toEqual({ value: SECRET });
});

test.for(['50123456-01', '5012345601', '50123456', '한국투자 5012 3456 – 01', '５０１２３４５６－０１'])(
  'an account number pasted as %j is read',
  (pasted) => {
    expect(readKeyField('accountNumber', pasted)).toEqual({ value: '5012345601' });
  },
);

test('a masked key and a short account number are refused with the cause', () => {
  for (const masked of ['PSab********', 'PSab••••', 'PSab…'])
    expect(readKeyField('appKey', masked).problem.en).toContain('masked');
  expect(readKeyField('accountNumber', '50123456-1').problem.en).toContain('8 digits');
});

test("one account's debt is set against another's cash, and the sum is never negative", () => {
  const links = [{ cash: { krw: '-300', usd: '0.104' } }, { cash: { krw: '1000', usd: '0.2' } }];
  expect(combinedCash(links)).toEqual({ krw: '700', usd: '0.3' });
  expect(combinedCash(links.slice(0, 1)).krw).toBe('0');
});
