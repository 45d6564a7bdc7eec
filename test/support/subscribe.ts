import assert from 'node:assert';

/** Buys a product in the store stand-in and redeems its receipt, as the app does. Returns the sale. */
export async function subscribe(stack, user, productId = 'pro_monthly') {
  const sale = stack.standIns.store.sell(user.id, productId);
  const { status } = await user.post('/billing/receipts', { receipt: sale.receipt });
  assert.equal(status, 204);
  return sale;
}
