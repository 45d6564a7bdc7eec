import { expect, test } from 'vitest';
import { scrubReport } from './scrub';

const secrets = [
  '005930',
  'AAPL',
  '삼성전자',
  '71500',
  'sell before the wedding',
  'mina@example.com',
  'tok_9f3a',
];
const all = secrets.join(' ');
const frame = {
  filename: 'app:///main.jsbundle',
  function: 'HoldingRow',
  lineno: 1,
  colno: 420,
  in_app: true,
};

const crash = (value: string) => ({
  type: undefined,
  release: 'app.wontak@1.0.0+1',
  message: all,
  transaction: '/stock/005930',
  user: { email: 'mina@example.com' },
  tags: { all },
  extra: { __serialized__: { note: all } },
  breadcrumbs: [{ category: 'ui.input', message: all }],
  aFieldOfALaterSdk: all,
  request: {
    url: 'https://wontak.example/stock/AAPL',
    headers: { Referer: '/prechat/005930', Authorization: 'Bearer tok_9f3a', 'User-Agent': 'Chrome/140' },
  },
  contexts: {
    os: { name: 'iOS', version: '19.1' },
    device: { model: 'iPhone17,1', name: all },
    app: { view_names: ['/stock/AAPL'] },
  },
  exception: {
    values: [
      {
        type: 'TypeError',
        value,
        mechanism: { type: 'onerror', handled: false, data: { url: '/stock/AAPL' } },
        stacktrace: {
          frames: [
            { filename: 'app:///AAPL', lineno: 1 },
            { ...frame, vars: { all } },
          ],
        },
      },
    ],
  },
});

test('a report holds nothing that a user owns, typed or looked at', () => {
  const sent = JSON.stringify(scrubReport(crash(`Unexpected token in "${all}"`)));
  expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);
});

test('a report still says what broke, where, and on what', () => {
  expect(scrubReport(crash("Cannot read properties of undefined (reading 'AAPL')"))).toEqual({
    release: 'app.wontak@1.0.0+1',
    request: { headers: { 'User-Agent': 'Chrome/140' } },
    contexts: { os: { name: 'iOS', version: '19.1' }, device: { model: 'iPhone17,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Cannot read properties',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [frame] },
        },
      ],
    },
  });
});
