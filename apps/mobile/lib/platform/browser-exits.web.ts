import type * as Native from './browser-exits';

export const guardBrowserExits: typeof Native.guardBrowserExits = (onBack) => {
  const guarding = new AbortController();
  const { signal } = guarding;

  function stopBack(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener('navigate', stopBack, { signal });
  return () => guarding.abort();
};
