import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPackageDirectories, readPackageNotice } from './packageNotices';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'shamash-package-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeManifest(manifest: object): void {
  writeFileSync(path.join(directory, 'package.json'), JSON.stringify(manifest));
}

it('lists scoped and nested packages once, without the files of the app', () => {
  const sourcePaths = [
    '/app/src/App.tsx',
    '/app/node_modules/@scope/outer/index.js',
    '/app/node_modules/@scope/outer/lib/util.js',
    '/app/node_modules/@scope/outer/node_modules/inner/index.js',
  ];
  expect(listPackageDirectories(sourcePaths)).toEqual([
    '/app/node_modules/@scope/outer',
    '/app/node_modules/@scope/outer/node_modules/inner',
  ]);
});

it('includes the license file and the NOTICE file', () => {
  writeManifest({ name: 'example', license: 'Apache-2.0' });
  writeFileSync(path.join(directory, 'LICENSE.md'), 'Terms');
  writeFileSync(path.join(directory, 'NOTICE'), 'Attribution');
  expect(readPackageNotice(directory).text).toBe('Terms\n\nAttribution');
});

it('replaces the copyright placeholder of a standard text', () => {
  writeManifest({ name: 'metro-runtime', license: 'MIT' });
  expect(readPackageNotice(directory).text).toMatch(/^Copyright \(c\) Meta .*\s+Permission is/);
});

it('rejects an unknown package without a license file', () => {
  writeManifest({ name: 'example', license: 'MIT' });
  expect(() => readPackageNotice(directory)).toThrow('example has no license file');
});

it('rejects an unknown package that declares no license', () => {
  writeManifest({ name: 'example' });
  expect(() => readPackageNotice(directory)).toThrow('example declares no license');
});
