import { exists, unlink, writeFile } from 'react-native-fs';

import { nativeFiles } from './nativeFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('writeTemporaryFile writes UTF-8 to the cache directory and returns the URI', async () => {
  const uri = await nativeFiles.writeTemporaryFile('export.json', 'שלום');

  expect(writeFile).toHaveBeenCalledWith('/cache/export.json', 'שלום', 'utf8');
  expect(uri).toBe('file:///cache/export.json');
});

test('deleteTemporaryFile unlinks an existing file', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await nativeFiles.deleteTemporaryFile('export.json');

  expect(unlink).toHaveBeenCalledWith('/cache/export.json');
});

test('deleteTemporaryFile does not unlink a missing file', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await nativeFiles.deleteTemporaryFile('export.json');

  expect(unlink).not.toHaveBeenCalled();
});
