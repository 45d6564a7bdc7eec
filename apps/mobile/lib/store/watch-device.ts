import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { FORM_WAIT_MS } from '../offline/edit-queue';
import { readStoredEdits } from '../offline/edit-storage';
import { watchOtherTabs } from '../platform/other-tabs';
import { networkChanged, selectOnline } from './connection';
import type { AppStore } from './create-store';

/** Tells the store about the network, the foreground and other tabs. Returns the way to stop. */
export function watchDevice(store: AppStore) {
  function onNetwork({ isConnected = true }: NetworkState) {
    if (isConnected !== store.getState().connection.hasNetwork) store.dispatch(networkChanged(isConnected));
  }
  const checkNetwork = () => void getNetworkStateAsync().then(onNetwork);
  checkNetwork();

  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const network = addNetworkStateListener(onNetwork);
    const foreground = AppState.addEventListener('change', (state) => {
      // Android cuts off an app in the background, and no network event follows when it lets it back on.
      if (state === 'active') checkNetwork();
      dispatch(state === 'active' ? onFocus() : onFocusLost());
    });
    const unsubscribe = store.subscribe(() => {
      const online = selectOnline(store.getState());
      if (online !== store.getState().api.config.online) dispatch(online ? onOnline() : onOffline());
    });
    // The tab that made an edit gets to send it first, so that a refusal reaches its form.
    const stopWatchingTabs = watchOtherTabs(() =>
      setTimeout(() => store.dispatch(readStoredEdits()), FORM_WAIT_MS),
    );
    return () => {
      stopWatchingTabs();
      network.remove();
      foreground.remove();
      unsubscribe();
    };
  });
}
