import { ImageManipulator } from 'expo-image-manipulator';
import pLimit from 'p-limit';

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

function resize({ uri, maxEdgePx = Infinity, format, quality = 1 }) {
  return withDecodedImage(uri, async (context) => {
    const { widthPx, heightPx } = await measureImage(context);
    if (Math.max(widthPx, heightPx) > maxEdgePx) {
      context.resize(widthPx >= heightPx ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const saved = await withSharedObject(await context.renderAsync(), (image) =>
      image.saveAsync({ format, compress: quality }),
    );
    return { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
  });
}

export const images = { getSize: (uri) => withDecodedImage(uri, measureImage), resize };
