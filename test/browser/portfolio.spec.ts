import { HUNDRED_DOLLAR_SYMBOL } from '../../dev/kis/catalog';
import { button, expect, expectAccessible, heading, shown, tab, test } from '../support/browser';
import { readyForOffline } from '../support/browser-steps';
import { hold, holdingsOf } from '../support/member';

const holdDisney = (user, fields = {}) =>
  hold(user, HUNDRED_DOLLAR_SYMBOL, { quantity: '10', avgCost: '80', ...fields });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rows = (page) => page.getByTestId('holding');
const firstResult = (page) => page.getByTestId('stock-results').getByRole('button').first();

async function startAdding(page, symbol) {
  await button(page, 'Add to portfolio').click();
  await button(page.getByRole('dialog'), /^Add manually/).click();
  await field(page, 'Search stocks').fill(symbol);
  await expect(firstResult(page)).toContainText(symbol);
  await firstResult(page).click();
}

async function enterLot(page, quantity, avgCost) {
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Average cost').fill(avgCost);
}

test('ten shares at $100 beside a million won weigh 58.3%', async ({ page, user: _ }) => {
  await page.goto('/');
  await tab(page, 'Portfolio').click();
  await expect(shown(page, 'Add your first holding')).toBeVisible();

  await startAdding(page, HUNDRED_DOLLAR_SYMBOL);
  await enterLot(page, '10', '$100');
  await expect(page.getByTestId('lot-value')).toContainText('$1,000.00');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await page.getByTestId('cash').click();
  await field(page, 'Won').fill('100만');
  await expect(shown(page, '₩1,000,000')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(rows(page)).toContainText('58.3%');
  await expect(page.getByTestId('portfolio-summary')).toContainText('₩2,400,000');
  await page.reload();
  await expect(page.getByTestId('portfolio')).toContainText('$1 = ₩1,400');
  await expectAccessible(page);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, holdings show, debating is disabled, and an edit outlasts a reload', async ({
    page,
    user,
  }) => {
    await holdDisney(user);
    await page.goto('/portfolio');
    await expect(button(page, 'Debate')).toBeEnabled();
    await readyForOffline(page);

    await page.context().setOffline(true);
    await expect(button(page, 'Debate · Offline')).toBeDisabled();
    await expect(rows(page)).toContainText('10 shares');
    await startAdding(page, HUNDRED_DOLLAR_SYMBOL);
    await enterLot(page, '2.5', '90');
    await button(page, 'Save').click();
    await button(page, 'Keep separate').click();
    await expect(shown(page, 'Waiting to send')).toBeVisible();

    await page.reload();
    await expect(rows(page)).toHaveText([/\$1,000\.00/, /\$250\.00.*Waiting to send/]);
    expect(await holdingsOf(user)).toHaveLength(1);

    await page.context().setOffline(false);
    await expect(shown(page, 'Waiting to send')).toBeHidden();
    expect((await holdingsOf(user)).map(({ quantity }) => quantity).sort()).toEqual(['10', '2.5']);
  });
});

test('a second lot merges at the weighted average, with both notes', async ({ page, user }) => {
  await holdDisney(user, { note: 'Parks' });
  await page.goto('/portfolio');
  await startAdding(page, HUNDRED_DOLLAR_SYMBOL);
  await enterLot(page, '30', '120');
  await field(page, 'Note').fill('Streaming');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('40 shares · avg $110.00');
  await button(page, 'Merge').click();

  await expect(heading(page, 'Holdings')).toBeVisible();
  expect(await holdingsOf(user)).toMatchObject([
    { quantity: '40', avgCost: '110', note: 'Parks\nStreaming' },
  ]);
});

test('errors name their cause, and typed text is not lost without a question', async ({ page, user }) => {
  await page.goto('/portfolio');
  await startAdding(page, '005930');
  await enterLot(page, '1.5', '1.000,5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/whole shares/, /commas and the decimal point/]);
  await expect(field(page, 'Quantity')).toBeFocused();

  await enterLot(page, '１０주', ' 68,200원');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(shown(page, '₩68,200')).toBeVisible();

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/holding/new');
  await expect(field(page, 'Quantity')).toHaveValue('１０주');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Add your first holding')).toBeVisible();
  expect(await holdingsOf(user)).toEqual([]);
});

test('a holding leads the picker, is shown as shared, and is weighed on the card', async ({ page, user }) => {
  await holdDisney(user, { note: 'Parks' });
  await user.put('/cash', { krw: '1000000', usd: '0' });
  await page.goto('/portfolio');
  await button(page, 'Debate').click();
  await expect(firstResult(page)).toContainText('Held 58.3%');
  await firstResult(page).click();

  await expect(page.getByTestId('shared-context')).toContainText(/Weight 58\.3%.*Cash 41\.7%.*1 note/);
  await button(page, 'Start debate').click();
  await expect(page.getByTestId('wrong-if').first()).toContainText(/assets [−+]\d/, { timeout: 30_000 });
});
