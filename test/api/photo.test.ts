import { limits } from '@wontak/contracts/limits';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { blankImage, screenshot } from '../photo/screenshot';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const holdingsOf = async (user) => (await user.get('/portfolio')).body.holdings;
const confirm = (user, ...rows) => user.post('/holdings/photo/confirm', { rows });
const refusalCodeFor = async (user) =>
  (await user.post('/holdings/photo', Buffer.from('x'))).body.error?.code;
const samsung = (fields = {}) => ({
  id: randomUUID(),
  symbol: '005930',
  market: 'KRX',
  quantity: '10',
  avgCost: '70000',
  currency: 'KRW',
  ...fields,
});

test('a sideways JPEG is read upright, and leaves nothing behind', async () => {
  const user = await stack.signIn();
  const sideways = await sharp(screenshot)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
  const { body } = await user.post('/holdings/photo', sideways);

  expect(body.rows).toMatchObject([
    {
      name: '삼성전자',
      symbol: '005930',
      market: 'KRX',
      quantity: '120',
      avgCost: '68200',
      costEstimated: false,
    },
    { symbol: '000660', quantity: '15', avgCost: '182400', currency: 'KRW', costEstimated: true },
    { symbol: 'NVDA', market: 'US', quantity: '2.5', avgCost: '224000', currency: 'KRW' },
    { symbol: null, quantity: '40', avgCost: '24500' },
    { symbol: null, quantity: '300', avgCost: '5200', suggestions: [] },
  ]);
  expect(body.rows[3].suggestions[0].name).toBe('카카오뱅크');
  expect(await holdingsOf(user)).toEqual([]);
  expect(stack.logLines.join()).not.toMatch(/삼성전자|68,200/);
  expect(readdirSync('.').filter((name) => name.includes('traineddata'))).toEqual([]);
  expect((await user.post('/holdings/photo', await blankImage(300, 200).toBuffer())).body).toEqual({
    rows: [],
  });
});

test('what cannot be read is refused with its cause', async () => {
  const user = await stack.signIn({ language: 'en' });
  const refusalOf = async (bytes) => {
    const { status, body } = await user.post('/holdings/photo', bytes);
    return `${status} ${body.error.message}`;
  };
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    Buffer.from('종목,수량'),
    Buffer.alloc(0),
    Buffer.from(drawing),
    screenshot.subarray(0, 2000),
  ])
    expect(await refusalOf(bytes)).toMatch(/^400 .*does not open as an image/);
  expect(await refusalOf(await blankImage(8000, 5001).toBuffer())).toMatch(/^413 .*40 megapixels/);
  expect(await refusalOf(Buffer.alloc(limits.imageBytes + 1))).toMatch(/^413 .*10 MB/);
});

test('one user sends at most 60 images an hour', async () => {
  const [user, other] = [await stack.signIn(), await stack.signIn()];
  const codes = await Promise.all(Array.from({ length: 61 }, () => refusalCodeFor(user)));
  expect(codes.filter((code) => code === 'rate_limited')).toHaveLength(1);
  expect(await refusalCodeFor(other)).toBe('not_image');
});

test("a user's third image is refused while two are under way", async () => {
  const user = await stack.signIn();
  let finish;
  const read = vi
    .spyOn(stack.api.services.ocr, 'read')
    .mockReturnValue(new Promise((resolve) => (finish = resolve)));
  onTestFinished(() => read.mockRestore());
  const sent = [1, 2, 3].map(() => refusalCodeFor(user));
  expect(await Promise.race(sent)).toBe('reader_busy');
  finish([]);
  await Promise.all(sent);
  expect(await refusalCodeFor(user)).toBeUndefined();
});

test('reviewed rows are saved together or not at all', async () => {
  const [user, other] = [await stack.signIn(), await stack.signIn()];
  const row = samsung();
  expect((await confirm(user, row, samsung({ quantity: '1.5' }))).status).toBe(400);
  expect(await holdingsOf(user)).toEqual([]);

  await confirm(user, row);
  await user.put(`/holdings/${row.id}/note`, { note: '길게 보기' });
  await confirm(user, { ...row, quantity: '1,200주' });
  expect((await confirm(other, samsung(), row)).status).toBe(404);

  expect(await holdingsOf(user)).toMatchObject([
    { id: row.id, source: 'photo', quantity: '1200', note: '길게 보기' },
  ]);
  expect(await holdingsOf(other)).toEqual([]);
});
