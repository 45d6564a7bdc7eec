import { randomUUID } from 'node:crypto';
import { apiClient } from '../../dev/api-client';
import { visitProvider } from '../../dev/oidc/walk';

export const someone = (details = {}) => ({ subject: randomUUID(), ...details });

export const visit = (stack, provider, person?) =>
  visitProvider(stack.apiUrl, stack.standIns.oidc, provider, person);

/** Signs in at a provider's stand-in and consents. Returns that user's client, profile and invite outcome. */
export async function signInWith(stack, provider, person, inviteCode?) {
  const { proof } = await visit(stack, provider, person);
  const { body } = await stack.guest.post('/auth/social/finish', { ...proof, inviteCode });
  const client = apiClient(stack.apiUrl, body);
  return { ...client, invite: body.invite, me: (await client.post('/me/consent')).body };
}
