import NetInfo from '@react-native-community/netinfo';

import { deviceConnectivity } from './connectivity';

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  deviceConnectivity.subscribe(listener);
  const [notify] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  notify({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('turns off the reachability request to a third-party host', () => {
  deviceConnectivity.subscribe(jest.fn());

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
