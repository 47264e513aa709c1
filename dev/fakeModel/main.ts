import { createFakeModelServer } from './server';

const port = 8090 + Number(process.env.PORT_OFFSET ?? 0);

createFakeModelServer().listen(port, '127.0.0.1', () => {
  console.log(`Fake model listening on http://127.0.0.1:${port}/v1`);
});
