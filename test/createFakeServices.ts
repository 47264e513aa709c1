import type { AppServices } from '../src/services/appServices';
import { createFakeClipboard } from './fakes/fakeClipboard';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeDeviceSettings } from './fakes/fakeDeviceSettings';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakeLifecycle } from './fakes/fakeLifecycle';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { FakeNotifier } from './fakes/fakeNotifier';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakeSharing } from './fakes/fakeSharing';

export function createFakeServices() {
  const files = createFakeFiles();
  return {
    apiBaseUrl: 'https://api.example.com',
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    deviceSettings: createFakeDeviceSettings(),
    files,
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    notifier: new FakeNotifier(),
    permissions: createFakePermissions(),
    sharing: createFakeSharing(files),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
