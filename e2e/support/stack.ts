import { createTestEnvironment } from '../../dev/stack/environment';
import { getPorts } from '../../dev/stack/ports';

export const STACK_ENVIRONMENT = createTestEnvironment();

const ports = getPorts(Number(STACK_ENVIRONMENT.PORT_OFFSET));

export const STACK_URLS = {
  api: `http://127.0.0.1:${ports.api}`,
  fakeModel: `http://127.0.0.1:${ports.fakeModel}`,
  mailSink: `http://127.0.0.1:${ports.mailHttp}`,
  preview: `http://127.0.0.1:${ports.preview}`,
};
