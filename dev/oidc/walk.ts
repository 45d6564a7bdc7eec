import { apiClient } from '../api-client';
import type { ProviderAnswer } from './issuer';
import type { Person } from './people';
import type { OidcStandIn } from './server';

export const APP_RETURN_URL = 'wontak://sign-in';

/** Carries a provider's answer to the API, as a browser would. */
export const deliver = ({ url, form }: ProviderAnswer) =>
  fetch(url, { method: form ? 'POST' : 'GET', body: form, redirect: 'manual' });

/** Social sign-in with no browser, up to the moment at which the app has its code. With no person, it is cancelled. */
export async function visitProvider(apiUrl: string, oidc: OidcStandIn, provider: string, person?: Person) {
  const { body } = await apiClient(apiUrl).post('/auth/social/start', { provider, returnTo: APP_RETURN_URL });
  const answer = await oidc.issuer(provider).answer(new URL(body.url).searchParams, person);
  const link = new URL((await deliver(answer)).headers.get('Location') ?? '');
  return { answer, link, proof: { code: link.searchParams.get('code'), verifier: body.verifier } };
}
