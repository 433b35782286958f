import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetwork } from './createNativeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s reports isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeNetwork().subscribeToConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('contacts no server to test the connection', () => {
  createNativeNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
