import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = apiUrl => {
  // By default NetInfo probes a Google address, which says nothing of the API.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    /**
     * Reports the current state and each change. An unknown state (null) counts
     * as online, so that requests are not refused during the first probe.
     *
     * @param {(isOnline: boolean) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
