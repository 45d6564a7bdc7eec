import { router, type Href } from 'expo-router';

/** After a reload or a deep link there is no history, so Back needs somewhere to go. */
export const goBack = (fallback: Href = '/') =>
  router.canGoBack() ? router.back() : router.replace(fallback);
