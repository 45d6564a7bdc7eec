import { randomUUID } from 'node:crypto';
import { button, expect, expectAccessible, shown, tab, test } from '../support/browser';

test('a close past a condition raises one alert, which opens the marked card; a split is offered', async ({
  page,
  stack,
  user,
  advanceDays,
}) => {
  const holding = { symbol: 'NFLX', market: 'US', quantity: '1', avgCost: '631.60', currency: 'USD' };
  await user.put(`/holdings/${randomUUID()}`, holding);
  const { events } = await user.stream('/debates', { symbol: '005930' });
  const { conditions } = events.find(({ type }) => type === 'conclusion');
  const { direction, threshold } = conditions.find(({ metric }) => metric === 'close');
  const price = threshold + (direction === 'above' ? 100 : -100);
  await page.goto('/');
  await expect(button(page, /Samsung Electronics.*Today · \d open condition/)).toBeVisible();

  await stack.control.post('/quote', { symbol: '005930', price });
  await stack.control.post('/split', { symbol: 'NFLX', ratio: 10 });
  await advanceDays(1);
  await stack.control.post('/jobs', {});
  await stack.runJob('check-conditions');
  await page.reload();
  const revisit = shown(page, 'Time for a second look');
  await expect(revisit).toBeVisible();
  await button(page, 'Alerts, 1 unread').click();
  await button(page, /^Unread, Samsung Electronics/).click();

  const close = `₩${price.toLocaleString('en-US')}`;
  await expect(page.getByTestId('overturned')).toBeInViewport();
  await expect(page.getByTestId('overturned')).toContainText(`no longer holdsClosed at ${close} on Jan 7`);
  await expect(page.getByTestId('then-and-now')).toContainText(`Now${close}`);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /Samsung Electronics.*Since.*%.*No longer holds/)).toBeVisible();
  await expect(revisit).toBeHidden();

  await tab(page, 'Portfolio').click();
  const offer = page.getByTestId('split-offer');
  await expect(offer).toContainText(/1 share → 10 shares.*\$631\.60 → \$63\.16/);
  await button(offer, 'Update').click();
  await expect(offer).toBeHidden();
  await expect(page.getByTestId('portfolio')).toContainText(/10\sshares.*\$63\.16/);
});
