import { formatDay, formatDayWithWeekday } from '@wontak/rules/format-date';
import { formatMoney } from '@wontak/rules/format-number';
import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';
import { hold } from '../support/member';

test('Market leads to a stock with its chart, open conditions, figures and position', async ({
  page,
  user,
  context,
}) => {
  await hold(user, '005930', { quantity: '120', avgCost: '100' });
  const { events } = await user.stream('/debates', { symbol: '005930' });
  const { conditions } = events.find(({ type }) => type === 'conclusion');
  const level = formatMoney(conditions.find(({ metric }) => metric === 'close').threshold, 'KRW', 'en');

  await page.goto('/');
  await tab(page, 'Market').click();
  await expect(page.getByText(/^Korea open\s· As\sof\s14:\d\d$/)).toBeVisible();
  await expect(page.getByLabel('USD 1,400.00')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /005930/ }).click();
  await expect(shown(page, `Wrong past ${level}`)).toBeVisible();
  await expect(shown(page, '120 shares held')).toBeVisible();
  await page.getByRole('radio', { name: '3Y' }).click();
  await expect(shown(page, 'Since Jan 5, 2024')).toBeVisible();
  await page.getByRole('img', { name: /Closing prices/ }).hover({ position: { x: 40, y: 100 } });
  await expect(page.getByText(/^\w{3} \d+, 2024$/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^PBR / }).click();
  await expect(page.getByText(/multiple of net assets per share/)).toBeVisible();
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await expect(button(page, 'Debate · Offline')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(page.getByTestId('index-KOSPI')).toHaveText(/KOSPI14:\d\d[\d,]+\.\d\d/);
});

test('Market, first opened offline, says so once', async ({ page, user: _, context }) => {
  await Promise.all([page.waitForResponse('**/v1/watchlist'), page.goto('/')]);
  await context.route('**/v1/**', (route) => route.abort());
  await tab(page, 'Market').click();
  await expect(heading(page, 'Market')).toBeVisible();
  await expect(shown(page, /^Offline$/)).toHaveCount(1);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a US dividend keeps its dates, and a tap on a day narrows the list', async ({
    page,
    user,
    stack,
  }) => {
    await hold(user, 'O', { quantity: '10000' });
    const { market } = stack.api.services;
    const dividends = await market.dividends(await market.stock('O'));
    const { exDate } = dividends.find((dividend) => dividend.exDate.startsWith('2026-12'));
    const { amount } = dividends.find(({ payDate }) => payDate?.startsWith('2026-12'));

    await page.goto('/dividends');
    await button(page, 'Choose a month').click();
    await button(page, 'Nov 2026').click();
    await button(page, 'Next month').click();
    await expect(heading(page, 'Dec 2026')).toBeVisible();
    await expect(page.getByTestId('expected-total')).toContainText(
      formatMoney(amount * 10_000 * 1400, 'KRW', 'en'),
    );
    await expect(page.getByTestId('dividend-row')).toHaveCount(2);

    await page.getByRole('checkbox', { name: `${formatDayWithWeekday(exDate, 'en')}, Ex-date` }).click();
    await expect(page.getByTestId('dividend-row')).toHaveCount(1);
    await expect(page.getByTestId('dividend-row')).toContainText(formatDay(exDate, 'en'));
    await expect(page).toHaveURL(/month=2026-12/);
    await expectAccessible(page);
  });
});
