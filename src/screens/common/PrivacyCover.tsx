import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

import { isPermissionRequestPending } from '../../services';
import { LogoCover } from './LogoCover';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isCoverNeeded(): boolean {
  // Android reports `background` under any system dialog, and MainActivity disables its snapshot.
  if (Platform.OS === 'android') {
    return false;
  }
  // iOS reports `inactive` in the app switcher, but also under a permission prompt.
  const state = AppState.currentState;
  return state === 'background' || (state === 'inactive' && !isPermissionRequestPending());
}

/** Keeps patient data out of the app switcher's snapshot. */
export function PrivacyCover() {
  return useSyncExternalStore(subscribeToAppState, isCoverNeeded) ? <LogoCover /> : null;
}
