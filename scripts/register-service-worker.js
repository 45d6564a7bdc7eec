// A page that is not served over HTTPS has no service worker. Offline, registering fails and the old one carries on.
addEventListener('load', () =>
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined),
);
