import { screen, within } from '@testing-library/react-native';
import { redeemReceipt } from '@wontak/contracts/billing';
import { listPrices } from '@/lib/billing/prices';
import { refusal } from '../backend/handle';
import { createMemoryBackend } from '../backend/memory-backend';
import { letTimePass, openApp } from './support/open-app';
import { button, press } from './support/screen';

function storeHolding(productId?: string) {
  const held = async () => (productId ? { productId, receipt: productId, expiresAt: '' } : null);
  return {
    getProducts: async () => listPrices,
    purchase(bought) {
      productId = bought;
      return held();
    },
    restore: held,
    currentEntitlement: held,
  };
}

const onTierCard = (text: string) => within(screen.getByTestId('tier-card')).queryByText(text);

test('with no store, the plans show and cannot be bought', async () => {
  await openApp('/account');
  expect(screen.getByText(/24,900/)).toBeOnTheScreen();
  expect(screen.getByText('Plans cannot be bought in this build.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  expect(button(/Restore purchases/)).toBeDisabled();
});

test('a purchase is sent until a failing server takes it, and cannot be made twice meanwhile', async () => {
  const { backend } = await openApp('/account', { billing: storeHolding() });
  backend.fail(redeemReceipt, refusal(500, 'internal'));
  await press('Subscribe to Pro monthly');
  expect(screen.getByText(/Your payment went through/)).toBeOnTheScreen();
  expect(button('Subscribe to Pro monthly')).toBeDisabled();

  await letTimePass(16_000);
  backend.heal();
  await letTimePass(16_000);
  expect(onTierCard('Pro')).toBeOnTheScreen();
  expect(screen.queryByText(/Your payment went through/)).toBeNull();
  expect(backend.callsTo(redeemReceipt)).toHaveLength(3);
});

test("another account's receipt is offered once, and restoring says why it is refused", async () => {
  const backend = createMemoryBackend();
  backend.fail(redeemReceipt, refusal(409, 'receipt_taken', 'It belongs to another account.'));
  await openApp('/account', { backend, billing: storeHolding('premium_yearly') });
  await letTimePass(16_000);
  expect(backend.callsTo(redeemReceipt)).toHaveLength(1);

  await press(/Restore purchases/);
  expect(screen.getByText('It belongs to another account.')).toBeOnTheScreen();
  expect(onTierCard('Free')).toBeOnTheScreen();
});

test("the trial's question takes the paywall's place, and a yes leads on to the picker", async () => {
  const backend = createMemoryBackend();
  const { user } = backend.records;
  Object.assign(user, { points: 300, usage: { ...user.usage, debates: 3 } });
  await openApp('/', { backend });
  await press('New debate');
  await press(/Try Pro/);
  expect(screen.queryByText('No debates left this month')).toBeNull();

  await press('Cancel');
  await press(/Try Pro/);
  await press('Spend 300 P');
  expect(screen.getByText('Pick a stock')).toBeOnTheScreen();
  expect(screen.queryByText(/No debates left|for your points/)).toBeNull();
});
