import type { SocialReturn } from '@wontak/contracts/sign-in';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a provider's sign-in page, and resolves with what the user came back with. */
export async function openProviderPage(url: string, returnTo: string): Promise<SocialReturn> {
  const result = await openAuthSessionAsync(url, returnTo);
  return result.type === 'success'
    ? (Object.fromEntries(new URL(result.url).searchParams) as SocialReturn)
    : { failure: 'cancelled' };
}
