import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

// NetInfo would otherwise ask Google whether there is a way out.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  reachabilityTest: async (response) => response.ok,
});

export const watchConnection = (report: (isOnline: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
