import NetInfo from '@react-native-community/netinfo';

export type ConnectivityService = {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

export const deviceConnectivity: ConnectivityService = {
  subscribe(listener) {
    // NetInfo's own reachability check polls a third-party host; the app checks its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null while the state is unknown, which must not block writes.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
