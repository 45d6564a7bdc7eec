import type { Clock } from '@wontak/api/clock';
import type { ReceiptVerifier, VerifiedPurchase } from '@wontak/api/integrations/billing/receipt-verifier';
import { ProductId } from '@wontak/contracts/billing';
import { products } from '@wontak/rules/products';
import { addMonths, DAY_MS, daysBetween, seoulDay } from '@wontak/rules/seoul';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { randomUUID } from 'node:crypto';

type Sale = VerifiedPurchase & { receipt: string };

function endOfPeriod(productId: ProductId, start: Date) {
  const day = seoulDay(start);
  const months = products[productId].period === 'yearly' ? 12 : 1;
  return new Date(start.getTime() + daysBetween(day, addMonths(day, months)) * DAY_MS);
}

/** An app store that lives in memory and charges nothing. A receipt is a random name for a sale that it made. */
export function createStoreStandIn(clock: Clock) {
  const salesByReceipt = new Map<string, Sale>();
  const subscriptions = new Map<string, { sale: Sale; renews: boolean }>();

  function sell(customer: string, productId: ProductId, purchasedAt = clock.now()) {
    const sale: Sale = {
      receipt: randomUUID(),
      subscriptionId: customer,
      productId,
      purchasedAt,
      expiresAt: endOfPeriod(productId, purchasedAt),
    };
    salesByReceipt.set(sale.receipt, sale);
    subscriptions.set(customer, { sale, renews: true });
    return sale;
  }

  /** The running period, after any renewals that have fallen due. */
  function current(customer: string): Sale | null {
    const subscription = subscriptions.get(customer);
    if (!subscription) return null;
    let { sale } = subscription;
    while (subscription.renews && sale.expiresAt <= clock.now())
      sale = sell(customer, sale.productId, sale.expiresAt);
    return sale.expiresAt > clock.now() ? sale : null;
  }

  function stopRenewing(customer: string) {
    const sale = current(customer);
    if (!sale) throw new Error('That account has no subscription');
    subscriptions.set(customer, { sale, renews: false });
    return sale;
  }

  const verifier: ReceiptVerifier = {
    verify: async (receipt) => salesByReceipt.get(receipt),
    latest: async (customer) => current(customer) ?? undefined,
  };

  const app = new Hono()
    .basePath('/store')
    .use(cors())
    .get('/:customer', (context) => context.json(current(context.req.param('customer'))))
    .post('/:customer/:productId', (context) =>
      context.json(sell(context.req.param('customer'), ProductId.parse(context.req.param('productId')))),
    );

  return { app, verifier, sell, current, stopRenewing };
}
