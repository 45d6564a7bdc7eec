import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_MINUTES,
  signOut,
  startEmailSignIn,
  verifyEmailSignIn,
} from '@wontak/contracts/sign-in';
import { handle, refusal } from '../handle';

export const signInHandlers = [
  handle(startEmailSignIn, (records) => {
    records.signInCode = String(randomInt(100_000, 1_000_000));
    return { expiresInMinutes: SIGN_IN_CODE_MINUTES };
  }),
  handle(verifyEmailSignIn, ({ signInCode, token }, { body }) => {
    if (body.code !== signInCode) throw refusal(400, 'wrong_code', 'That code is not right.');
    return { token };
  }),
  handle(signOut, () => undefined),
];
