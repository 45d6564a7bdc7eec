import { button, expect, expectAccessible, shown, tab, test } from '../support/browser';
import { readyForOffline } from '../support/browser-steps';

async function setLevel(page, field, typed) {
  await page.getByRole('button', { name: /^Price alert/ }).click();
  await page.getByRole('textbox', { name: field }).fill(typed);
}

test('a quote that moves past the level raises an unread price alert, which opens the stock', async ({
  page,
  stack,
  user,
}) => {
  await page.goto('/stock/035720');
  await button(page, 'Add to watchlist').click();
  await setLevel(page, 'At or above', '50,000');
  await expect(shown(page, '+0.7%')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await user.get('/watchlist')).body.items)
    .toMatchObject([{ alertAbove: '50000' }]);

  await stack.control.post('/quote', { symbol: '035720', price: 50_100 });
  await stack.runJob('sweep-prices');
  await page.goto('/');
  await button(page, 'Alerts, 1 unread').click();
  const unread = page.getByRole('button', {
    name: /^Unread, Kakao rose above ₩50,000, The price was ₩50,100/,
  });
  await expect(unread).toBeVisible();
  await expectAccessible(page);

  await unread.click();
  await expect(page).toHaveURL('/stock/035720');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Kakao rose above/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Alerts')).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the watchlist is read after a reload and edited, and the edit is sent afterwards', async ({
    page,
    user,
  }) => {
    await user.put('/watchlist/035720', { alertAbove: 60_000 });
    await page.goto('/');
    await tab(page, 'Market').click();
    await expect(shown(page, 'Alert above ₩60,000')).toBeVisible();

    await readyForOffline(page);
    await page.context().setOffline(true);
    await page.reload();
    await shown(page, 'Alert above ₩60,000').click();
    await setLevel(page, 'At or below', '4만 5천');
    await button(page, 'Save').click();
    await expect(shown(page, 'Alert above ₩60,000, below ₩45,000 · Waiting to send')).toBeVisible();
    expect((await user.get('/watchlist')).body.items).toMatchObject([{ alertBelow: null }]);

    await page.context().setOffline(false);
    await expect(shown(page, 'Alert above ₩60,000, below ₩45,000')).toBeVisible();
    expect((await user.get('/watchlist')).body.items).toMatchObject([
      { alertAbove: '60000', alertBelow: '45000' },
    ]);
  });
});
