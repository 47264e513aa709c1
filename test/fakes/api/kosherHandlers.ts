import { FakeKosherServer } from '../fakeKosherServer';
import type { Handlers } from './types';

export class FakeKosher extends FakeKosherServer {
  readonly handlers: Handlers = {
    'GET /kosher/dataset': ({ query }) =>
      this.getPage({ since: Number(query.since), cursor: query.cursor }),
  };
}
