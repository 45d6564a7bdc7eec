import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { readStoredEdits } from '../offline/edit-storage';
import { sessionToken } from '../platform/session-token';
import type { Services } from '../services';
import { api } from './api';
import { createEffects } from './effects';
import { rootReducer } from './root-reducer';
import { sessionStarted, sessionWasAbsent } from './session';

export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    // The state holds the session token and the user's holdings, which no browser extension should see.
    devTools: false,
    middleware: (defaults) =>
      // The two checks walk the whole state on every action, which a large portfolio makes slow.
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(createEffects(services, (): Promise<unknown> => persistor.flush()))
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, async () => {
    // A keychain that cannot be read must lead to Sign-in, not hold the splash screen for ever.
    const [token] = await Promise.all([
      sessionToken.read().catch(() => null),
      store.dispatch(readStoredEdits()),
    ]);
    store.dispatch(token ? sessionStarted(token) : sessionWasAbsent());
  });
  return { store, persistor };
}

export type AppStore = ReturnType<typeof createStore>['store'];
