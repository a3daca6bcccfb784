import type { Services } from '../../src/services';
import type { InMemoryApi } from '../InMemoryApi';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { InMemoryStorage } from './InMemoryStorage';

export interface FakeServices extends Services {
  secureStorage: InMemoryStorage;
  keyValueStorage: InMemoryStorage;
  networkStatus: FakeNetworkStatus;
}

/** One fake device. Its photo, position, sharing and settings methods are Jest mocks. */
export function createFakeServices(api: InMemoryApi): FakeServices {
  return {
    apiUrl: 'https://api.homerounds.test',
    httpAdapter: api.adapter,
    secureStorage: new InMemoryStorage(),
    keyValueStorage: new InMemoryStorage(),
    networkStatus: new FakeNetworkStatus(),
    deviceLocale: { getTimezone: () => 'America/New_York', getRegion: () => 'US' },
    dateTimePicker: FakeDateTimePicker,
    photoPicker: { pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    geolocation: { getPosition: jest.fn().mockResolvedValue(null) },
    fileSharing: { shareDownload: jest.fn().mockResolvedValue({ status: 'shared' }) },
    externalApps: {
      shareText: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
  };
}
