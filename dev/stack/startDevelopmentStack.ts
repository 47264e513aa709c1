import { existsSync } from 'node:fs';

import { createDevelopmentEnvironment } from './environment';
import { getPorts } from './ports';
import { prepareServer } from './prepareServer';
import { FAKE_MODEL_PROCESS, listServerProcesses, runProcesses } from './processes';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

const environment = createDevelopmentEnvironment();
const ports = getPorts();
const usesFakeModel = !process.env.MODEL_BASE_URL;

prepareServer(environment);

console.log(`
Shamash is starting. Press Ctrl-C to stop everything.

  Preview    http://localhost:${ports.preview}
  API        http://localhost:${ports.api}
  Metro      http://localhost:${ports.metro}
  Sent mail  http://localhost:${ports.mailHttp}/messages
  Model      ${environment.MODEL_BASE_URL}${usesFakeModel ? ' (fake)' : ''}
`);

runProcesses(
  [
    ...listServerProcesses(environment),
    ...(usesFakeModel ? [FAKE_MODEL_PROCESS] : []),
    { name: 'metro', command: `react-native start --no-interactive --port ${ports.metro}` },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  environment,
);
