import type { User } from '@wontak/contracts/account';
import type { ProductId } from '@wontak/contracts/billing';
import { Tier, type TierSource } from '@wontak/contracts/membership';
import { products } from './products';

type Standing = Pick<User, 'tier' | 'tierSource' | 'tierExpiresAt' | 'productId'>;

/** A subscription, or days of Pro. Days of Pro follow one another, so each needs only its end. */
export interface Entitlement {
  source: Exclude<TierSource, 'none'>;
  productId: ProductId | null;
  endsAt: Date;
}

const tierOf = ({ productId }: Entitlement) => (productId ? products[productId].tier : 'pro');
const rankOf = (entitlement: Entitlement) => Tier.options.indexOf(tierOf(entitlement));

export function standingAt(entitlements: Entitlement[], now: Date): Standing {
  const running = entitlements
    .filter(({ endsAt }) => endsAt > now)
    .sort((one, other) => one.endsAt.getTime() - other.endsAt.getTime());
  const subscription = running
    .filter(({ source }) => source === 'subscription')
    .sort((one, other) => rankOf(one) - rankOf(other))
    .at(-1);
  const current = subscription ?? running[0];
  const last = subscription ?? running.at(-1);
  if (!current || !last) return { tier: 'free', tierSource: 'none', tierExpiresAt: null, productId: null };
  return {
    tier: tierOf(current),
    tierSource: current.source,
    tierExpiresAt: last.endsAt.toISOString(),
    productId: current.productId,
  };
}
