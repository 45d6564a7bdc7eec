import { deleteMe, getMe, giveConsent, updateMe } from '@wontak/contracts/account';
import type { Allowance } from '@wontak/contracts/membership';
import { getOperator } from '@wontak/contracts/operator';
import { allowanceOf } from '@wontak/rules/allowance';
import { handle, refusal } from '../handle';
import type { Records } from '../records';

export function requireAllowance({ user }: Records, allowance: Allowance) {
  if (!allowanceOf(user, allowance).left) throw refusal(402, 'quota_exceeded', 'None are left.');
}

export const accountHandlers = [
  handle(getMe, ({ user }) => user),
  handle(giveConsent, ({ user }) => Object.assign(user, { consentedAt: new Date().toISOString() })),
  handle(updateMe, ({ user }, { body }) => Object.assign(user, body)),
  handle(deleteMe, (records) => void (records.token = '')),
  handle(getOperator, () => ({})),
];
