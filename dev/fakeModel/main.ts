import { getPorts } from '../stack/ports';
import { createFakeModelServer } from './server';

const port = getPorts().fakeModel;

createFakeModelServer().listen(port, '127.0.0.1', () => {
  console.log(`Fake model listening on http://127.0.0.1:${port}/v1`);
});
