import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { TEST_LOG_PATH } from '../../dev/stack/environment';
import { STACK_ENVIRONMENT } from './stack';

/** Lists each key with its content. Lists are read in full because DUMP can compress them. */
const REDIS_DUMP_SCRIPT = `
  local contents = {}
  for _, key in ipairs(redis.call('KEYS', '*')) do
    local isList = redis.call('TYPE', key).ok == 'list'
    table.insert(contents, {key, isList and redis.call('LRANGE', key, 0, -1) or redis.call('DUMP', key)})
  end
  return contents`;

const runCommand = (command: string, args: string[]): string =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });

export const dumpDatabase = (): string => runCommand('pg_dump', [STACK_ENVIRONMENT.DATABASE_URL]);

export const dumpRedis = (): string =>
  runCommand('redis-cli', ['-u', STACK_ENVIRONMENT.REDIS_URL, 'EVAL', REDIS_DUMP_SCRIPT, '0']);

export const readLogs = (): string => readFileSync(TEST_LOG_PATH, 'utf8');

/** The simulated phone's storages, keychain and files. */
export async function dumpPhone(page: Page): Promise<string> {
  const storage = await page.context().storageState({ indexedDB: true });
  const files = await page.evaluate(() => [...window.preview.services.files.textByUri]);
  return JSON.stringify({ storage, files });
}
