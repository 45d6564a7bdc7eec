import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createReusedStack } from './reused-stack';
import { WEB_ROOT } from './web-export';

export { expect };

export const test = base.extend({
  reusedStack: [
    async ({}, provide) => {
      const reused = createReusedStack({ settings: { WEB_ROOT } });
      await provide(reused);
      await reused.stop();
    },
    { scope: 'worker' },
  ],

  /** The real API, which also serves the app, among its stand-ins. No other test uses it meanwhile. */
  async stack({ reusedStack }, provide) {
    await provide(await reusedStack.borrow());
    await reusedStack.giveBack();
  },

  baseURL: ({ stack }, provide) => provide(new URL(stack.apiUrl).origin),

  async context({ context, stack }, provide) {
    const uncaught = [];
    context.on('weberror', (event) => uncaught.push(event.error().stack));
    await context.clock.setSystemTime(stack.clock.now());
    await context.addInitScript(`globalThis.SAMPLE_STORE_PORT = ${new URL(stack.standIns.url).port}`);
    await provide(context);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  /** A new member's API client. A test that asks for it finds its page signed in as that member. */
  async user({ stack, page, locale }, provide) {
    const user = await stack.signIn({ language: locale.slice(0, 2) });
    // Stored once, not by an init script, which would undo a sign-out at the next reload.
    await page.goto('/health');
    await page.evaluate((token) => localStorage.setItem('wontak.session', token), user.token);
    await provide(user);
  },

  /** Moves the server's clock and the page's together. */
  advanceDays: ({ stack, context }, provide) =>
    provide(async (days) => {
      await stack.control.post('/clock', { advanceDays: days });
      await context.clock.setSystemTime(stack.clock.now());
    }),
});

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const heading = (within, name) => within.getByRole('heading', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

/** Screens lower in the stack stay in the page, hidden, and may hold the same words. */
export const shown = (within, text) => within.getByText(text, { exact: true }).filter({ visible: true });

export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, where: nodes.map(({ html }) => html) }));
  expect(serious, 'serious accessibility faults').toEqual([]);
}
