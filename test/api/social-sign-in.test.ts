import { providerTokens } from '@wontak/api/db/schema/sign-in';
import { revokeProviderTokens } from '@wontak/api/features/sign-in/provider-tokens';
import { readSettings } from '@wontak/api/settings';
import { MINUTE_MS } from '@wontak/rules/seoul';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { APP_RETURN_URL, deliver } from '../../dev/oidc/walk';
import { stackForFile } from '../support/file-stack';
import { signInWith, someone, visit } from '../support/social';

const stack = await stackForFile();
const { oidc } = stack.standIns;
const { services } = stack.api;
afterEach(() => oidc.setDown(false));

const start = (provider = 'google', returnTo = APP_RETURN_URL) =>
  stack.guest.post('/auth/social/start', { provider, returnTo });
const finish = (proof) => stack.guest.post('/auth/social/finish', proof);
const undelivered = async () =>
  oidc.issuer('google').answer(new URL((await start()).body.url).searchParams, someone());
const linkAfter = async (answer) => (await deliver(answer)).headers.get('Location');

test('only the providers in the settings are offered, and a gap in them is named', async () => {
  expect((await stack.guest.get('/auth/providers')).body).toEqual([
    { id: 'kakao', label: { ko: '카카오', en: 'Kakao' } },
    { id: 'apple', label: { ko: 'Apple', en: 'Apple' } },
    { id: 'google', label: { ko: 'Google', en: 'Google' } },
  ]);
  expect((await start('naver')).body.error.code).toBe('provider_unknown');

  const withSettings = (changes) => readSettings({ ...stack.environment, ...changes });
  expect(withSettings({ OIDC_PROVIDERS: '' }).OIDC_PROVIDERS).toEqual([]);
  expect(withSettings({ OIDC_PROVIDERS: ' Google, ' }).OIDC_PROVIDERS).toMatchObject([{ id: 'google' }]);
  expect(() => withSettings({ OIDC_PROVIDERS: 'naver' })).toThrow('OIDC_NAVER_ISSUER is not set');
  expect(() => withSettings({ OIDC_APPLE_TEAM_ID: '' })).toThrow('OIDC_APPLE_TEAM_ID is not set');
  expect(() => withSettings({ OIDC_APPLE_SIGNING_KEY: 'AuthKey.p8' })).toThrow(
    'OIDC_APPLE_SIGNING_KEY: not a',
  );
});

test.for([
  ['kakao', null],
  ['apple', 'mina@example.com'],
  ['google', 'mina@example.com'],
])('%s signs in, knows the person again, and is told at deletion', async ([provider, email]) => {
  const person = someone({ email: 'Mina@Example.com', name: '박미나' });
  const { me } = await signInWith(stack, provider, person);
  expect(me).toMatchObject({ email, displayName: '박미나', tier: 'free' });
  expect((await signInWith(stack, provider, person)).me.id).toBe(me.id);

  const [kept] = await stack.db.select().from(providerTokens).where(eq(providerTokens.userId, me.id));
  // The stand-in's refresh tokens are UUIDs.
  expect(kept.sealedToken).not.toContain('-');
  await revokeProviderTokens(services, me.id);
  expect(oidc.issuer(provider).revoked).toContain(person.subject);
});

test('neither an e-mail nor a subject at another provider leads into an account', async () => {
  const byMail = await stack.signIn();
  const person = someone({ email: byMail.email });
  const [apple, google] = await Promise.all(['apple', 'google'].map((id) => signInWith(stack, id, person)));
  expect(new Set([byMail.id, apple.me.id, google.me.id]).size).toBe(3);
});

test('an unverified address is dropped, and any name or none will do', async () => {
  const unverified = someone({ email: 'theirs@example.com', claims: { email_verified: 'false' } });
  expect((await signInWith(stack, 'apple', unverified)).me).toMatchObject({
    email: null,
    displayName: '투자자',
  });
  const { me } = await signInWith(stack, 'google', someone({ name: `\0${'🌱'.repeat(40)}` }));
  expect(me.displayName).toBe('🌱'.repeat(14));
});

test('the link holds only a code, which works once and only with its verifier', async () => {
  const [{ link, proof }, other] = [
    await visit(stack, 'google', someone()),
    await visit(stack, 'google', someone()),
  ];
  expect(link.href).toBe(`${APP_RETURN_URL}?code=${proof.code}`);
  expect((await finish({ ...proof, verifier: other.proof.verifier })).body.error.code).toBe(
    'sign_in_expired',
  );
  const replies = await Promise.all(Array.from({ length: 4 }, () => finish(proof)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test("a provider's answer is taken once", async () => {
  const again = await deliver((await visit(stack, 'apple', someone())).answer);
  expect(again.status).toBe(400);
  expect(await again.text()).toContain('원탁으로 돌아가기');
});

test('a code and a visit run out', async () => {
  const slow = await undelivered();
  const { proof } = await visit(stack, 'google', someone());
  stack.clock.advance(3 * MINUTE_MS);
  expect((await finish(proof)).body.error.code).toBe('sign_in_expired');
  stack.clock.advance(13 * MINUTE_MS);
  await stack.runJob('forget-expired-sign-ins');
  expect(await linkAfter(slow)).toBe(`${APP_RETURN_URL}?failure=tookTooLong`);
});

test('only a listed address is returned to', async () => {
  const own = `${services.settings.PUBLIC_URL}/sign-in`;
  expect((await start('google', own)).status).toBe(200);
  for (const address of [`${stack.standIns.url}/sign-in`, `${own}/more`, `${own}?next=/`, 'other://sign-in'])
    expect((await start('google', address)).body.error.code).toBe('return_address_unlisted');
});

test.for([{ aud: 'another-app' }, { nonce: 'another-visit' }, { iss: 'another-issuer' }, { exp: 1 }])(
  'an ID token with %j proves nothing',
  async (claims) => {
    expect((await visit(stack, 'google', someone({ claims }))).link.search).toBe('?failure=providerFailed');
  },
);

test.for(['kakao', 'apple'])('cancelling at %s is told apart from a failure', async (provider) => {
  expect((await visit(stack, provider)).link.search).toBe('?failure=cancelled');
});

test('an outage is reported at each step, and does not stop a deletion', async () => {
  const person = someone({ email: 'private@example.com' });
  const { me } = await signInWith(stack, 'google', person);
  const halfway = await undelivered();
  oidc.setDown(true);
  expect(await start('kakao')).toMatchObject({
    status: 503,
    body: { error: { values: { provider: '카카오' } } },
  });
  expect(await linkAfter(halfway)).toBe(`${APP_RETURN_URL}?failure=providerFailed`);
  await revokeProviderTokens(services, me.id);
  expect(stack.logLines.join()).toContain('provider token was not revoked');
  expect(stack.logLines.join()).not.toContain(person.email);
});
