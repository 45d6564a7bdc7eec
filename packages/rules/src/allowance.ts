import type { User } from '@wontak/contracts/account';
import type { Allowance } from '@wontak/contracts/membership';
import { quotas, remaining } from './quotas';

/** Where a user stands with one allowance in its current period. */
export function allowanceOf(user: Pick<User, 'tier' | 'usage' | 'prechatToday'>, allowance: Allowance) {
  const used = allowance === 'prechat' ? user.prechatToday : user.usage[allowance];
  return { used, limit: quotas[user.tier][allowance], left: remaining(user.tier, allowance, used) };
}
