import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { API_BASE_URL, buildBundle, readSourcePaths, type Platform } from './buildBundle';
import { runCommand } from './runCommand';

const MAX_BYTECODE_BYTES = 7_000_000;
const MIN_LISTED_SOURCE_BYTES = 80_000;
const DEVELOPMENT_PATH = /^(dev|test|e2e|scripts|benchmarks)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface BundleModule {
  /** Relative to the repository root. */
  sourcePath: string;
  code: string;
}

/** Builds the release bundle, and checks its content and its size. */
export function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = buildBundle(platform, outputDirectory);
  const modules = readModules(bundlePath);
  const developmentPaths = modules
    .map(({ sourcePath }) => sourcePath)
    .filter(sourcePath => DEVELOPMENT_PATH.test(sourcePath));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle contains development code.`);
  assert.ok(
    modules.some(({ code }) => code.includes(API_BASE_URL)),
    `The ${platform} bundle does not contain API_BASE_URL.`,
  );

  const byteCount = measureBytecode(bundlePath);
  console.log(`\n${formatSize(byteCount)}  ${platform} Hermes bytecode`);
  printBreakdown(modules, outputDirectory);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
}

/** Metro writes one `__d(...)` call per module, in the order of the source map's last sources. */
function readModules(bundlePath: string): BundleModule[] {
  const [, ...definitions] = readFileSync(bundlePath, 'utf8').split(/^(?=__d\()/m);
  const sources = readSourcePaths(bundlePath);
  const firstModuleIndex = sources.indexOf(path.resolve('index.js'));
  assert.ok(firstModuleIndex >= 0, `index.js is missing from the sources of ${bundlePath}.map.`);
  return definitions.map((code, index) => ({
    sourcePath: path.relative('.', sources[firstModuleIndex + index]!),
    code,
  }));
}

function measureBytecode(sourcePath: string): number {
  const bytecodePath = `${sourcePath}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  runCommand(HERMESC_PATH, [...flags, '-out', bytecodePath, sourcePath]);
  return statSync(bytecodePath).size;
}

/** Compiles each package alone. Packages share strings, so the rows add up to more than the total. */
function printBreakdown(modules: BundleModule[], outputDirectory: string): void {
  const codeByPackage = new Map<string, string>();
  for (const { sourcePath, code } of modules) {
    const name = sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? '(app)';
    codeByPackage.set(name, (codeByPackage.get(name) ?? '') + code);
  }
  const packages = [...codeByPackage];
  const smallPackages = packages.filter(([, code]) => code.length < MIN_LISTED_SOURCE_BYTES);
  const rows = [
    ...packages.filter(entry => !smallPackages.includes(entry)),
    [`(${smallPackages.length} smaller packages)`, smallPackages.map(([, code]) => code).join('')],
  ].map(([name, code]) => {
    const sourcePath = path.join(outputDirectory, 'package.js');
    writeFileSync(sourcePath, code!);
    return { name, byteCount: measureBytecode(sourcePath) };
  });
  for (const { name, byteCount } of rows.sort((a, b) => b.byteCount - a.byteCount)) {
    console.log(`${formatSize(byteCount)}    ${name}`);
  }
}

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`.padStart(8);
}
