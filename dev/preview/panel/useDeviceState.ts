import { useSyncExternalStore } from 'react';

import { getDeviceState, subscribeToDeviceState, type DeviceState } from '../deviceState';

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribeToDeviceState, getDeviceState);
}
