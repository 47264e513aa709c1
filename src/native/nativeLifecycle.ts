import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Lifecycle } from '../services/lifecycle';

export const nativeLifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
