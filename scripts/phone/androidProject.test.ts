import { readdirSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { version } from '../../package.json';

type XmlElement = Record<string, string>;

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = (filePath: string) =>
  parser.parse(readFileSync(`${MAIN_DIRECTORY}/${filePath}`, 'utf8'), true);

const { manifest } = readXml('AndroidManifest.xml');
const buildScript = readFileSync('android/app/build.gradle', 'utf8');
const findService = (suffix: string) =>
  manifest.application.service.find((service: XmlElement) => service.name?.endsWith(suffix));

test('declares only the permissions that the features use', () => {
  const names = manifest['uses-permission']
    .filter((permission: XmlElement) => permission.node !== 'remove')
    .map((permission: XmlElement) => permission.name?.replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
  ]);
});

test("notifee's foreground service has the microphone type", () => {
  expect(findService('.ForegroundService')).toMatchObject({
    foregroundServiceType: 'microphone',
    replace: 'android:foregroundServiceType',
  });
});

test("ML Kit's metrics backend is removed", () => {
  expect(findService('.TransportBackendDiscovery').node).toBe('remove');
});

test('backup is off', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', section => {
  const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'][section];

  expect(rules.exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
  );
});

test('cleartext traffic follows the placeholder that React Native sets to false in a release', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('right-to-left layout is enabled', () => {
  expect(manifest.application.supportsRtl).toBe('true');
});

test('the small notification icon is a vector drawable', () => {
  expect(readXml('res/drawable/ic_notification.xml')).toHaveProperty('vector.path');
});

test('every font is linked', () => {
  expect(readdirSync(`${MAIN_DIRECTORY}/assets/fonts`)).toEqual(readdirSync('assets/fonts'));
});

test('the release build type uses the release signing configuration', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s/);
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
