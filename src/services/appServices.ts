import type { BarcodeCamera } from './barcodeCamera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceSettings } from './deviceSettings';
import type { Files } from './files';
import type { Geolocation } from './geolocation';
import type { HttpTransport } from './httpTransport';
import type { Keychain } from './keychain';
import type { OpenStorage } from './keyValueStorage';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifier } from './notifications/notifier';
import type { Permissions } from './permissions';
import type { AudioDevice } from './recorder/audio';
import type { Sharing } from './sharing';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface AppServices {
  audio: AudioDevice;
  barcodeCamera: BarcodeCamera;
  clipboard: Clipboard;
  clock: Clock;
  deviceSettings: DeviceSettings;
  files: Files;
  geolocation: Geolocation;
  http: HttpTransport;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  network: Network;
  notifier: Notifier;
  openStorage: OpenStorage;
  permissions: Permissions;
  sharing: Sharing;
}
