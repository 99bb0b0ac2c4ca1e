import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

// NetInfo would otherwise ask Google whether there is a way out.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  // A server whose database is away has been reached, and says so better than "offline" would.
  reachabilityTest: async (response) => response.ok || response.status === 503,
});

export const watchConnection = (report: (isOnline: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
