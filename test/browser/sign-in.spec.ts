import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';
import { askForCode, codeField, mailedCode, signInOnScreen } from '../support/browser-steps';

const otherThan = (code) => (code === '111111' ? '222222' : '111111');

test('a wrong code is refused, and a resent one signs in', async ({ page, stack }) => {
  await page.goto('/');
  const email = await askForCode(page);
  await codeField(page).fill(otherThan(mailedCode(stack, email)));
  await expect(page.getByRole('alert')).toHaveText('That code is not right. 4 tries left.');
  await expectAccessible(page);
  await page.keyboard.type(otherThan(mailedCode(stack, email)));
  await expect(page.getByRole('alert')).toContainText('3 tries left');

  await button(page, 'Resend code').click();
  await expect(shown(page, /A new code is on its way/)).toBeVisible();
  await expect(codeField(page)).toBeEmpty();
  await codeField(page).fill(mailedCode(stack, email).replace(/.../, '$& '));
  await expect(heading(page, 'Before you start')).toBeVisible();
});

test('a mistyped address can be mended, and the whole mail pasted', async ({ page, context, stack }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  const address = page.getByRole('textbox', { name: 'E-mail' });
  await address.fill('mina@example');
  await address.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com.');

  const mistyped = await askForCode(page);
  await button(page, 'Change address').click();
  await expect(address).toHaveValue(mistyped);

  const { text } = stack.standIns.inbox.newestFor(await askForCode(page));
  await page.evaluate((mail) => navigator.clipboard.writeText(mail), text);
  await button(page, 'Paste').click();
  await expect(heading(page, 'Before you start')).toBeVisible();
});

test('consent cannot be skipped, but can be declined', async ({ page, stack }) => {
  await page.goto('/');
  await signInOnScreen(page, stack);
  await expect(heading(page, 'Before you start')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/pick');
  await button(page, 'Decline and sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a 401 returns to Sign-in, says why, and leads back afterwards', async ({ page, stack, user }) => {
  await page.goto('/pick');
  await expect(heading(page, 'Well-known stocks')).toBeVisible();
  await user.post('/auth/sign-out');
  await page.getByRole('textbox', { name: 'Search stocks' }).fill('apple');
  await expect(shown(page, 'Your session has ended. Please sign in again.')).toBeVisible();

  await signInOnScreen(page, stack, user.email);
  await expect(heading(page, 'Pick a stock')).toBeVisible();
});

test('signing out ends the session and leaves nothing for the next person', async ({ page, stack, user }) => {
  await user.stream('/debates', { symbol: 'AAPL' });
  await page.goto('/');
  await expect(button(page, /Apple/)).toBeVisible();
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(async () => (await user.get('/me')).status).toBe(401);

  await signInOnScreen(page, stack);
  await button(page, 'Agree and continue').click();
  await expect(heading(page, 'Meet the AI at the table')).toBeVisible();
  await expect(shown(page, '0/3')).toBeVisible();
  await expect(page.getByText(user.email)).toHaveCount(0);
});
