// The system's pickers, share sheet and permission prompts, answered and recorded by a test.
import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';

function createPermission() {
  let status = 'granted';
  return {
    operations: { getPermission: async () => status, requestPermission: async () => status },
    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}

export function createFakeSystemUi(disk) {
  const cameraPermission = createPermission();
  const locationPermission = createPermission();
  const sharedFiles = [];
  const savedFiles = [];
  const sharedLinks = [];
  const openedUrls = [];
  let pickedImagePaths = [];
  let saveResult = 'saved';

  async function readExportedFile(uri) {
    const filePath = disk.getPath(uri);
    return { fileName: path.basename(filePath), bytes: await readFile(filePath) };
  }

  async function copyPickedImage(imagePath) {
    const uri = disk.createCacheUri(path.extname(imagePath));
    await copyFile(imagePath, await disk.prepareWrite(uri));
    return { uri, fileName: path.basename(imagePath) };
  }

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return {
    camera: cameraPermission.operations,
    location: locationPermission.operations,
    device: { openUrl, openSettings: () => openUrl('app-settings:') },

    imagePicker: {
      pickImages: ({ allowsMultiple }) =>
        Promise.all((allowsMultiple ? pickedImagePaths : pickedImagePaths.slice(0, 1)).map(copyPickedImage)),
      getPendingImages: async () => [],
    },

    sharing: {
      async shareFile({ uri, mimeType }) {
        sharedFiles.push({ ...(await readExportedFile(uri)), mimeType });
      },
      async saveFiles(uris) {
        if (saveResult === 'saved') savedFiles.push(...(await Promise.all(uris.map(readExportedFile))));
        return saveResult;
      },
      async shareLink({ url, message }) {
        sharedLinks.push({ url, message });
      },
    },

    controls: {
      sharedFiles,
      savedFiles,
      sharedLinks,
      openedUrls,
      setCameraPermission: cameraPermission.setStatus,
      setLocationPermission: locationPermission.setStatus,
      setPickedImages(imagePaths) {
        pickedImagePaths = imagePaths;
      },
      /** @param result 'saved' or 'cancelled' */
      setSaveResult(result) {
        saveResult = result;
      },
    },
  };
}
