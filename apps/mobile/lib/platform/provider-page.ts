import type { SocialReturn } from '@wontak/contracts/sign-in';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a provider's sign-in page, and resolves with what the user came back with. */
export async function openProviderPage(url: string, returnTo: string): Promise<SocialReturn> {
  const result = await openAuthSessionAsync(url, returnTo);
  return result.type === 'success'
    ? (parse(result.url).queryParams as SocialReturn)
    : { failure: 'cancelled' };
}
