import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from 'services/network';

export function createNetworkService(apiUrl: string): NetworkService {
  // The library's default probe calls Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
  });
  return {
    // `isInternetReachable` is null while a probe is in progress.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
