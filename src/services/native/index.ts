import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';
import { getCountry, getTimeZone } from 'react-native-localize';

import { SocketConnection } from '../SocketConnection';
import { createSocketPushService } from '../socketPushService';
import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { fileSharing } from './fileSharing';
import { createGeolocation } from './geolocation';
import { createLocalNotifications } from './localNotifications';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetworkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';

export function createNativeServices(): Services {
  const apiUrl = getApiUrl();
  const liveConnection = new SocketConnection(apiUrl);
  const localNotifications = createLocalNotifications();
  return {
    apiUrl,
    httpAdapter: 'xhr',
    secureStorage,
    // The default instance is the one that iOS excludes from backups.
    keyValueStorage: AsyncStorage,
    networkStatus: createNetworkStatus(apiUrl),
    liveConnection,
    pushService: createSocketPushService(liveConnection, localNotifications),
    localNotifications,
    deviceLocale: { getTimezone: getTimeZone, getRegion: getCountry },
    dateTimePicker: NativeDateTimePicker,
    photoPicker,
    geolocation: createGeolocation(),
    fileSharing,
    externalApps: {
      shareText: async (message) => {
        await Share.share({ message });
      },
      openSystemSettings: () => Linking.openSettings(),
    },
  };
}
