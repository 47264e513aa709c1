import path from 'node:path';

import { BASE_PORT_OFFSET, getPorts, TEST_PORT_OFFSET } from './ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const DEFAULT_DATABASE_URL = 'postgresql://shamash:shamash@127.0.0.1:5432/shamash';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';
const TEST_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/e2e');

/** The output of every process of the end-to-end stack. */
export const TEST_LOG_PATH = path.join(TEST_DATA_DIRECTORY, 'stack.log');

export type StackEnvironment = ReturnType<typeof createLocalSettings>;

function createLocalSettings(portOffset: number) {
  const ports = getPorts(portOffset);
  return {
    PORT_OFFSET: String(portOffset),
    DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    DATA_DIRECTORY: path.join(ROOT_DIRECTORY, '.data'),
    // These secrets are public and protect development data only.
    JWT_SECRET: 'development-only-jwt-secret-0123456789',
    HASH_SECRET: 'development-only-hash-secret-0123456789',
    ENCRYPTION_KEYS: `1:${Buffer.from('development-only-encryption-key!').toString('base64')}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_SENDER: 'shamash@example.com',
    MODEL_BASE_URL: `http://127.0.0.1:${ports.fakeModel}/v1`,
    MODEL_NAME: 'fake',
    TRANSCRIPTION_MODEL_NAME: 'fake',
  };
}

/** Variables that are already set take precedence over the local defaults. */
export function createDevelopmentEnvironment(): StackEnvironment {
  return { ...createLocalSettings(BASE_PORT_OFFSET), ...process.env };
}

/** Uses the fake model, and a database, Redis index, data directory and ports of its own. */
export function createTestEnvironment(): StackEnvironment {
  const settings = createLocalSettings(BASE_PORT_OFFSET + TEST_PORT_OFFSET);
  const databaseUrl = new URL(settings.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const redisUrl = new URL(settings.REDIS_URL);
  redisUrl.pathname = String(Number(redisUrl.pathname.slice(1)) + 2);

  return {
    ...settings,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    DATA_DIRECTORY: TEST_DATA_DIRECTORY,
  };
}
