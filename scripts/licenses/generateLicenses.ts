/** Writes the notices that the Licences screen shows. Run it after a dependency changes. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { buildBundle, PLATFORMS, readSourcePaths } from '../phone/buildBundle';
import { DATA_NOTICES, FONT_NOTICES } from './assetNotices';
import { NATIVE_NOTICES } from './nativeNotices';
import type { Notice } from './notice';
import { listPackageDirectories, readPackageNotice } from './packageNotices';
import { splitParagraphs } from './splitParagraphs';

const OUTPUT_PATH = 'src/screens/licenses/licenses.generated.json';

/** The dependency tree would also list React Native's build tools, which do not ship. */
function listBundledSourcePaths(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shamash-licenses-'));
  try {
    return PLATFORMS.flatMap(platform => readSourcePaths(buildBundle(platform, outputDirectory)));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Each distinct paragraph is stored once, so licenses that differ in their holder share the rest. */
const paragraphs: string[] = [];

function storeParagraph(paragraph: string): number {
  if (!paragraphs.includes(paragraph)) {
    paragraphs.push(paragraph);
  }
  return paragraphs.indexOf(paragraph);
}

function packNotices(notices: Notice[]) {
  return [...notices]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map(({ text, ...notice }) => ({
      ...notice,
      paragraphIndexes: splitParagraphs(text).map(storeParagraph),
    }));
}

// A direct dependency can ship native code without a module in the bundle.
const packageDirectories = listPackageDirectories([
  ...listBundledSourcePaths(),
  ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
]);
const licenses = {
  fonts: packNotices(FONT_NOTICES),
  data: packNotices(DATA_NOTICES),
  libraries: packNotices([...packageDirectories.map(readPackageNotice), ...NATIVE_NOTICES]),
  paragraphs,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
