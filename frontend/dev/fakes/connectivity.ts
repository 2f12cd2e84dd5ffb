import type { ConnectivityService } from '../../src/services/connectivity';

export type FakeConnectivity = ConnectivityService & { setConnected: (isConnected: boolean) => void };

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
