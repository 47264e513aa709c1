import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY, type StackEnvironment } from './environment';

const INSTALL_COMMAND = 'npm run install:server';

/** Exits the process when the command fails; the command has printed the reason. */
function runPython(args: string[], environment: StackEnvironment): void {
  const { status } = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PYTHONPATH: SERVER_DIRECTORY },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** Checks the services, migrates the database and loads the sample data. */
export function prepareServer(environment: StackEnvironment, { shouldReset = false } = {}): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  const checkScriptPath = path.join(__dirname, 'prepare_services.py');
  runPython(shouldReset ? [checkScriptPath, '--reset'] : [checkScriptPath], environment);
  runPython(['-m', 'shamash', 'migrate'], environment);
  runPython([path.join(__dirname, '../sampleData/load_kosher_samples.py')], environment);
}
