import type { Files } from '../../src/services/files';

export interface FakeFiles extends Files {
  textByUri: Map<string, string>;
}

export function createFakeFiles(): FakeFiles {
  const textByUri = new Map<string, string>();
  return {
    textByUri,
    writeTemporaryFile: async (fileName, text) => {
      const uri = `file:///cache/${fileName}`;
      textByUri.set(uri, text);
      return uri;
    },
    deleteTemporaryFile: async fileName => {
      textByUri.delete(`file:///cache/${fileName}`);
    },
  };
}
