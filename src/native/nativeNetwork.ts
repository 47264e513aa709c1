import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../services/emitter';
import type { Network } from '../services/network';
import { nativeLifecycle } from './nativeLifecycle';

export function createNativeNetwork(): Network {
  // The default reachability probe sends requests to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const changes = createEmitter();
  let isOnline = true;
  NetInfo.addEventListener(state => {
    // `isConnected` is null while the state is unknown; requests are attempted then.
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      changes.emit();
    }
  });
  // iOS reports no change that happens in the background. `refresh` calls the listener above.
  nativeLifecycle.subscribeToForeground(NetInfo.refresh);

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
