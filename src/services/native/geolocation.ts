import NativeGeolocation, { type GeolocationError } from '@react-native-community/geolocation';

import { trackPermissionRequest } from '../permissionPrompts';
import type { Geolocation, Position } from '../types';

const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 30_000;

function requestPosition(enableHighAccuracy: boolean): Promise<Position | GeolocationError> {
  return new Promise((resolve) => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      resolve,
      { enableHighAccuracy, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function getPosition(): Promise<Position | null> {
  let result = await trackPermissionRequest(requestPosition(true));
  // On Android high accuracy means GPS alone, which fails indoors and with approximate location.
  if ('code' in result && result.code !== result.PERMISSION_DENIED) {
    result = await requestPosition(false);
  }
  return 'code' in result ? null : result;
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return { getPosition };
}
