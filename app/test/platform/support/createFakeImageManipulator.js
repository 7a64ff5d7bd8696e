import { setImmediate } from 'node:timers/promises';

/** Like the device, it stretches to two dimensions, upscales, and refuses to use a released object. */
export function createFakeImageManipulator(sizesByUri) {
  const liveObjects = new Set();
  let peakObjectCount = 0;

  function createSharedObject(properties) {
    const sharedObject = { ...properties, release: () => liveObjects.delete(sharedObject) };
    liveObjects.add(sharedObject);
    peakObjectCount = Math.max(peakObjectCount, liveObjects.size);
    return sharedObject;
  }

  async function assertLiveOnNextTick(sharedObject) {
    await setImmediate();
    if (!liveObjects.has(sharedObject)) throw new Error('Cannot use shared object that was already released');
  }

  function createImage(size) {
    return createSharedObject({
      ...size,
      async saveAsync({ format = 'jpeg' }) {
        await assertLiveOnNextTick(this);
        return { uri: `file:///cache/ImageManipulator/result.${format}`, ...size };
      },
    });
  }

  function manipulate(uri) {
    let size = sizesByUri[uri];
    return createSharedObject({
      resize({ width, height }) {
        const aspectRatio = size.width / size.height;
        size = { width: width ?? Math.trunc(height * aspectRatio), height: height ?? Math.trunc(width / aspectRatio) };
      },
      async renderAsync() {
        await assertLiveOnNextTick(this);
        if (!size) throw new Error(`Could not load the image: ${uri}`);
        return createImage(size);
      },
    });
  }

  return { manipulate, getLiveObjectCount: () => liveObjects.size, getPeakObjectCount: () => peakObjectCount };
}
