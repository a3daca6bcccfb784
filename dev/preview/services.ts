import {
  createSocketPushService,
  type Geolocation,
  type KeyValueStorage,
  type NetworkStatus,
  type Services,
  SocketConnection,
} from '../../src/services';
import { showDeviceNotice } from './deviceNotice';
import { fileSharing, photoPicker } from './files';
import { localNotifications } from './localNotifications';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

const POSITION_TIMEOUT_MS = 3_000;

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
  };
}

const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => controller.abort();
  },
};

const geolocation: Geolocation = {
  getPosition: () =>
    new Promise((resolve) => {
      // The browser's own timeout does not run while its permission prompt is open.
      setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
        () => resolve(null),
      );
    }),
};

export function createPreviewServices(apiUrl: string): Services {
  const liveConnection = new SocketConnection(apiUrl);
  return {
    apiUrl,
    httpAdapter: 'xhr',
    secureStorage: createLocalStorage('keychain:'),
    keyValueStorage: createLocalStorage('storage:'),
    networkStatus,
    liveConnection,
    pushService: createSocketPushService(liveConnection, localNotifications),
    localNotifications,
    deviceLocale: {
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getRegion: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    },
    dateTimePicker: PreviewDateTimePicker,
    photoPicker,
    geolocation,
    fileSharing,
    externalApps: {
      shareText: (text) => showDeviceNotice(`The phone would share: ${text}`),
      openSystemSettings: () => showDeviceNotice('The phone would open its settings'),
    },
  };
}
