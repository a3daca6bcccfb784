import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  // NetInfo's default probe is a HEAD request to a Google server.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      addEventListener((state) => listener(state.isInternetReachable !== false)),
  };
}
