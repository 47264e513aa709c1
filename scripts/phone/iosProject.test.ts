import { readdirSync, readFileSync } from 'node:fs';

import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/language';

const readText = (filePath: string) => readFileSync(`ios/${filePath}`, 'utf8');
const readPlist = (name: string) => require('plist').parse(readText(`Shamash/${name}`));

const info = readPlist('Info.plist');
const project = readText('Shamash.xcodeproj/project.pbxproj');
const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
const fontFiles = readdirSync('assets/fonts').sort();

test.each(['Camera', 'LocationWhenInUse', 'Microphone'])(
  'the %s permission has a handler and a usage description',
  permission => {
    expect(readText('Podfile')).toMatch(new RegExp(`setup_permissions\\(.*'${permission}'`));
    expect(info[`NS${permission}UsageDescription`]).toMatch(/\w/);
  },
);

test.each(LANGUAGES)('every usage description is localized in %s', language => {
  const strings = readText(`Shamash/${language}.lproj/InfoPlist.strings`);
  const keys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key);

  expect(keys).toEqual(usageKeys);
  expect(info.CFBundleLocalizations).toContain(language);
  expect(project).toContain(`path = Shamash/${language}.lproj/InfoPlist.strings`);
});

test('App Transport Security has no exception', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('audio is the only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('both configurations have the time-sensitive entitlement', () => {
  expect(readPlist('Shamash.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(project.match(/CODE_SIGN_ENTITLEMENTS = Shamash\/Shamash.entitlements/g)).toHaveLength(2);
});

test('the privacy manifest declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

test('every font is registered', () => {
  expect([...info.UIAppFonts].sort()).toEqual(fontFiles);
});

test.each([
  ...fontFiles,
  `${info.UILaunchStoryboardName}.storyboard`,
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
])('the Resources build phase copies %s', fileName => {
  expect(project).toContain(`/* ${fileName} in Resources */,`);
});

test('the version is that of package.json', () => {
  expect(project).toContain(`MARKETING_VERSION = ${version};`);
});
