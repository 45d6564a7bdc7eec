import { raiseAlerts } from '@wontak/api/features/alerts/raise';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { APP_RETURN_URL } from '../../../dev/oidc/walk';
import { ask, debate, idOf, SAMSUNG } from '../../support/debates';
import { someone, visit } from '../../support/social';

const lot = { symbol: SAMSUNG, market: 'KRX', quantity: '12', avgCost: '68200', currency: 'KRW' };

export const hold = async (user) => (await user.put(`/holdings/${randomUUID()}`, lot)).body.id;

async function brokerLink({ standIns }, user) {
  const [link] = (await user.get('/broker/links')).body;
  return link?.id ?? (await user.post('/broker/links', standIns.kis.customers.issueKey())).body.credentialRef;
}

async function alert({ db, clock }, user) {
  const detail = { type: 'sync', broker: 'kis', linkId: randomUUID() } as const;
  await raiseAlerts(db, [{ userId: user.id, key: randomUUID(), detail }], clock.now());
  return (await user.get('/alerts')).body.items[0].id;
}

/** What `:id` names, by the path's first part. */
const records = {
  alerts: alert,
  broker: brokerLink,
  conversations: async (_, user) => idOf(await debate(user)),
  holdings: (_, user) => hold(user),
  missions: () => 'checkin',
};

/** By field name. A function makes the record that the field points at. */
const samples = (stack, user, route) => ({
  ...lot,
  ...stack.standIns.kis.customers.issueKey(),
  accept: true,
  alertAbove: '90000',
  alertBelow: '50000',
  cursor: `2027-01-31T05:00:00.000Z_${user.id}`,
  displayName: '민지',
  email: user.email,
  holdingIds: async () => [await hold(user)],
  id: () => records[route.path.split('/')[1]](stack, user),
  inviteCode: async () => (await user.get('/me')).body.inviteCode,
  kind: 'debate',
  krw: '1000000',
  linkId: () => brokerLink(stack, user),
  month: '2027-01',
  note: '길게 볼 종목',
  prechatId: async () => idOf(await ask(user, '요즘 어때요?')),
  provider: 'kakao',
  q: '삼성',
  receipt: () => stack.standIns.store.sell(user.id, 'premium_yearly').receipt,
  returnTo: APP_RETURN_URL,
  rows: [{ ...lot, id: randomUUID() }],
  span: '1y',
  symbols: `${SAMSUNG},AAPL`,
  text: '실적은 어때요?',
  until: '2027-01-14T05:00:00.000Z',
  upTo: '2027-01-31T05:00:00.000Z',
  usd: '250.5',
  version: 1,
});

/** Fields that are valid only together. */
const proofs = {
  async '/auth/email/verify'(stack) {
    const email = `${randomUUID()}@example.com`;
    return { email, code: await stack.requestCode(email) };
  },
  '/auth/social/finish': async (stack) => (await visit(stack, 'kakao', someone())).proof,
};

const blankScreenshot = () =>
  sharp({ create: { width: 320, height: 320, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

/** Input that the route accepts from this user, with every optional field filled. */
export async function validInput(stack, user, route) {
  const known = { ...samples(stack, user, route), ...(await proofs[route.path]?.(stack)) };
  const input = route.upload ? { body: await blankScreenshot() } : {};
  for (const part of ['params', 'query', 'body']) {
    for (const field of Object.keys(route[part]?.shape ?? {})) {
      if (!(field in known)) throw new Error(`Add a valid "${field}" to the samples in valid-input.ts`);
      input[part] ??= {};
      input[part][field] = typeof known[field] === 'function' ? await known[field]() : known[field];
    }
  }
  return input;
}
