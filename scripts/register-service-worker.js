addEventListener('load', async () => {
  // A page that is not served over HTTPS has none.
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  // Offline this fails, and the worker that is already there carries on.
  serviceWorker.register('/service-worker.js').catch(() => undefined);

  // A new release takes over as a page opens. Later it would cost typed text, and the screens not yet loaded.
  const { waiting } = await serviceWorker.ready;
  if (!waiting) return;
  serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
});
