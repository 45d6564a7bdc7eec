import type * as Native from './other-tabs';
import { SESSION_KEY } from './session-token.web';

export const watchOtherTabs: typeof Native.watchOtherTabs = (onChange) => {
  // Tabs share one session. When another signs in or out, nothing that this one holds is still valid.
  const onStorage = ({ key }: StorageEvent) => (key === SESSION_KEY ? location.reload() : onChange());
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
};
