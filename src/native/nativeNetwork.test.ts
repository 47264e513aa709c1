import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { nativeLifecycle } from './nativeLifecycle';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('./nativeLifecycle', () => ({ nativeLifecycle: { subscribeToForeground: jest.fn() } }));

function emitState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test('disables the reachability probe', () => {
  createNativeNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('treats an unknown state as online', () => {
  const network = createNativeNetwork();

  emitState(null);

  expect(network.isOnline()).toBe(true);
});

test('notifies subscribers once per change', () => {
  const network = createNativeNetwork();
  const observedStates: boolean[] = [];
  network.subscribe(() => observedStates.push(network.isOnline()));

  [true, false, false, true].forEach(emitState);

  expect(observedStates).toEqual([false, true]);
});

test('reads the state again in the foreground', () => {
  createNativeNetwork();

  jest.mocked(nativeLifecycle.subscribeToForeground).mock.lastCall?.[0]();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
