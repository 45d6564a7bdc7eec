import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';
import { signInOnScreen } from '../support/browser-steps';

const inviteField = (page) => page.getByRole('textbox', { name: 'Invite code' });

test('the sample investor is two clicks away, and arrives on the screen asked for', async ({ page }) => {
  await page.goto('/portfolio');
  await button(page, 'Continue with Kakao').click();
  await button(page, /Pro investor/).click();
  await expect(shown(page, 'Holding until the memory cycle turns')).toBeVisible({ timeout: 30_000 });
  await expect(page).toHaveURL('/portfolio');
  await tab(page, 'Home').click();
  await expect(shown(page, '3/60')).toBeVisible();
});

test('a typed invite code outlasts a mistake, an outage and a cancel', async ({ page, stack }) => {
  const { inviteCode } = (await (await stack.signIn()).get('/me')).body;
  const apple = button(page, 'Continue with Apple');
  await page.goto('/pick');
  await button(page, 'I have an invite code').click();
  await inviteField(page).fill('2222 2222');
  await apple.click();
  await expect(page.getByRole('alert')).toContainText('There is no such invite code');
  await expectAccessible(page);

  await inviteField(page).fill(inviteCode.toLowerCase());
  stack.standIns.oidc.setDown(true);
  await apple.click();
  await expect(page.getByRole('alert')).toContainText('We could not reach Apple');
  stack.standIns.oidc.setDown(false);

  await apple.click();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Sign-in was cancelled.')).toBeVisible();
  await expect(inviteField(page)).toHaveValue(inviteCode);

  await apple.click();
  await button(page, /New account/).click();
  await expect(shown(page, 'You have 7 days of Pro')).toBeVisible();
  await page.reload();
  await button(page, 'Agree and continue').click();
  await expect(heading(page, 'Pick a stock')).toBeVisible();
});

test('a shared link fills in the code, and both sides get Pro', async ({
  page,
  context,
  browser,
  stack,
  user,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/invite');
  await expect(shown(page, 'Nobody has joined yet')).toBeVisible();
  await button(page, 'Share invite link').click();
  await expect(shown(page, 'Invite link copied')).toBeVisible();
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  const friend = await browser.newPage();
  await friend.goto(link);
  await expect(inviteField(friend)).toHaveValue((await user.get('/me')).body.inviteCode);
  await signInOnScreen(friend, stack);
  await expect(shown(friend, 'You have 7 days of Pro')).toBeVisible();
  await button(friend, 'Continue').click();
  await button(friend, 'Agree and continue').click();
  await expect(shown(friend, '0/60')).toBeVisible();
  await friend.close();

  await page.reload();
  await expect(shown(page, '1 joined · 7 days earned')).toBeVisible();
  await expectAccessible(page);
});
