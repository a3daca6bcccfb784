import { type Services, SocketConnection } from '../../src/services';
import { FakePush } from '../FakePush';
import type { InMemoryApi } from '../InMemoryApi';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeSocketServer } from './FakeSocketServer';
import { InMemoryStorage } from './InMemoryStorage';

const API_URL = 'https://api.homerounds.test';

export interface FakeServices extends Services {
  secureStorage: InMemoryStorage;
  keyValueStorage: InMemoryStorage;
  networkStatus: FakeNetworkStatus;
  pushService: FakePush;
  localNotifications: FakeLocalNotifications;
  socketServer: FakeSocketServer;
}

/** One fake device. Its photo, position, sharing and settings methods are Jest mocks. */
export function createFakeServices(api: InMemoryApi): FakeServices {
  const socketServer = new FakeSocketServer();
  return {
    apiUrl: API_URL,
    httpAdapter: api.adapter,
    secureStorage: new InMemoryStorage(),
    keyValueStorage: new InMemoryStorage(),
    networkStatus: new FakeNetworkStatus(),
    socketServer,
    liveConnection: new SocketConnection(API_URL, socketServer.createSocket),
    pushService: new FakePush(),
    localNotifications: new FakeLocalNotifications(),
    deviceLocale: { getTimezone: () => 'America/New_York', getRegion: () => 'US' },
    dateTimePicker: FakeDateTimePicker,
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      releasePhoto: jest.fn().mockResolvedValue(undefined),
    },
    geolocation: { getPosition: jest.fn().mockResolvedValue(null) },
    fileSharing: { shareDownload: jest.fn().mockResolvedValue({ status: 'shared' }) },
    externalApps: {
      shareText: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
  };
}
