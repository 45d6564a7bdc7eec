import type { finishSocialSignIn, SocialReturn, startSocialSignIn } from '@wontak/contracts/sign-in';
import { DAY_MS, MINUTE_MS } from '@wontak/rules/seoul';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Core } from '../../core';
import { providerProofs, providerVisits } from '../../db/schema/sign-in';
import type { Call } from '../../http/endpoint';
import type { ProvenPerson, Visit } from '../../integrations/oidc/identity-provider';
import type { Settings } from '../../settings';
import { admit } from './admit';
import { providerIdentity } from './identity';
import { requireProvider, type ProviderDeps } from './providers';
import { deadSocialSignIn, providerUnavailable, unlistedReturnAddress } from './refusals';
import { hashToken, randomToken } from './tokens';

export const CALLBACK_PATH = '/auth/social/callback';
const VISIT_MS = 15 * MINUTE_MS;
const PROOF_MS = 2 * MINUTE_MS;

const returnAddresses = ({ PUBLIC_URL, CORS_ORIGINS, APP_RETURN_URLS }: Settings) => [
  ...[PUBLIC_URL, ...CORS_ORIGINS].map((origin) => `${origin}/sign-in`),
  ...APP_RETURN_URLS,
];

/** The visit's secrets follow from its state under our key, so they need no storing. */
const visitFor = ({ settings, secrets }: Core, state: string): Visit => ({
  callbackUrl: `${settings.PUBLIC_URL}/v1${CALLBACK_PATH}`,
  state,
  nonce: secrets.keyedHash('provider nonce', state),
  codeVerifier: secrets.keyedHash('provider code verifier', state),
});

export async function startVisit(deps: ProviderDeps, { body, language }: Call<typeof startSocialSignIn>) {
  const { db, clock, log, settings } = deps;
  const provider = requireProvider(deps, body.provider);
  if (!returnAddresses(settings).includes(body.returnTo)) throw unlistedReturnAddress();

  const state = randomToken();
  const verifier = randomToken();
  const url = await provider.authorizationUrl(visitFor(deps, state)).catch((error: unknown) => {
    log.error({ error, provider: provider.id }, 'provider is out of reach');
    throw providerUnavailable({ provider: provider.label[language] });
  });
  await db.insert(providerVisits).values({
    ...body,
    stateHash: hashToken(state),
    verifierHash: hashToken(verifier),
    expiresAt: new Date(clock.now().getTime() + VISIT_MS),
  });
  return { url, verifier };
}

/** Takes the provider's answer and gives the address that leads back to the app, unless the visit is unknown. */
export async function endVisit(deps: ProviderDeps, answer: URLSearchParams) {
  const { db, clock, log, secrets } = deps;
  const state = answer.get('state') ?? '';
  const [visit] = await db
    .delete(providerVisits)
    .where(eq(providerVisits.stateHash, hashToken(state)))
    .returning();
  if (!visit) return undefined;
  const { provider, verifierHash, returnTo } = visit;
  const backWith = (query: SocialReturn) => `${returnTo}?${new URLSearchParams(query)}`;
  if (visit.expiresAt <= clock.now()) return backWith({ failure: 'tookTooLong' });

  const person = await requireProvider(deps, provider)
    .identify(visitFor(deps, state), answer)
    .catch((error: unknown) => log.error({ error, provider }, 'provider did not prove an identity'));
  if (!person) return backWith({ failure: 'providerFailed' });
  if (person === 'cancelled') return backWith({ failure: 'cancelled' });

  const code = randomToken();
  await db.insert(providerProofs).values({
    codeHash: hashToken(code),
    provider,
    verifierHash,
    sealedPerson: secrets.seal(code, JSON.stringify(person)),
    expiresAt: new Date(clock.now().getTime() + PROOF_MS),
  });
  return backWith({ code });
}

/** One transaction, so that a refusal leaves the code usable. */
export const redeemProof = (core: Core, { body, language }: Call<typeof finishSocialSignIn>) =>
  core.db.transaction(async (transaction) => {
    const { code, verifier, inviteCode } = body;
    const [proof] = await transaction
      .delete(providerProofs)
      .where(
        and(
          eq(providerProofs.codeHash, hashToken(code)),
          eq(providerProofs.verifierHash, hashToken(verifier)),
          gt(providerProofs.expiresAt, core.clock.now()),
        ),
      )
      .returning();
    if (!proof) throw deadSocialSignIn();
    const { refreshToken, ...person }: ProvenPerson = JSON.parse(core.secrets.open(code, proof.sealedPerson));
    return admit(core, transaction, {
      identity: providerIdentity(person, language),
      inviteCode,
      providerToken: refreshToken ? { provider: proof.provider, refreshToken } : undefined,
    });
  });

export async function forgetExpiredVisits({ db, clock }: Core) {
  const now = clock.now();
  await db.delete(providerProofs).where(lte(providerProofs.expiresAt, now));
  // For another day, a visit still knows the way back for someone who returns late.
  await db.delete(providerVisits).where(lte(providerVisits.expiresAt, new Date(now.getTime() - DAY_MS)));
}
