import packageJson from '../../../package.json';

const FONT_NAMES = ['Frank Ruhl Libre', 'Fraunces', 'Heebo', 'Plus Jakarta Sans'];

/** SPDX identifiers of the dependencies that are not under the MIT license. */
const LICENSE_BY_PACKAGE: Record<string, string> = {
  '@hebcal/core': 'GPL-2.0',
  '@hebcal/hdate': 'GPL-2.0',
  '@notifee/react-native': 'Apache-2.0',
  'intl-pluralrules': 'ISC',
  'lucide-react-native': 'ISC',
  suncalc: 'BSD-2-Clause',
};

export const getPackageLicense = (name: string): string => LICENSE_BY_PACKAGE[name] ?? 'MIT';

/** The bundled fonts and the app's direct dependencies, grouped by license. */
export function listLicenses(): { license: string; names: string[] }[] {
  const packageNames = Object.keys(packageJson.dependencies);
  const licenses = [...new Set(packageNames.map(getPackageLicense))].sort();
  return [
    { license: 'OFL-1.1', names: FONT_NAMES },
    ...licenses.map(license => ({
      license,
      names: packageNames.filter(name => getPackageLicense(name) === license),
    })),
  ];
}
