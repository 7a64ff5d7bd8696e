import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { saveFiles } from '../../src/platform/saveFiles.js';
import { createTextFile, installStrictFileSystem, readText } from './support/installStrictFileSystem.js';

installStrictFileSystem();

const sourceUri = `${Paths.cache.uri}Report.pdf`;
const pickedDirectory = Paths.document;

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  createTextFile(sourceUri, 'new');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
});

it.each(['ios', 'android'])('has copied the file to the picked directory when it resolves on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(await saveFiles([sourceUri])).toBe('saved');
  expect(readText(`${pickedDirectory.uri}Report.pdf`)).toBe('new');
});

describe.each(['ios', 'android'])('when the name is taken on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    createTextFile(`${pickedDirectory.uri}Report.pdf`, 'old');
    // The in-memory mock rejects without the native error code.
    if (os === 'android') File.prototype.copy.mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));
  });

  it('numbers the copy before its extension', async () => {
    await saveFiles([sourceUri]);

    expect(pickedDirectory.list().map((file) => [file.name, file.textSync()])).toEqual([
      ['Report.pdf', 'old'],
      ['Report (1).pdf', 'new'],
    ]);
  });

  it('leaves the source at its uri', async () => {
    await saveFiles([sourceUri]);

    expect(readText(sourceUri)).toBe('new');
  });
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('returns cancelled for %s', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

  expect(await saveFiles([sourceUri])).toBe('cancelled');
});

it.each(['ios', 'android'])('rejects when the copy fails on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  File.prototype.copy.mockRejectedValue(createCodedError('ERR_UNABLE_TO_COPY'));

  await expect(saveFiles([sourceUri])).rejects.toThrow('ERR_UNABLE_TO_COPY');
});
