import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';
import { getEncodedPath } from './fileUris.js';

export const crypto = {
  createUuid: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  // Streams on a native thread, whereas expo-crypto would load the file and block the JavaScript thread.
  hashFile: (uri) => BlobUtil.fs.hash(decodeURIComponent(getEncodedPath(uri)), 'sha256'),
};
