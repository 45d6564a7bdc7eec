import type * as Native from './provider-page';

// The provider's answer loads the app anew. This page is seen again only through the browser's Back.
export const openProviderPage: typeof Native.openProviderPage = (url) =>
  new Promise((resolve) => {
    addEventListener('pageshow', ({ persisted }) => persisted && resolve({ failure: 'cancelled' }));
    location.assign(url);
  });
