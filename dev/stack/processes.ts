import type { Writable } from 'node:stream';

import concurrently from 'concurrently';

import { ROOT_DIRECTORY, SERVER_DIRECTORY, type StackEnvironment } from './environment';
import { getPorts } from './ports';

export interface ProcessDefinition {
  name: string;
  command: string;
  cwd?: string;
}

export const FAKE_MODEL_PROCESS = { name: 'model', command: 'tsx dev/fakeModel/main.ts' };

export function listServerProcesses(environment: StackEnvironment): ProcessDefinition[] {
  const ports = getPorts(Number(environment.PORT_OFFSET));
  const cli = '.venv/bin/python -m shamash';
  const host = process.env.API_HOST ?? '127.0.0.1';
  return [
    {
      name: 'api',
      command: `${cli} serve --host ${host} --port ${ports.api}`,
      cwd: SERVER_DIRECTORY,
    },
    { name: 'worker', command: `${cli} worker`, cwd: SERVER_DIRECTORY },
    { name: 'mail', command: 'tsx dev/mailSink/main.ts' },
  ];
}

/** Runs until one process exits or a signal arrives, then stops the others. */
export function runProcesses(
  processes: ProcessDefinition[],
  environment: StackEnvironment,
  outputStream: Writable = process.stdout,
): void {
  const { result } = concurrently(
    processes.map(definition => ({ cwd: ROOT_DIRECTORY, env: environment, ...definition })),
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], outputStream },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}
