import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { networkChanged, selectOnline } from './connection';
import type { AppStore } from './create-store';

/** Tells the store when the network and the foreground come and go. Returns the way to stop. */
export function watchDevice(store: AppStore) {
  function onNetwork({ isConnected = true }: NetworkState) {
    if (isConnected !== store.getState().connection.hasNetwork) store.dispatch(networkChanged(isConnected));
  }
  void getNetworkStateAsync().then(onNetwork);

  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const network = addNetworkStateListener(onNetwork);
    const foreground = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    const unsubscribe = store.subscribe(() => {
      const online = selectOnline(store.getState());
      if (online !== store.getState().api.config.online) dispatch(online ? onOnline() : onOffline());
    });
    return () => {
      network.remove();
      foreground.remove();
      unsubscribe();
    };
  });
}
