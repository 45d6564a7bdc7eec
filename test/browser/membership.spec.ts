import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';

const inStore = (page, ending) => button(page.getByRole('dialog', { name: 'Test store' }), ending).click();

test('300 points buy three days of Pro, and a subscription then takes over', async ({
  page,
  stack,
  user,
}) => {
  await stack.control.post('/points', { email: user.email, add: 270 });
  await user.stream('/debates', { symbol: 'AAPL' });
  await page.goto('/');
  await button(page, 'Check in').click();
  await expect(page.getByTestId('check-in')).toContainText('Done');

  await tab(page, 'Garden').click();
  await expect(shown(page, 'Earn 20 P more to start it')).toBeVisible();
  await button(page, 'Claim 20 P').click();
  await expect(page.getByTestId('points')).toHaveText('300 P');
  await button(page, 'Start trial').click();
  await button(page, 'Spend 300 P').click();
  await expect(page.getByTestId('points')).toHaveText('0 P');

  await page.reload();
  await expect(shown(page, 'Sapling')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Points history').click();
  await expect(page.getByTestId('point-entries').getByText(/\d\sP$/)).toHaveText([
    '−300 P',
    '+20 P',
    '+10 P',
    '+270 P',
  ]);
  await button(page, 'Back').click();

  await tab(page, 'Account').click();
  const tierCard = page.getByTestId('tier-card');
  await expect(tierCard).toContainText(/^ProTrialUntil Jan 10/);
  await page.getByRole('radio', { name: /^Premium/ }).click();
  await button(page, 'Subscribe to Premium monthly').click();
  await inStore(page, 'Succeed');
  await expect(tierCard).toContainText(/^PremiumSubscriptionUntil Feb 7.*1\/300/);
  await expect(button(page, 'You are on Premium monthly')).toBeDisabled();
});

test('at the paywall, a cancelled and a failed purchase change nothing, and a paid one leads on', async ({
  page,
  user,
}) => {
  for (const symbol of ['005930', 'AAPL', 'NVDA']) await user.stream('/debates', { symbol });
  await page.goto('/');
  await button(page, 'New debate').click();
  const subscribe = button(page, 'Subscribe to Pro monthly');

  await subscribe.click();
  await inStore(page, 'Cancel');
  await expect(shown(page, 'Purchase cancelled. You were not charged.')).toBeVisible();
  await subscribe.click();
  await inStore(page, 'Fail');
  await expect(page.getByRole('alert')).toContainText('The purchase failed');
  expect((await user.get('/me')).body.tier).toBe('free');

  await subscribe.click();
  await inStore(page, 'Succeed');
  await expect(heading(page, 'Pick a stock')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await user.get('/me')).body).toMatchObject({ tier: 'pro', tierSource: 'subscription' });
});

test('a purchase that never reached the server applies after a restart', async ({ page, user }) => {
  await page.route('**/v1/billing/receipts', (route) => route.abort());
  await page.goto('/account');
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await button(page, 'Subscribe to Pro yearly').click();
  await inStore(page, 'Succeed');
  await expect(shown(page, /Your payment went through/)).toBeVisible();

  await page.goto('/health');
  await page.unrouteAll();
  expect((await user.get('/me')).body.tier).toBe('free');
  await page.goto('/account');
  await expect(page.getByTestId('tier-card')).toContainText(/^ProSubscriptionUntil Jan 7, 2028/);
});
