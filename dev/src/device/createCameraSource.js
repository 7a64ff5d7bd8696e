import { copyFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { createImages } from './createImages.js';

export async function listJpegPaths(directory) {
  const names = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name)).sort();
  if (names.length === 0) throw new Error(`directory ${directory} contains no JPEG file`);
  return names.map((name) => path.resolve(directory, name));
}

/** Copies an image into the cache, where a camera leaves its output, and returns it as `takePicture()` does. */
export async function createPicture(disk, imagePath) {
  const uri = disk.createCacheUri('.jpg');
  await copyFile(imagePath, await disk.prepareWrite(uri));
  return { uri, ...(await createImages(disk).getSize(uri)) };
}

/** A camera sensor that cycles through the JPEG files of `directory` in name order. */
export async function createCameraSource(disk, directory) {
  const imagePaths = await listJpegPaths(directory);
  let imageIndex = 0;
  let isCapturing = false;

  return {
    /** Returns the path of the image in the viewfinder, which the next picture shows. */
    getImagePath: () => imagePaths[imageIndex],

    async takePicture() {
      if (isCapturing) throw new Error('takePicture was called while another call was in progress');
      isCapturing = true;
      try {
        const picture = await createPicture(disk, imagePaths[imageIndex]);
        imageIndex = (imageIndex + 1) % imagePaths.length;
        return picture;
      } finally {
        isCapturing = false;
      }
    },
  };
}
