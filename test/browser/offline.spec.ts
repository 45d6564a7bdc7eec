import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, expect, expectAccessible, shown, stored, tab, test } from '../support/browser';
import { readyForOffline, signInOnScreen } from '../support/browser-steps';
import { startTestStack } from '../support/stack';
import { WEB_ROOT } from '../support/web-export';

async function enterCash(page, won) {
  await page.getByTestId('cash').click();
  await page.getByRole('textbox', { name: 'Won' }).fill(won);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a debate never opened here opens after a reload offline', async ({ page, context, user }) => {
    const [{ conversationId }] = (await user.stream('/debates', { symbol: 'AAPL' })).events;
    await page.goto('/');
    await readyForOffline(page);
    await expect.poll(() => stored(page)).toContain(`/conversations/${conversationId}`);

    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, /^Offline · As of \w+ \d+, \d\d:\d\d$/)).toBeVisible();
    await expect(shown(page, '1/3')).toBeVisible();
    await expect(button(page, 'New debate · Offline')).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'See all').click();
    await button(page.getByTestId('history'), /Apple/).click();
    await expect(page.getByTestId('conclusion-card')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('conclusion-card')).toBeVisible();
    expect(await page.evaluate(() => caches.match('/v1/me', { ignoreVary: true }))).toBeUndefined();
  });

  test('a new release shows at the next load', async ({ page }) => {
    const release = await mkdtemp(join(tmpdir(), 'wontak-release-'));
    await cp(WEB_ROOT, release, { recursive: true });
    const server = await startTestStack({ settings: { WEB_ROOT: release } });
    try {
      await page.goto(new URL(server.apiUrl).origin);
      await readyForOffline(page);
      await appendFile(join(release, 'index.html'), '<template data-testid="next-release"></template>');
      await page.reload();
      await expect(page.getByTestId('next-release')).toBeAttached();
    } finally {
      await server.stop();
      await rm(release, { recursive: true });
    }
  });
});

test('a silent server gives a spinner for 15 seconds, then Offline with a retry', async ({
  page,
  stack,
  user,
}) => {
  await user.stream('/debates', { symbol: 'AAPL' });
  let silent = true;
  await page.route('**/v1/**', (route) => silent || route.continue());
  await page.clock.pauseAt(stack.clock.now().getTime() + 600_000);
  const asked = page.waitForRequest('**/v1/conversations');
  await page.goto('/history');
  const spinner = page.getByTestId('history').getByRole('progressbar', { name: 'Loading' });
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await spinner.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await asked;

  await page.clock.fastForward(14_000);
  await expect(spinner).toBeVisible();
  await page.clock.runFor(1500);
  await expect(shown(page, 'Offline')).toBeVisible();

  silent = false;
  await button(page, 'Retry').click();
  await page.clock.resume();
  await expect(button(page.getByTestId('history'), /Apple/)).toBeVisible();
});

test('after an expired session, the next person never sees what was saved', async ({ page, stack, user }) => {
  await user.stream('/debates', { symbol: 'TSLA' });
  await page.goto('/');
  await expect(button(page, /Tesla/)).toBeVisible();
  await user.post('/auth/sign-out');
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await stored(page)).toContain('Tesla');

  await page.evaluate(() => {
    const look = () => (window.leaked ||= document.body.textContent.includes('Tesla'));
    new MutationObserver(look).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await signInOnScreen(page, stack);
  await button(page, 'Agree and continue').click();
  await expect(shown(page, '0/3')).toBeVisible();
  expect(await page.evaluate(() => window.leaked)).toBe(false);
  expect(await stored(page)).not.toContain(user.id);
});

test('two tabs share the queue, and signing out asks first and clears both', async ({
  page,
  context,
  user,
}) => {
  await user.put('/cash', { krw: '1', usd: '0' });
  await context.route('**/v1/cash', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'internal', message: '' } } }),
  );
  await page.goto('/portfolio');
  await enterCash(page, '2');
  const second = await context.newPage();
  await second.goto('/portfolio');
  await enterCash(second, '3');
  await expect(shown(page, '2 edits waiting')).toBeVisible();

  await tab(second, 'Account').click();
  await button(second, 'Sign out').click();
  await expect(shown(second, /discards 2 edits/)).toBeVisible();
  await button(second, 'Discard and sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await stored(page)).not.toContain(user.id);
});
