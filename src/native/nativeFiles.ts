import { CachesDirectoryPath, exists, unlink, writeFile } from 'react-native-fs';

import type { Files } from '../services/files';

export const nativeFiles: Files = {
  async writeTemporaryFile(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    // The library's own conversion to Base64 is JavaScript, which takes a second for 2 MB.
    await writeFile(path, btoa(unescape(encodeURIComponent(text))), 'base64');
    return `file://${path}`;
  },
  deleteTemporaryFile: fileName => nativeFiles.deleteFile(`${CachesDirectoryPath}/${fileName}`),
  async deleteFile(uri) {
    // `unlink` rejects for a missing file. Both functions accept a file:// URI.
    if (await exists(uri)) {
      await unlink(uri);
    }
  },
};
