import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import type { Platform } from './buildBundle';
import { runCommand, runReactNative } from './runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

/** react-native.config.js gives the reason. */
const UNLINKED_PACKAGES: Record<Platform, string[]> = {
  ios: ['react-native-vision-camera-barcode-scanner'],
  android: [],
};

/** Checks that every dependency with a podspec is linked. All of them have Android code too. */
export function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join('node_modules', name)).some(file => file.endsWith('.podspec')),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(unlinkedPackages, UNLINKED_PACKAGES[platform], `Autolinking on ${platform}.`);
  console.log(`${platform}: ${nativePackages.length - unlinkedPackages.length} packages autolink`);
}

export function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const headerCount = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' }).filter(
    file => file.endsWith('.h'),
  ).length;
  assert.ok(headerCount > 0, `Codegen wrote no header to ${codegenDirectory}.`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}
