import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runReactNative } from './runCommand';

export const PLATFORMS = ['ios', 'android'] as const;
export const API_BASE_URL = 'https://api.example.com';

export type Platform = (typeof PLATFORMS)[number];

/** Builds the release bundle with the options that Xcode and Gradle use, and returns its path. */
export function buildBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { API_BASE_URL },
  );
  return bundlePath;
}

/** Returns the absolute path of each source file in the bundle, in the bundle's order. */
export function readSourcePaths(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}
