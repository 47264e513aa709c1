import { createEmitter } from '../../src/services/emitter';
import type { Network } from '../../src/services/network';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: newValue => {
      if (newValue !== isOnline) {
        isOnline = newValue;
        changes.emit();
      }
    },
  };
}
