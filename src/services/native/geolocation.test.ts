import NativeGeolocation from '@react-native-community/geolocation';

import { createGeolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const coords = { latitude: 38.9, longitude: -77.03, accuracy: 40 };

/** Only a request without high accuracy gets a position. */
function failHighAccuracy(code) {
  NativeGeolocation.getCurrentPosition.mockImplementation((onPosition, onError, options) =>
    options.enableHighAccuracy ? onError({ ...ERROR_CODES, code }) : onPosition({ coords }),
  );
}

it('uses the network position when GPS times out', async () => {
  failHighAccuracy(ERROR_CODES.TIMEOUT);

  expect(await createGeolocation().getPosition()).toEqual({
    lat: 38.9,
    lng: -77.03,
    accuracyM: 40,
  });
});

it('does not ask again after permission is refused', async () => {
  failHighAccuracy(ERROR_CODES.PERMISSION_DENIED);

  expect(await createGeolocation().getPosition()).toBeNull();
});
