import { button, expect, expectAccessible, heading, shown, test } from '../support/browser';

const searchField = (page) => page.getByRole('textbox', { name: 'Search stocks' });
const firstResult = (page) => page.getByTestId('stock-results').getByRole('button').first();

test.beforeEach(async ({ page, user: _ }) => {
  await page.goto('/pick');
  await expect(heading(page, 'Well-known stocks')).toBeVisible();
});

test('finds stocks as people type them', async ({ page }) => {
  await searchField(page).fill('brk-b');
  await expect(firstResult(page)).toContainText('BRK.B · NYSE');
  await searchField(page).fill('ㅅㅅㅈㅈ');
  await expect(firstResult(page)).toContainText('005930 · KOSPI');
  await expectAccessible(page);

  await searchField(page).fill('no such company');
  await expect(shown(page, 'No stocks found')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(heading(page, 'Well-known stocks')).toBeVisible();
});

test('keeps the last results while it waits, but not after a failure', async ({ page }) => {
  await searchField(page).fill('apple');
  await expect(firstResult(page)).toContainText('AAPL');

  const held = [];
  await page.route('**/v1/stocks?q=disney', (route) => held.push(route));
  await searchField(page).fill('disney');
  await expect.poll(() => held.length).toBe(1);
  await expect(firstResult(page)).toContainText('AAPL');

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, /AAPL/)).toBeHidden();

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(firstResult(page)).toContainText('DIS');
});
