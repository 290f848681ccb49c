import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isOnline));
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
