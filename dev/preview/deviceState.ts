import { createEmitter } from '../../src/services/emitter';
import type { PermissionKind, PermissionStatus } from '../../src/services/permissions';
import type { PositionName } from './positions';

/** The simulated phone's state, which the panel and the end-to-end tests control. */
export interface DeviceState extends Record<PermissionKind, PermissionStatus> {
  isOnline: boolean;
  isKeychainReadable: boolean;
  /** Affects only the recorder. */
  isStorageFull: boolean;
  /** Affects only the listing of keys, with which a stored list starts to load. */
  storageStatus: 'working' | 'slow' | 'failing';
  /** The user's answer to the system prompt of an undetermined permission. */
  promptAnswer: 'granted' | 'denied';
  /** The simulated clock minus the real clock. */
  clockOffsetMs: number;
  position: PositionName;
  timezone: string;
  is24HourClock: boolean;
  fontScale: number;
}

export const DEVICE_STATE_KEY = 'preview.deviceState';
/** An end-to-end test stores an `AccountSeed` under this key to skip onboarding. */
export const ACCOUNT_SEED_KEY = 'preview.accountSeed';

const changes = createEmitter();
let state: DeviceState | undefined;

export function getDeviceState(): DeviceState {
  state ??= {
    camera: 'undetermined',
    location: 'undetermined',
    microphone: 'undetermined',
    notifications: 'undetermined',
    isOnline: true,
    isKeychainReadable: true,
    isStorageFull: false,
    storageStatus: 'working',
    promptAnswer: 'granted',
    clockOffsetMs: 0,
    position: 'Paris',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    is24HourClock: true,
    fontScale: 1,
    ...(JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>),
  };
  return state;
}

export function updateDeviceState(update: Partial<DeviceState>): void {
  state = { ...getDeviceState(), ...update };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  changes.emit();
}

export const subscribeToDeviceState = changes.subscribe;
