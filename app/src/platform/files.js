import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getEncodedPath, joinFileUri } from './fileUris.js';

// Each read of Paths.document or Paths.cache creates a native object, and every photo tile asks for a URI as it renders.
const DOCUMENT_DIRECTORY_URI = Paths.document.uri;
const CACHE_DIRECTORY_URI = Paths.cache.uri;

/** Returns the File at `uri` after creating its parent directory, which no native write does. */
export function prepareDestination(uri) {
  new Directory(uri, '..').create({ intermediates: true, idempotent: true });
  return new File(uri);
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function getExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new Error(`ENOENT: no file at ${uri}`);
  return file;
}

// `overwrite` deletes the destination before it reads the source, so the source must exist and be another file.
async function move(sourceUri, destinationUri) {
  const source = getExistingFile(sourceUri);
  if (sourceUri !== destinationUri) await source.move(prepareDestination(destinationUri), { overwrite: true });
}

async function copy(sourceUri, destinationUri) {
  const source = getExistingFile(sourceUri);
  if (sourceUri !== destinationUri) await source.copy(prepareDestination(destinationUri), { overwrite: true });
}

// File.write is not atomic, so a crash must not leave part of `bytes` at `uri`.
async function writeBytes(uri, bytes) {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    temporaryFile.write(bytes);
    // Android writes with one FileChannel.write call, which stops short without an error when the disk fills.
    if (temporaryFile.size !== bytes.length) {
      throw new Error(`ENOSPC: wrote ${temporaryFile.size} of ${bytes.length} bytes for ${uri}`);
    }
    await move(temporaryFile.uri, uri);
  } finally {
    deleteIfExists(temporaryFile);
  }
}

async function listFiles(directoryUri) {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({ name: file.name, byteCount: file.size }));
}

// Android's backup rules, from expo-secure-store, already leave out every file.
async function excludeFromBackup(uri) {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(getEncodedPath(uri));
}

export const files = {
  getDocumentUri: (relativePath) => joinFileUri(DOCUMENT_DIRECTORY_URI, relativePath),
  getCacheUri: (relativePath) => joinFileUri(CACHE_DIRECTORY_URI, relativePath),
  exists: async (uri) => new File(uri).exists,
  getByteCount: async (uri) => getExistingFile(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  writeBytes,
  move,
  copy,
  remove: async (uri) => deleteIfExists(new File(uri)),
  removeDirectory: async (uri) => deleteIfExists(new Directory(uri)),
  listFiles,
  getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
  excludeFromBackup,
};
