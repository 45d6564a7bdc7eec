import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';
import { signInOnScreen } from '../support/browser-steps';

test('a deep link opens after sign-in and consent, and Back leads Home', async ({ page, stack }) => {
  await page.goto('/history');
  await signInOnScreen(page, stack);
  await button(page, 'Agree and continue').click();
  await expect(shown(page, 'No debates yet')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Debate History')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a link to a saved debate opens it after sign-in', async ({ page, stack }) => {
  const owner = await stack.signIn({ language: 'en' });
  const { events } = await owner.stream('/debates', { symbol: 'BRK.B' });
  const address = `/debate/${events[0].conversationId}`;
  await page.goto(address);
  await signInOnScreen(page, stack, owner.email);
  await expect(page.getByTestId('conclusion-card')).toBeVisible();
  await expect(page).toHaveURL(address);
});

test('a member who opens Sign-in goes Home, unless the link names a screen', async ({ page, user: _ }) => {
  await page.goto('/sign-in?next=elsewhere');
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goto('/sign-in?next=/account');
  await expect(heading(page, 'Account')).toBeVisible();
});

test('an unknown address offers the way Home', async ({ page, user: _ }) => {
  await page.goto('/no/such/screen');
  await expect(shown(page, 'There is nothing at this address')).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

for (const [wayOut, screen] of [
  ['Retry', 'Pick a stock'],
  ['Go to Home', 'Home'],
]) {
  test(`a screen that crashes recovers with "${wayOut}"`, async ({ page, user: _ }) => {
    await page.route('**/v1/stocks?*', (route) => route.fulfill({ json: [{ symbol: 'HALF' }] }), {
      times: 1,
    });
    await page.goto('/pick');
    await expect(shown(page, 'This screen could not be shown')).toBeVisible();
    await button(page, wayOut).click();
    await expect(heading(page, screen)).toBeVisible();
  });
}

test('language and theme outlast a reload', async ({ page, user }) => {
  await page.goto('/account');
  await expect(shown(page, user.email)).toBeVisible();
  await expect(page.getByTestId('tier-card')).toContainText('Free');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(heading(page, '설정')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await button(page, '뒤로').click();
  await expect(heading(page, '계정')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('the page follows a dark system before any script has run', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light dark');
});

test('on a wide screen the tabs become a side rail, which stays beside a pushed screen', async ({
  page,
  user: _,
}) => {
  const topOfHomeTab = async () => (await tab(page, 'Home').boundingBox())?.y;
  await page.goto('/');
  await expect.poll(topOfHomeTab).toBeGreaterThan(700);
  await page.setViewportSize({ width: 900, height: 844 });
  await expect.poll(topOfHomeTab).toBeLessThan(200);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expectAccessible(page);

  await tab(page, 'Account').click();
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(tab(page, 'Account')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Market').click();
  await expect(heading(page, 'Market')).toBeVisible();
  await expect(page).toHaveURL('/market');
});

test('a screen whose code cannot be had says why, and then opens', async ({ page, context, user: _ }) => {
  const code = '**/later-screens-*.js';
  await page.route(code, (route) => route.fulfill({ status: 404 }));
  await page.goto('/settings');
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await button(page, 'Back').click();
  await expect(heading(page, 'Home')).toBeVisible();

  await context.route('**', (route) => route.abort());
  await page.unroute(code);
  await tab(page, 'Account').click();
  await expect(shown(page, 'Check your connection and try again.')).toBeVisible();
  // The API stays away, so that nothing but the button can bring the screen.
  await page.route(code, (route) => route.continue());
  await button(page, 'Retry').click();
  await expect(heading(page, 'Account')).toBeVisible();
});
