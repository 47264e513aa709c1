// Builds the server's city list and the app's nearest-city table. See docs/cities.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { applyOverrides, type Overrides } from './applyOverrides';
import { buildAppTable } from './buildAppTable';
import { formatServerList } from './formatServerList';
import { readGeoNames } from './readGeoNames';

const OVERRIDES_PATH = 'server/content/places/overrides.json';
const SERVER_LIST_PATH = 'server/content/places/cities.jsonl.gz';
const APP_TABLE_PATH = 'src/domain/places/cityTable.generated.json';

const [packageDirectory, aliasFilePath] = process.argv.slice(2);
if (!packageDirectory || !aliasFilePath) {
  console.error('Usage: npm run build:cities -- PACKAGE_DIRECTORY CITIES15000_FILE');
  process.exit(2);
}

const overrides: Overrides = JSON.parse(readFileSync(OVERRIDES_PATH, 'utf8'));
const geoNames = readGeoNames(packageDirectory, aliasFilePath);
const cities = applyOverrides(geoNames.cities, overrides);

const serverList = formatServerList(cities, geoNames.regionNamesByCode, overrides);
writeFileSync(SERVER_LIST_PATH, gzipSync(serverList, { level: 9 }));
writeFileSync(APP_TABLE_PATH, `${JSON.stringify(buildAppTable(cities), null, 1)}\n`);
console.log(`Wrote ${cities.length} cities to ${SERVER_LIST_PATH}, and ${APP_TABLE_PATH}.`);
