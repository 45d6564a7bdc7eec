import { openURL } from 'expo-linking';
import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';

/** Opens the system's review prompt or, without one, the store page in the app config. False when there is neither. */
export async function askForReview() {
  if (await isAvailableAsync()) {
    const [{ status }] = await Promise.allSettled([requestReview()]);
    if (status === 'fulfilled') return true;
  }
  const page = storeUrl();
  return page !== null && openURL(page).catch(() => false);
}
