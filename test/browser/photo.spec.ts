import { randomUUID } from 'node:crypto';
import { blankImage, screenshotOfRows } from '../photo/screenshot';
import { button, expect, expectAccessible, shown, test } from '../support/browser';

async function choose(page, label, ...images) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles(images.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })));
}

test('a row with an unknown symbol blocks Confirm until it is fixed or removed', async ({ page, user }) => {
  test.slow();
  const rows = page.getByTestId('photo-row');
  const dialog = page.getByRole('dialog');
  const earlier = {
    id: randomUUID(),
    symbol: '005930',
    market: 'KRX',
    quantity: '7',
    avgCost: '60000',
    currency: 'KRW',
  };
  await user.post('/holdings/photo/confirm', { rows: [earlier] });
  await page.goto('/portfolio');
  await button(page, 'Add to portfolio').click();
  await button(dialog, /^Add from a photo/).click();

  await choose(page, 'Choose screenshots', await blankImage(300, 200).toBuffer());
  await expect(shown(page, 'No holdings found')).toBeVisible({ timeout: 45_000 });

  const overlapping = [await screenshotOfRows(0, 2), await screenshotOfRows(2, 4)];
  await choose(page, 'Choose other screenshots', overlapping[0], Buffer.from('no image'), overlapping[1]);
  await expect(shown(page, '5 holdings found')).toBeVisible({ timeout: 45_000 });
  await expect(shown(page, /Screenshot 2: That file does not open/)).toBeVisible();
  await expect(rows.filter({ hasText: '005930' })).toContainText('Replaces 7 shares');
  await expect(rows.filter({ hasText: '000660' })).toContainText('Estimated cost');
  await expect(rows.filter({ hasText: 'Unknown symbol' })).toHaveCount(2);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(dialog, 'Keep editing').click();

  await button(rows.first(), /^Kakao ?Bank/i).click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(rows.first(), 'Remove').click();
  await expect(button(page, 'Confirm')).toBeEnabled();

  await button(page, /000660/).click();
  await dialog.getByRole('textbox', { name: 'Average cost' }).fill('182,000원');
  await button(dialog, 'Save').click();
  await expect(rows.filter({ hasText: '000660' })).not.toContainText('Estimated cost');
  await button(page, 'Confirm').click();

  await expect(page.getByTestId('holding')).toHaveCount(4);
  expect((await user.get('/portfolio')).body.holdings).toMatchObject([
    { symbol: '000660', quantity: '15', avgCost: '182000', source: 'photo' },
    { id: earlier.id, quantity: '120', avgCost: '68200' },
    { symbol: '323410', quantity: '40', source: 'photo' },
    { symbol: 'NVDA', quantity: '2.5', currency: 'KRW', source: 'photo' },
  ]);
});
