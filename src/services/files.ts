export interface Files {
  /** Writes UTF-8 text to the app's cache directory and returns the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Does nothing when the cache directory has no file called `fileName`. */
  deleteTemporaryFile(fileName: string): Promise<void>;
}
