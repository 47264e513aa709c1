// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PLATFORMS } from './buildBundle';
import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen } from './checkNativeModules';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shamash-phone-'));
try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
  }
  // NativeWind's cache is shared between platforms, so the bundles are built one after the other.
  for (const platform of PLATFORMS) {
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
