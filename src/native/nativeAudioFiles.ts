import { DocumentDirectoryPath, exists, getFSInfo, mkdir } from 'react-native-fs';

import type { AudioFiles } from '../services/recorder/audio';
import { deletePath } from './nativeFiles';

const DIRECTORY_PATH = `${DocumentDirectoryPath}/recordings`;

const getPath = (fileName: string) => `${DIRECTORY_PATH}/${fileName}`;

/** Creates the directory, and returns the plain path that nitro-sound's recorder requires. */
export async function prepareAudioPath(fileName: string): Promise<string> {
  await mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
  return getPath(fileName);
}

export const nativeAudioFiles: AudioFiles = {
  async getUri(fileName) {
    if (!(await exists(getPath(fileName)))) {
      throw new Error(`No audio file has fileName=${fileName}.`);
    }
    return `file://${getPath(fileName)}`;
  },
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  deleteFile: fileName => deletePath(getPath(fileName)),
  // Both platforms delete a directory with its content.
  deleteAll: () => deletePath(DIRECTORY_PATH),
};
