import { randomUUID } from 'node:crypto';
import { signInCodeIn } from '../../dev/mail/inbox';
import { button, expect } from './browser';

export const codeField = (page) => page.getByRole('textbox', { name: 'Sign-in code' });
export const mailedCode = (stack, email) => signInCodeIn(stack.standIns.inbox.newestFor(email));

/** From the sign-in screen to its code step. Returns the address. */
export async function askForCode(page, email = `${randomUUID()}@example.com`) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeVisible();
  return email;
}

export async function signInOnScreen(page, stack, email?) {
  const sentTo = await askForCode(page, email);
  await codeField(page).fill(mailedCode(stack, sentTo));
}

/** Waits until the page could be reloaded offline. The test needs `test.use({ serviceWorkers: 'allow' })`. */
export const readyForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
