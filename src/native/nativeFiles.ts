import { CachesDirectoryPath, exists, unlink, writeFile } from 'react-native-fs';

import type { Files } from '../services/files';

/** Does nothing when `path` does not exist, for which `unlink` rejects. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFiles: Files = {
  async writeTemporaryFile(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    return `file://${path}`;
  },
  deleteTemporaryFile: fileName => deletePath(`${CachesDirectoryPath}/${fileName}`),
};
