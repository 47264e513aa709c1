import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createStandardNotice, getStandardText, META_COPYRIGHT, type Notice } from './notice';

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)\b/i;

const MARGELO = 'Copyright (c) Marc Rousavy @ Margelo';
const HEBCAL = `Copyright (c) 1994-2020 Danny Sadinoff

Portions copyright Eyal Schachter and Michael J. Radwin`;

interface Supplement {
  /** For a package.json without a `license` field. */
  license?: string;
  /** For a package whose license file is missing or names no copyright holder. */
  copyright?: string;
  /** For a license file that refers to its license without including it. */
  lacksLicenseText?: boolean;
}

const SUPPLEMENTS: Record<string, Supplement> = {
  '@hebcal/core': { copyright: HEBCAL },
  '@hebcal/hdate': { copyright: HEBCAL },
  '@notifee/react-native': { lacksLicenseText: true },
  '@react-native-async-storage/async-storage': {
    copyright: 'Copyright (c) Facebook, Inc. and its affiliates.',
  },
  '@react-native/assets-registry': { copyright: META_COPYRIGHT },
  '@react-native/js-polyfills': { copyright: META_COPYRIGHT },
  '@react-native/normalize-colors': { copyright: META_COPYRIGHT },
  '@react-native/virtualized-lists': { copyright: META_COPYRIGHT },
  'base-64': { license: 'MIT' },
  'fast-base64-decode': { copyright: 'Copyright (c) Linus Unnebäck' },
  'metro-runtime': { copyright: META_COPYRIGHT },
  'react-native-nitro-image': { copyright: MARGELO },
  'react-native-vision-camera': { copyright: MARGELO },
  'react-native-vision-camera-barcode-scanner': { copyright: MARGELO },
  suncalc: { license: 'BSD-2-Clause' },
};

/** Returns the directory of each npm package that contains one of `sourcePaths`. */
export function listPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(file => file.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  return [...new Set(directories)];
}

/** Throws if neither the package nor SUPPLEMENTS states its license and copyright notice. */
export function readPackageNotice(directory: string): Notice {
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const manifest: { name: string; license?: string } = JSON.parse(readText('package.json'));
  const { name } = manifest;
  const { license = manifest.license, copyright, lacksLicenseText } = SUPPLEMENTS[name] ?? {};
  assert.ok(license, `${name} declares no license. Add its \`license\` to SUPPLEMENTS.`);

  const fileNames = readdirSync(directory).filter(fileName => LICENSE_FILE_NAME.test(fileName));
  if (fileNames.length === 0) {
    assert.ok(copyright, `${name} has no license file. Add its \`copyright\` to SUPPLEMENTS.`);
    return createStandardNotice(name, license, copyright);
  }
  const texts = [
    copyright,
    ...fileNames.sort().map(readText),
    lacksLicenseText && getStandardText(license),
  ];
  return { name, license, text: texts.filter(Boolean).join('\n\n') };
}
