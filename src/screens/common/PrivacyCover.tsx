import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { LogoCover } from './LogoCover';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInactive(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/** Keeps patient data out of the app switcher's snapshot. */
export function PrivacyCover() {
  return useSyncExternalStore(subscribeToAppState, isAppInactive) ? <LogoCover /> : null;
}
