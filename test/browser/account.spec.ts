import { fillPortfolio } from '../../dev/sample-investor/fill';
import { button, expect, expectAccessible, heading, shown, stored, tab, test } from '../support/browser';
import { publishNotice } from '../support/notices';
import { subscribe } from '../support/subscribe';

const link = (page, name) => page.getByRole('link', { name });

test('a hidden notice returns after seven days, or as a new version', async ({
  page,
  stack,
  user,
  advanceDays,
}) => {
  const popup = page.getByRole('dialog');
  const snooze = async () => (await user.get('/me')).body.noticeSnoozeUntil;
  async function reopenWithoutPopup(fetchEnds = 'requestfinished') {
    const fetched = page.waitForEvent(fetchEnds, (request) => request.url().endsWith('/v1/notice'));
    await page.reload();
    await fetched;
    await expect(shown(page, '0/3')).toBeVisible();
    // A trial click waits for the page to be still, and fails if anything covers the tab.
    await tab(page, 'Account').click({ trial: true });
    await expect(popup).toBeHidden();
  }
  // Moving the clock also keeps this stack, and its notice, from later tests.
  await advanceDays(1);
  await publishNotice(stack, 'Maintenance');
  await page.goto('/');
  await expect(popup).toContainText('We pause briefly on Sunday.');
  await expectAccessible(page);

  await button(popup, 'Close').click();
  await tab(page, 'Account').click();
  await tab(page, 'Home').click();
  await expect(link(page, 'Open web version')).toBeVisible();
  await expect(popup).toBeHidden();

  await page.reload();
  await button(popup, 'Hide for 7 days').click();
  await expect.poll(snooze).not.toBeNull();
  await reopenWithoutPopup();

  await advanceDays(8);
  await page.reload();
  await expect(popup).toBeVisible();

  await page.route('**/v1/**', (route) => route.abort());
  await button(popup, 'Hide for 7 days').click();
  await expect(popup).toBeHidden();
  await reopenWithoutPopup('requestfailed');
  await page.unroute('**/v1/**');

  await advanceDays(3);
  await publishNotice(stack, 'New terms');
  await page.reload();
  await expect(heading(popup, 'New terms')).toBeVisible();
});

test('an account is renamed, then deleted from the server and the device', async ({ page, stack, user }) => {
  const sheet = page.getByRole('dialog');
  await Promise.all([fillPortfolio(user, 'en'), subscribe(stack, user)]);
  await page.goto('/account');
  await button(page, /^Name/).click();
  await sheet.getByRole('textbox').fill(' ');
  await button(sheet, 'Save').click();
  await expect(sheet.getByRole('alert')).toHaveText('Use 1 to 30 characters.');
  await sheet.getByRole('textbox').fill('Mina Kim');
  await button(sheet, 'Save').click();
  await expect(button(page, /^Name/)).toContainText('Mina Kim');
  await expect.poll(() => stored(page)).toContain('memory cycle');

  await button(page, 'Delete account').click();
  await expect(sheet).toContainText('The store keeps billing');
  await expectAccessible(page);
  await page.route('**/v1/me', (route) => route.abort());
  await button(sheet, 'Delete everything').click();
  await expect(sheet.getByRole('alert')).toContainText('Offline');
  expect(await stored(page)).toContain('memory cycle');

  await page.unroute('**/v1/me');
  await button(sheet, 'Delete everything').click();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await expect(button(page, 'Send code')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
  for (const trace of [user.id, user.email, user.token, 'memory cycle'])
    await expect.poll(() => stored(page)).not.toContain(trace);
});

test('the legal texts open before signing in', async ({ page }) => {
  await page.goto('/');
  await link(page, 'Privacy policy').click();
  await expect(shown(page, /keyed hashes of your sign-in identifier/)).toBeVisible();
  await expect(shown(page, /has not published its details/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await link(page, 'Disclaimer').click();
  await expect(shown(page, 'Reference information only')).toBeVisible();

  await page.goto('/legal/terms?lang=ko');
  await expect(heading(page, '이용약관')).toBeVisible();
  await expect(heading(page, '1. 서비스의 내용')).toBeVisible();
});
