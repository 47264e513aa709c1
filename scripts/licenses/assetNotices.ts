import { readFileSync } from 'node:fs';

import { createStandardNotice, type Notice } from './notice';

const FONT_NAMES = ['Frank Ruhl Libre', 'Fraunces', 'Heebo', 'Plus Jakarta Sans'];

export const FONT_NOTICES: Notice[] = FONT_NAMES.map(name => ({
  name,
  license: 'OFL-1.1',
  text: readFileSync(`assets/font-licenses/${name.replaceAll(' ', '')}-OFL.txt`, 'utf8'),
}));

/** The sources of the city table and of the timezone rules. */
export const DATA_NOTICES: Notice[] = [
  createStandardNotice(
    'GeoNames',
    'CC-BY-4.0',
    '© GeoNames, https://www.geonames.org. The city table is a reduced and corrected selection.',
  ),
  {
    name: 'IANA Time Zone Database',
    license: 'Public domain',
    text: 'The Time Zone Database, https://www.iana.org/time-zones, is in the public domain.',
  },
  createStandardNotice(
    'timezone-boundary-builder',
    'ODbL-1.0',
    '© OpenStreetMap contributors, https://www.openstreetmap.org/copyright. The timezone of each city is derived from this database.',
  ),
];
