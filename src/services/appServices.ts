import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceSettings } from './deviceSettings';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifier } from './notifications/notifier';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface AppServices {
  apiBaseUrl: string;
  clipboard: Clipboard;
  clock: Clock;
  deviceSettings: DeviceSettings;
  files: Files;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  sharing: Sharing;
}
