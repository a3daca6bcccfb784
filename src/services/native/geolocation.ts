import NativeGeolocation from '@react-native-community/geolocation';

import { trackPermissionRequest } from '../permissionPrompts';
import type { Geolocation, Position } from '../types';

const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 30_000;

function requestPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    // On Android the native timeout starts only after the permission prompt is answered.
    setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      () => resolve(null),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return { getPosition: () => trackPermissionRequest(requestPosition()) };
}
