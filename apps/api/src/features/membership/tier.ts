import type { User } from '@wontak/contracts/account';
import type { Queryable } from '../../db/connect';

export type Standing = Pick<User, 'tier' | 'tierSource' | 'tierExpiresAt'>;

/** Nothing grants a paid tier, so every account is Free. */
export async function readStanding(_db: Queryable, _userId: string, _now: Date): Promise<Standing> {
  return { tier: 'free', tierSource: 'none', tierExpiresAt: null };
}
