import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { nativeLifecycle } from './nativeLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('subscribeToForeground reports the active state only', () => {
  const listener = jest.fn();
  nativeLifecycle.subscribeToForeground(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  (['inactive', 'background', 'active'] as const).forEach(state => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen fades the splash screen out', async () => {
  await nativeLifecycle.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
