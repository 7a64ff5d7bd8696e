// The system's pickers, share sheet and permission prompts, answered and recorded by a test.
import { readFile } from 'node:fs/promises';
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
  const openedUrls = [];

  async function readExportedFile(uri) {
    const filePath = disk.getPath(uri);
    return { fileName: path.basename(filePath), bytes: await readFile(filePath) };
  }

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return {
    camera: cameraPermission.operations,
    // The watch never reports a fix. Tests pass a location to the capture itself.
    location: { ...locationPermission.operations, watchPosition: async () => () => {} },
    device: { openUrl, openSettings: () => openUrl('app-settings:') },

    imagePicker: {
      pickImages: async () => [],
      getPendingImages: async () => [],
    },

    sharing: {
      async shareFile({ uri, mimeType }) {
        sharedFiles.push({ ...(await readExportedFile(uri)), mimeType });
      },
      async saveFiles(uris) {
        savedFiles.push(...(await Promise.all(uris.map(readExportedFile))));
        return 'saved';
      },
      async shareLink() {},
    },

    controls: {
      sharedFiles,
      savedFiles,
      openedUrls,
      setCameraPermission: cameraPermission.setStatus,
      setLocationPermission: locationPermission.setStatus,
    },
  };
}
