import type { AppServices } from '../../src/services/appServices';
import { createFakeClipboard } from '../../test/fakes/fakeClipboard';
import { createFakeFiles } from '../../test/fakes/fakeFiles';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createFakeNetwork } from '../../test/fakes/fakeNetwork';
import { createFakeSharing } from '../../test/fakes/fakeSharing';
import { getDeviceState, subscribeToDeviceState } from './deviceState';
import { createPreviewAudio } from './services/previewAudio';
import { createPreviewBarcodeCamera } from './services/previewBarcodeCamera';
import { createPreviewHttpTransport } from './services/previewHttpTransport';
import { previewKeychain } from './services/previewKeychain';
import { PreviewNotifier } from './services/previewNotifier';
import { previewGeolocation } from './services/previewGeolocation';
import { previewPermissions } from './services/previewPermissions';
import { openPreviewStorage } from './services/previewStorage';

export function createPreviewServices() {
  const clock = { getNow: () => Date.now() + getDeviceState().clockOffsetMs };
  const files = createFakeFiles();
  const lifecycle = createFakeLifecycle();
  const network = createFakeNetwork();

  // On a phone, the app learns of a changed setting when the user returns from Settings.
  network.setOnline(getDeviceState().isOnline);
  subscribeToDeviceState(() => {
    network.setOnline(getDeviceState().isOnline);
    lifecycle.enterForeground();
  });

  return {
    audio: createPreviewAudio(clock),
    barcodeCamera: createPreviewBarcodeCamera(),
    clipboard: createFakeClipboard(),
    clock,
    deviceSettings: {
      getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
      getTimezone: () => getDeviceState().timezone,
      uses24HourClock: () => getDeviceState().is24HourClock,
    },
    files,
    geolocation: previewGeolocation,
    http: createPreviewHttpTransport(`${window.location.origin}/api`, network),
    keychain: previewKeychain,
    lifecycle,
    links: {
      openUrl: async url => {
        window.open(url, '_blank', 'noopener');
      },
    },
    network,
    notifier: new PreviewNotifier(),
    openStorage: openPreviewStorage,
    permissions: previewPermissions,
    sharing: createFakeSharing(files),
  } satisfies AppServices;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
