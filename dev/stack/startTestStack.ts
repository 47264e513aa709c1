import { createWriteStream, mkdirSync, rmSync } from 'node:fs';

import { createTestEnvironment, TEST_LOG_PATH } from './environment';
import { prepareServer } from './prepareServer';
import { FAKE_MODEL_PROCESS, listServerProcesses, runProcesses } from './processes';

const environment = createTestEnvironment();

rmSync(environment.DATA_DIRECTORY, { recursive: true, force: true });
mkdirSync(environment.DATA_DIRECTORY, { recursive: true });
prepareServer(environment, { shouldReset: true });

console.log(`Starting the test stack. Its output is in ${TEST_LOG_PATH}`);
runProcesses(
  [...listServerProcesses(environment), FAKE_MODEL_PROCESS],
  environment,
  createWriteStream(TEST_LOG_PATH),
);
