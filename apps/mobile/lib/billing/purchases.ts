import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { getMe } from '@wontak/contracts/account';
import { redeemReceipt, type ProductId } from '@wontak/contracts/billing';
import { failureOf } from '../backend/failure';
import { selectUserId } from '../offline/owner';
import { meQuery } from '../queries/account';
import { refetchRoutes } from '../store/api';
import { callBackend } from '../store/backend-calls';
import type { AppThunk, StartListening } from '../store/root-reducer';
import type { BillingService, StoreEntitlement } from './billing-service';

const DELIVER_AGAIN_MS = 15_000;

/** `undelivered`: the store has the purchase and the server has yet to hear of it. */
type Delivery = 'delivered' | 'undelivered';
export type StoreOutcome = Delivery | 'nothing' | 'failed';

const deliveryFailed = createAction('billing/deliveryFailed');

/** Rejects only when the server refuses the receipt itself, which sending it again cannot change. */
const deliver =
  ({ receipt }: StoreEntitlement): AppThunk<Promise<Delivery>> =>
  async (dispatch) => {
    try {
      await dispatch(callBackend(redeemReceipt, { body: { receipt } }));
    } catch (error) {
      if (failureOf(error).code.startsWith('receipt_')) throw error;
      return 'undelivered';
    }
    dispatch(refetchRoutes(getMe));
    await dispatch(meQuery.initiate({}, { subscribe: false, forceRefetch: true }));
    return 'delivered';
  };

const fromStore =
  (
    ask: (billing: BillingService, userId: string) => Promise<StoreEntitlement | null>,
  ): AppThunk<Promise<StoreOutcome>> =>
  async (dispatch, getState, { billing }) => {
    const userId = selectUserId(getState());
    if (!billing || !userId) return 'failed';
    const entitlement = await ask(billing, userId).catch(() => 'failed' as const);
    if (entitlement === 'failed') return entitlement;
    if (!entitlement) return 'nothing';
    // A store can take minutes, and the receipt must not go to whoever signed in meanwhile.
    if (selectUserId(getState()) !== userId) return 'undelivered';
    const delivery = await dispatch(deliver(entitlement));
    if (delivery === 'undelivered') dispatch(deliveryFailed());
    return delivery;
  };

export const purchase = (productId: ProductId) =>
  fromStore((billing, userId) => billing.purchase(productId, userId));

export const restorePurchases = () => fromStore((billing, userId) => billing.restore(userId));

/**
 * The store remembers every purchase, so the app need not: whenever the server's word differs from the store's,
 * it gets the receipt. That carries renewals, and purchases made while it was out of reach.
 */
export function followStore(startListening: StartListening, billing: BillingService) {
  const answered = new Set<string>();
  startListening({
    matcher: isAnyOf(meQuery.matchFulfilled, deliveryFailed),
    async effect(action, { dispatch, getState, delay, pause, cancelActiveListeners }) {
      cancelActiveListeners();
      if (deliveryFailed.match(action)) await delay(DELIVER_AGAIN_MS);
      const user = meQuery.select({})(getState()).data;
      if (!user?.consentedAt) return;
      const held = await pause(billing.currentEntitlement(user.id).catch(() => null));
      if (!held || answered.has(held.receipt) || selectUserId(getState()) !== user.id) return;
      if (held.productId === user.productId && held.expiresAt === user.tierExpiresAt) return;

      answered.add(held.receipt);
      if ((await dispatch(deliver(held)).catch(() => 'refused')) !== 'undelivered') return;
      answered.delete(held.receipt);
      dispatch(deliveryFailed());
    },
  });
}
