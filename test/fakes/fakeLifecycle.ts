import { createEmitter } from '../../src/services/emitter';
import type { Lifecycle } from '../../src/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  isSplashScreenVisible: boolean;
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvents = createEmitter();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    subscribeToForeground: foregroundEvents.subscribe,
    enterForeground: () => foregroundEvents.emit(),
    hideSplashScreen: async () => {
      lifecycle.isSplashScreenVisible = false;
    },
  };
  return lifecycle;
}
