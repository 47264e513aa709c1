import type { Sharing } from '../../src/services/sharing';
import type { FakeFiles } from './fakeFiles';

export interface FakeSharing extends Sharing {
  /** Shared text, and the content of each shared file at the time when it was shared. */
  sharedTexts: string[];
}

export function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    shareText: async text => {
      sharedTexts.push(text);
    },
    shareFile: async ({ uri }) => {
      const text = files.textByUri.get(uri);
      if (text === undefined) {
        throw new Error(`Cannot share uri=${uri}: the file does not exist.`);
      }
      sharedTexts.push(text);
    },
  };
}
