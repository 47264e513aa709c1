import type { AppServices } from '../src/services/appServices';
import { createFakeApi } from './fakes/api/createFakeApi';
import { createFakeAudio } from './fakes/fakeAudio';
import { FakeBarcodeCamera } from './fakes/fakeBarcodeCamera';
import { createFakeClipboard } from './fakes/fakeClipboard';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeDeviceSettings } from './fakes/fakeDeviceSettings';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakeGeolocation } from './fakes/fakeGeolocation';
import { FakeKeychain } from './fakes/fakeKeychain';
import { createFakeLifecycle } from './fakes/fakeLifecycle';
import { FakeLinks } from './fakes/fakeLinks';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { FakeNotifier } from './fakes/fakeNotifier';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakeSharing } from './fakes/fakeSharing';
import { createFakeOpenStorage } from './fakes/fakeStorage';

export function createFakeServices() {
  const files = createFakeFiles();
  const network = createFakeNetwork();
  return {
    audio: createFakeAudio(),
    barcodeCamera: new FakeBarcodeCamera(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    deviceSettings: createFakeDeviceSettings(),
    files,
    geolocation: createFakeGeolocation(),
    http: createFakeApi(network),
    keychain: new FakeKeychain(),
    lifecycle: createFakeLifecycle(),
    links: new FakeLinks(),
    network,
    notifier: new FakeNotifier(),
    openStorage: createFakeOpenStorage(),
    permissions: createFakePermissions(),
    sharing: createFakeSharing(files),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
