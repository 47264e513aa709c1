import { readFileSync } from 'node:fs';

import packageJson from '../../../package.json';
import { getPackageLicense } from './licenses';

it('names the license that each dependency declares', () => {
  const mismatches = Object.keys(packageJson.dependencies).filter(name => {
    const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    return license !== undefined && license !== getPackageLicense(name);
  });
  expect(mismatches).toEqual([]);
});
