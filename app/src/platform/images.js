import { ImageManipulator } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { isImageComplete } from '../services/files/isImageComplete.js';
import { files } from './files.js';

// A decoded 12 MP photo takes about 48 MB, so only one is in memory at a time.
const runExclusively = pLimit(1);

/** Calls `callback` with a native shared object, then frees its memory without waiting for garbage collection. */
async function withSharedObject(sharedObject, callback) {
  try {
    return await callback(sharedObject);
  } finally {
    sharedObject.release();
  }
}

function withDecodedImage(uri, callback) {
  return runExclusively(() => withSharedObject(ImageManipulator.manipulate(uri), callback));
}

async function measureImage(context) {
  return withSharedObject(await context.renderAsync(), (image) => ({ widthPx: image.width, heightPx: image.height }));
}

// On Android `saveAsync` ignores a failed write, so a full disk leaves a truncated file and no error.
async function requireCompleteFile(uri, format) {
  if (await isImageComplete(files, uri, format)) return;
  await files.remove(uri);
  throw new Error(`ENOSPC: ${uri} ends without the ${format} end marker`);
}

function resize({ uri, maxEdgePx = Infinity, format, quality = 1 }) {
  return withDecodedImage(uri, async (context) => {
    const { widthPx, heightPx } = await measureImage(context);
    if (Math.max(widthPx, heightPx) > maxEdgePx) {
      context.resize(widthPx >= heightPx ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const saved = await withSharedObject(await context.renderAsync(), (image) =>
      image.saveAsync({ format, compress: quality }),
    );
    if (Platform.OS === 'android') await requireCompleteFile(saved.uri, format);
    return { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
  });
}

export const images = { getSize: (uri) => withDecodedImage(uri, measureImage), resize };
