import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { files } from '../../src/platform/files.js';
import { createTextFile, installStrictFileSystem, readText } from './support/installStrictFileSystem.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

installStrictFileSystem();

const sourceUri = files.getCacheUri('Camera/shot.jpg');
const destinationUri = files.getDocumentUri('photos/originals/photo.jpg');
const newBytes = new TextEncoder().encode('new');

describe.each(['move', 'copy'])('%s', (methodName) => {
  it('has written the destination, in a new directory, when it resolves', async () => {
    createTextFile(sourceUri, 'new');

    await files[methodName](sourceUri, destinationUri);

    expect(readText(destinationUri)).toBe('new');
  });

  it('replaces an existing destination', async () => {
    createTextFile(sourceUri, 'new');
    createTextFile(destinationUri, 'old');

    await files[methodName](sourceUri, destinationUri);

    expect(readText(destinationUri)).toBe('new');
  });

  it('rejects a missing source before the native call can delete the destination', async () => {
    await expect(files[methodName](sourceUri, destinationUri)).rejects.toThrow('ENOENT');

    expect(File.prototype[methodName]).not.toHaveBeenCalled();
  });

  it('makes no native call, which would delete the file, when the source is the destination', async () => {
    createTextFile(sourceUri, 'new');

    await files[methodName](sourceUri, sourceUri);

    expect(File.prototype[methodName]).not.toHaveBeenCalled();
  });
});

describe('writeBytes', () => {
  it.each(['Flat 2 #4.pdf', '100% done.pdf', 'Unit [B] ^2.pdf', 'Żółć 台所.pdf'])('keeps the name %s', async (name) => {
    await files.writeBytes(files.getDocumentUri(`${name}/${name}`), newBytes);

    expect(await files.listFiles(files.getDocumentUri(name))).toEqual([{ name, byteCount: 3 }]);
  });

  describe('when the disk fills during the write', () => {
    beforeEach(() => {
      createTextFile(destinationUri, 'old');
      const { write } = File.prototype;
      jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
        write.call(this, bytes.slice(0, 1));
      });
    });

    it('keeps the previous content', async () => {
      await expect(files.writeBytes(destinationUri, newBytes)).rejects.toThrow('ENOSPC');

      expect(readText(destinationUri)).toBe('old');
    });

    it('removes the temporary file', async () => {
      await expect(files.writeBytes(destinationUri, newBytes)).rejects.toThrow('ENOSPC');

      expect(Paths.cache.list()).toEqual([]);
    });
  });
});

it.each(['remove', 'removeDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(files[methodName](destinationUri)).resolves.toBeUndefined();
});

it('removes a directory with its content', async () => {
  createTextFile(destinationUri, 'old');

  await files.removeDirectory(files.getDocumentUri('photos'));

  expect(await files.exists(destinationUri)).toBe(false);
});

it('rejects getByteCount for a missing file', async () => {
  await expect(files.getByteCount(sourceUri)).rejects.toThrow('ENOENT');
});

it('lists no files for a missing directory', async () => {
  expect(await files.listFiles(files.getDocumentUri('photos'))).toEqual([]);
});

it('omits subdirectories from a listing', async () => {
  createTextFile(destinationUri, 'old');

  expect(await files.listFiles(files.getDocumentUri('photos'))).toEqual([]);
});

it('passes iOS an encoded path without a scheme to exclude from backup', async () => {
  await files.excludeFromBackup('file:///Documents/site%20photos');

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/Documents/site%20photos');
});

it('makes no backup call on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await files.excludeFromBackup(destinationUri);

  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});
