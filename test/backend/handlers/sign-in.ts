import { randomInt, randomUUID } from 'node:crypto';
import { getInvites } from '@wontak/contracts/invites';
import {
  finishSocialSignIn,
  listSignInProviders,
  SIGN_IN_CODE_MINUTES,
  signOut,
  startEmailSignIn,
  startSocialSignIn,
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
  handle(listSignInProviders, () => [{ id: 'kakao', label: { ko: '카카오', en: 'Kakao' } }]),
  // The provider here approves at once, so its page is the way back.
  handle(startSocialSignIn, (_, { body }) => {
    const code = randomUUID();
    return { url: `${body.returnTo}?code=${code}`, verifier: `verifier of ${code}` };
  }),
  handle(finishSocialSignIn, ({ token }, { body }) => {
    if (body.verifier !== `verifier of ${body.code}`) throw refusal(400, 'sign_in_expired');
    return { token };
  }),
  handle(getInvites, () => ({ joined: 0, daysEarned: 0, friends: [] })),
  handle(signOut, () => undefined),
];
