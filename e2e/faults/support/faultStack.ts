import { execFileSync } from 'node:child_process';
import { chownSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../../dev/stack/environment';
import { getPorts } from '../../../dev/stack/ports';
import { STACK_ENVIRONMENT, STACK_URLS } from '../../support/stack';
import { ManagedProcess, type ProcessDefinition } from './managedProcess';

const LOG_PATH = path.join(ROOT_DIRECTORY, '.data/faults.log');
const PORTS = getPorts(Number(STACK_ENVIRONMENT.PORT_OFFSET));

const readOutput = (command: string, ...args: string[]): string =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

const isApiReady = (): Promise<boolean> =>
  fetch(`${STACK_URLS.api}/health`).then(
    response => response.ok,
    () => false,
  );

/** PostgreSQL refuses to run as root, so root starts it as the `postgres` user. */
function getPostgresUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  const readId = (flag: string) => Number(readOutput('id', flag, 'postgres'));
  return { uid: readId('-u'), gid: readId('-g') };
}

function createPostgres(directory: string): ManagedProcess {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const user = getPostgresUser();
  if (user) {
    chownSync(directory, user.uid, user.gid);
  }
  const options = { cwd: directory, ...user };
  const initdbArgs = ['--username=shamash', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  execFileSync(path.join(binaryDirectory, 'initdb'), [...initdbArgs, '-D', 'postgres'], options);
  return new ManagedProcess({
    command: path.join(binaryDirectory, 'postgres'),
    args: ['-D', 'postgres', '-h', '127.0.0.1', '-p', String(PORTS.faultPostgres), '-k', ''],
    options,
    isReady: output => output.includes('ready to accept connections'),
    logPath: LOG_PATH,
  });
}

/** Redis saves nothing here, so a restart loses every queued task. */
function createRedis(directory: string): ManagedProcess {
  return new ManagedProcess({
    command: 'redis-server',
    args: ['--bind', '127.0.0.1', '--port', String(PORTS.faultRedis), '--save', ''],
    options: { cwd: directory },
    isReady: output => output.includes('Ready to accept connections'),
    logPath: LOG_PATH,
  });
}

/** The whole server side, with a PostgreSQL and a Redis of its own in a temporary directory. */
export class FaultStack {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'shamash-faults-'));
  private readonly serverOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...STACK_ENVIRONMENT,
      DATABASE_URL: `postgresql://shamash@127.0.0.1:${PORTS.faultPostgres}/postgres`,
      REDIS_URL: `redis://127.0.0.1:${PORTS.faultRedis}/0`,
      DATA_DIRECTORY: path.join(this.directory, 'data'),
    },
  };

  readonly postgres = createPostgres(this.directory);
  readonly redis = createRedis(this.directory);
  readonly api = this.createServerProcess(['serve', `--port=${PORTS.api}`], isApiReady);
  readonly worker = this.createServerProcess(['worker'], output => output.includes('worker_ready'));
  readonly model = new ManagedProcess({
    command: process.execPath,
    args: ['--import', 'tsx', 'dev/fakeModel/main.ts'],
    options: { ...this.serverOptions, cwd: ROOT_DIRECTORY },
    isReady: output => output.includes('listening'),
    logPath: LOG_PATH,
  });

  async initialize(): Promise<void> {
    mkdirSync(path.dirname(LOG_PATH), { recursive: true });
    writeFileSync(LOG_PATH, '');
    await this.postgres.start();
    execFileSync(PYTHON_PATH, ['-m', 'shamash', 'migrate'], this.serverOptions);
  }

  /** Starts the processes that are not running. */
  async startAll(): Promise<void> {
    await Promise.all([this.postgres.start(), this.redis.start(), this.model.start()]);
    await Promise.all([this.api.start(), this.worker.start()]);
  }

  async dispose(): Promise<void> {
    await Promise.all([this.api, this.worker, this.model, this.redis].map(child => child.kill()));
    await this.postgres.stop('SIGINT');
    rmSync(this.directory, { recursive: true });
  }

  private createServerProcess(
    args: string[],
    isReady: ProcessDefinition['isReady'],
  ): ManagedProcess {
    return new ManagedProcess({
      command: PYTHON_PATH,
      args: ['-m', 'shamash', ...args],
      options: this.serverOptions,
      isReady,
      logPath: LOG_PATH,
    });
  }
}
