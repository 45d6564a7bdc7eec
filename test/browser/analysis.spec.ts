import { randomUUID } from 'node:crypto';
import { HUNDRED_DOLLAR_SYMBOL } from '../../dev/kis/catalog';
import { button, expect, expectAccessible, heading, shown, test } from '../support/browser';
import { readyForOffline } from '../support/browser-steps';
import { subscribe } from '../support/subscribe';

const section = (page, name) => page.getByTestId(`section-${name}`);
const summary = (page) => page.getByTestId('report-summary');
const left = (page, count) => shown(page, new RegExp(`^${count} left this month`));

test("a stock's report shows its charts first, costs nothing when it fails, and is kept", async ({
  page,
  stack,
  user,
}) => {
  await subscribe(stack, user);
  const { model } = stack.standIns;
  let failPeers;
  const failure = new Promise((resolve) => (failPeers = () => resolve({ status: 400 })));
  model.intercept(({ task }) => (task.section === 'peers' ? failure : undefined));
  await page.goto('/stock/005930');
  await button(page, 'Deep analysis').click();
  await expect(left(page, 20)).toBeVisible();
  await button(page, 'Start analysis').click();

  await expect(page.getByTestId('peer-row')).toHaveCount(4);
  await expect(section(page, 'valuation')).toContainText('Its PER');
  await expect(section(page, 'peers').getByTestId('reading')).toHaveText('');
  failPeers();
  await expect(page.getByTestId('failure-card')).toContainText('No quota was used');
  await expect(section(page, 'valuation')).toContainText('Its PER');
  expect((await user.get('/me')).body.usage.analyses).toBe(0);

  model.heal();
  await button(page, 'Retry').click();
  await expect(summary(page).getByRole('listitem')).toHaveCount(2);
  await expect(shown(page, /^AI-made reference/)).toBeInViewport();
  await button(page, /^Risks/).click();
  await expect(heading(page, 'Risks')).toBeInViewport();
  await expectAccessible(page);
  await section(page, 'risks').getByTestId('reading').getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toContainText('Matches the data');

  await page.goto('/');
  await expect(shown(page, /^No debates yet/)).toBeVisible();
  await button(page, 'See all').click();
  await button(page, /Samsung Electronics.*Today.*Analysis/).click();
  await page.getByTestId('peer-row').first().click();
  await expect(page).toHaveURL('/prechat/000660');
  await page.goto('/analysis/new?symbol=005930');
  await expect(left(page, 19)).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test("the portfolio's report is shared without figures, opens offline, and is deleted", async ({
    page,
    stack,
    user,
  }) => {
    await subscribe(stack, user);
    await page.goto('/analysis/new');
    await expect(shown(page, 'No holdings to analyze')).toBeVisible();

    const lot = { symbol: HUNDRED_DOLLAR_SYMBOL, market: 'US', avgCost: '80', currency: 'USD' };
    await user.put(`/holdings/${randomUUID()}`, { ...lot, quantity: '4', note: 'Tuition for next year' });
    await user.put(`/holdings/${randomUUID()}`, { ...lot, quantity: '6' });
    await user.put('/cash', { krw: '1000000', usd: '0' });
    await page.goto('/portfolio');
    await button(page, 'Analyze portfolio').click();
    await button(page, 'Start analysis').click();
    await expect(summary(page)).toContainText('58.3%');
    await expect(section(page, 'currency')).toContainText('Dollar down 10%−5.8%−₩140,000');
    await expect(section(page, 'factors')).toContainText(/the money has a purpose.*Tuition for next year/);

    await button(page, 'Share').click();
    await page.getByRole('radio', { name: 'Full text' }).click();
    const preview = page.getByTestId('share-preview');
    await expect(preview).toContainText(/Concentration: Heavy in one[^]*not investment advice/);
    await expect(preview).not.toContainText(/%|₩|Disney/);
    await page.getByRole('checkbox', { name: /Include my details/ }).click();
    await expect(preview).toContainText('58.3%');

    await readyForOffline(page);
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.includes('/conversations/')),
    );
    await page.context().setOffline(true);
    await page.reload();
    await expect(summary(page)).toContainText('58.3%');
    await expectAccessible(page);

    await page.context().setOffline(false);
    await button(page, 'More').click();
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog').filter({ hasText: 'Delete this record?' }), 'Delete').click();
    await expect(shown(page, 'Deleted')).toBeVisible();
    expect((await user.get('/conversations')).body.items).toEqual([]);
  });
});

test('Free sees what the report contains, and then the paywall', async ({ page, user }) => {
  await page.goto('/stock/005930');
  await button(page, 'Deep analysis').click();
  for (const name of ['Earnings', 'Valuation', 'Peers', 'Risks'])
    await expect(shown(page, name)).toBeVisible();
  await button(page, 'Unlock with Pro').click();
  await expect(page.getByRole('dialog')).toContainText('Deep analysis starts with Pro');
  expect((await user.get('/conversations')).body.items).toEqual([]);
});
