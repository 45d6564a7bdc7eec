import { brokerNames } from '@wontak/rules/brokers';
import { button, expect, expectAccessible, shown, test } from '../support/browser';
import { hold } from '../support/member';

const rows = (page) => page.getByTestId('holding');
const status = (page) => page.getByTestId('broker-link');
const field = (page, label) => page.getByLabel(label, { exact: true });

async function enterKey(page, { appKey, appSecret, accountNumber }, submit = 'Link and sync') {
  await field(page, 'App key').fill(appKey);
  await field(page, 'App secret').fill(appSecret);
  if (accountNumber) await field(page, 'Account number').fill(accountNumber);
  await button(page, submit).click();
}

for (const [broker, synced, guidance] of [
  ['kis', 5, /KakaoTalk notice/],
  ['toss', 4, '203.0.113.24'],
]) {
  test(`${broker}: linked rows appear as "Broker", and unlinking leaves the manual ones`, async ({
    page,
    user,
    stack,
  }) => {
    await hold(user, '005930');
    await page.goto('/portfolio');
    await button(page, 'Add to portfolio').click();
    await button(page, /^Link broker/).click();
    await button(page, new RegExp(brokerNames[broker].en)).click();
    await expect(shown(page, guidance)).toBeVisible();
    await enterKey(page, (await stack.control.get('/broker-keys')).body[broker]);

    await button(page, 'Sync now').click();
    await expect(shown(page, 'Synced')).toBeVisible();
    await expect(status(page)).toContainText('Active');
    await button(page, 'Go to Portfolio').click();
    await expect(rows(page).filter({ hasText: 'Broker' })).toHaveCount(synced);

    await button(page, 'Manage').click();
    await button(page, 'Unlink').click();
    await button(page.getByRole('dialog'), 'Unlink').click();
    await expect(rows(page).filter({ visible: true })).toHaveText([/Manual/]);
  });
}

test('a mistake is named at its field, and a sync offers to remove repeats and take the cash', async ({
  page,
  user,
  stack,
}) => {
  await hold(user, '005930', { note: 'For the long run' });
  await hold(user, '069500');
  const key = stack.standIns.kis.customers.issueKey();
  await page.goto('/brokers/link/kis');
  for (const [mistake, label, message] of [
    [{ appKey: 'unknown' }, 'App key', /does not know this app key/],
    [{ appSecret: 'wrong' }, 'App secret', /does not belong to the app key/],
    [{ accountNumber: '1111-2222-01' }, 'Account number', /does not open this account number/],
  ]) {
    await enterKey(page, { ...key, ...mistake });
    await expect(shown(page, message)).toBeVisible();
    await expect(field(page, label)).toBeFocused();
  }
  await expectAccessible(page);
  await enterKey(page, key);

  await page.getByRole('checkbox', { name: /Samsung Electronics/ }).click();
  await expectAccessible(page);
  await button(page, 'Remove 1').click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, 'Update').click();
  await button(page, 'Go to Portfolio').click();
  await expect(rows(page).filter({ hasText: 'Manual' })).toHaveText([/KODEX 200/]);
  await expect(rows(page).filter({ hasText: 'For the long run' })).toContainText('Broker');
  await expect
    .poll(async () => (await user.get('/portfolio')).body.cash)
    .toMatchObject({ krw: '2102000', usd: '500' });
});

test('a dead key raises an alert and is replaced, and no key stays on the device', async ({
  page,
  context,
  user: _,
  stack,
}) => {
  const { customers } = stack.standIns.toss;
  const keys = [customers.issueKey('blocked-address'), customers.issueKey(), customers.issueKey()];
  await page.goto('/brokers/link/toss');
  await enterKey(page, keys[0]);
  await expect(shown(page, /Add its address to your allowed IPs/)).toBeVisible();
  await enterKey(page, keys[1]);
  await expect(status(page)).toContainText('Active');

  customers.revoke(keys[1].appKey);
  await button(page, 'Sync now').click();
  await expect(status(page)).toContainText('Sync failed');
  await button(page, 'Go to Portfolio').click();
  await expect(shown(page, /Sync with Toss Securities failed/)).toBeVisible();
  await expect(rows(page)).toHaveCount(4);

  await page.goto('/alerts');
  await button(page, /Sync with Toss Securities failed/).click();
  await button(status(page), 'Replace key').click();
  await enterKey(page, keys[2], 'Replace and sync');
  await expect(shown(page, 'Active')).toBeVisible();

  const stored = JSON.stringify([
    await context.storageState({ indexedDB: true }),
    await page.evaluate(() => [{ ...sessionStorage }, history.state]),
  ]);
  expect(stored).toContain('/broker/links');
  for (const secret of keys.flatMap(({ appKey, appSecret }) => [appKey, appSecret]))
    expect(stored).not.toContain(secret);

  await context.setOffline(true);
  await expect(button(page, 'Sync now · Offline')).toBeDisabled();
});
