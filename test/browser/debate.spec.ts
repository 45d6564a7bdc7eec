import { button, expect, expectAccessible, heading, shown, test } from '../support/browser';
import { signInOnScreen } from '../support/browser-steps';

const analystMessages = (page) => page.getByTestId(/^message-(risk|technical|fundamental)$/);

test('a new user goes from sign-in to a conclusion, and finds it again', async ({ page, stack }) => {
  await page.goto('/');
  await signInOnScreen(page, stack);
  await button(page, 'Agree and continue').click();
  await expect(heading(page, 'Meet the AI at the table')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New debate').click();
  await page.getByRole('textbox', { name: 'Search stocks' }).fill('nvidia');
  await button(page, /NVDA · Nasdaq/).click();
  await page.getByRole('textbox', { name: 'Ask the moderator' }).fill('Is it too expensive now?');
  await button(page, 'Send').click();
  await expect(shown(page, 'AI reference information · Not investment advice').first()).toBeVisible();

  await button(page, 'Start debate').click();
  await expect(page.getByTestId('conclusion-card')).toBeVisible();
  await expect(shown(page, /Is it too expensive now\?/).first()).toBeVisible();
  const judgment = await page.getByTestId('judgment').innerText();

  await page.goto('/');
  await button(page, new RegExp(`nvidia.*${judgment}`, 'i')).click();
  await expect(page.getByTestId('judgment')).toHaveText(judgment);
});

test('a debate has nine analyst messages and a whole conclusion, and counts once', async ({
  page,
  user: _,
}) => {
  await page.goto('/');
  await expect(shown(page, '0/3')).toBeVisible();
  await button(page, 'New debate').click();
  await button(page, /005930/).click();
  await button(page, 'Start debate').click();

  const card = page.getByTestId('conclusion-card');
  await expect(card.getByTestId('judgment')).toHaveText(/^(Positive|Neutral|Negative)$/);
  await expect(analystMessages(page)).toHaveCount(9);
  await expect(card.getByTestId('reason')).toHaveCount(3);
  await expect(card.getByTestId('wrong-if').first()).toBeVisible();
  await expect(card).toContainText('Not investment advice');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await expect(shown(page, '1/3')).toBeVisible();
  await expect(button(page, /Samsung Electronics.*Today/)).toBeVisible();
});

test('with the quota spent, New debate shows the paywall until it renews', async ({
  page,
  user,
  advanceDays,
}) => {
  for (const symbol of ['005930', 'AAPL', 'NVDA']) await user.stream('/debates', { symbol });
  await page.goto('/');
  await expect(shown(page, '3/3')).toBeVisible();
  await button(page, 'New debate').click();

  const paywall = page.getByRole('dialog', { name: 'No debates left this month' });
  await expect(paywall).toContainText('You get 3 more on Feb 1');
  await expect(paywall.getByRole('radio', { name: /debates/ })).toContainText(['60 debates', '300 debates']);
  await expectAccessible(page);
  await button(paywall, 'Ask the moderator').click();
  await expect(heading(page, 'Pick a stock')).toBeVisible();

  await advanceDays(25);
  await page.goto('/');
  await expect(shown(page, 'Mon, Feb 1')).toBeVisible();
  await expect(shown(page, '0/3')).toBeVisible();
});

test('airplane mode fails a debate, keeps its messages and costs nothing', async ({
  page,
  context,
  stack,
  user,
}) => {
  stack.standIns.model.intercept(({ task }) => (task.round === 2 ? { stall: true } : undefined));
  await page.goto('/prechat/005930');
  await button(page, 'Start debate').click();
  await expect(analystMessages(page)).toHaveCount(3);
  const { id } = (await user.get('/conversations')).body.items[0];
  const saved = async () => (await user.get(`/conversations/${id}`)).body;
  await expect.poll(async () => (await saved()).messages.filter(({ round }) => round === 1)).toHaveLength(3);

  await context.setOffline(true);
  await expect(page.getByTestId('failure-card')).toContainText('Debate failed');
  await expect(analystMessages(page)).toHaveCount(3);
  await expect.poll(saved).toMatchObject({ status: 'failed' });

  await context.setOffline(false);
  await page.goto('/');
  await expect(shown(page, '0/3')).toBeVisible();
  await button(page, /Samsung Electronics.*Failed/).click();
  await expect(analystMessages(page)).toHaveCount(3);

  stack.standIns.model.heal();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('conclusion-card')).toBeVisible();
  expect((await user.get('/me')).body.usage.debates).toBe(1);
});
