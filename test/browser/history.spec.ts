import { button, expect, expectAccessible, test } from '../support/browser';

test('History pages back to the oldest debate and opens it', async ({ page, stack, user }) => {
  await user.stream('/debates', { symbol: 'AAPL' });
  // Failed debates use no quota, so they can fill the first page.
  stack.standIns.model.intercept(() => ({ status: 400 }));
  while (!(await user.get('/conversations')).body.next) {
    stack.clock.advance(10 * 60_000);
    expect((await user.stream('/debates', { symbol: '005930' })).status).toBe(200);
  }

  await page.goto('/');
  await button(page, 'See all').click();
  const history = page.getByTestId('history');
  await expect(history.getByRole('button').first()).toHaveText(/Samsung Electronics.*Today.*Failed/);
  await expectAccessible(page);

  const oldest = button(history, /Apple.*(Positive|Neutral|Negative)/);
  await expect(async () => {
    await history.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldest).toBeVisible({ timeout: 200 });
  }).toPass();
  await oldest.click();
  await expect(page.getByTestId('conclusion-card')).toBeVisible();
});
