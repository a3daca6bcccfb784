import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { checkConnection } from '../api';
import type { NetworkStatus } from '../services';
import { selectIsOnline } from './connectionSlice';
import type { AppStore } from './createAppStore';
import { revokeSignedOutTokens } from './sessionThunks';

const RECONNECT_INTERVAL_MS = 5_000;

/**
 * Reports foreground and connectivity changes to RTK Query. The device's network
 * status can be stale after a resume, so it only triggers a check against the server.
 * Returns the function that stops listening.
 */
export function startDeviceListeners(store: AppStore, networkStatus: NetworkStatus): () => void {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    let isOnline = selectIsOnline(store.getState());

    function checkConnectionIfOffline(): void {
      if (!isOnline && AppState.currentState !== 'background') {
        void store.dispatch(checkConnection());
      }
    }

    function revokeTokensIfOnline(): void {
      if (isOnline) {
        void store.dispatch(revokeSignedOutTokens());
      }
    }

    const unsubscribeFromStore = store.subscribe(() => {
      if (selectIsOnline(store.getState()) !== isOnline) {
        isOnline = !isOnline;
        dispatch(isOnline ? actions.onOnline() : actions.onOffline());
        revokeTokensIfOnline();
      }
    });
    const unsubscribeFromNetwork = networkStatus.subscribe((isReachable) => {
      if (isReachable !== isOnline) {
        void store.dispatch(checkConnection());
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      dispatch(state === 'active' ? actions.onFocus() : actions.onFocusLost());
      checkConnectionIfOffline();
      revokeTokensIfOnline();
    });
    const reconnectTimer = setInterval(checkConnectionIfOffline, RECONNECT_INTERVAL_MS);
    revokeTokensIfOnline();

    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(reconnectTimer);
    };
  });
}
