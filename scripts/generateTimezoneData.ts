/** Writes the timezone rules that the app bundles. Run it after upgrading moment-timezone. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import moment from 'moment-timezone/moment-timezone-utils';
import packedData from 'moment-timezone/data/packed/latest.json';

// The complete data is 730 kB, and the package's reduced builds end within five years.
const FIRST_YEAR = 2020;
const LAST_YEAR = 2060;
const OUTPUT_PATH = path.join(__dirname, '../src/domain/calendar/timezoneData.generated.json');

moment.tz.load(packedData);
const zones = moment.tz.names().map(name => ({ ...moment.tz.zone(name)!, name, population: 0 }));
const bundle = moment.tz.filterLinkPack(
  { version: packedData.version, zones, links: [] },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(bundle, null, 2)}\n`);
