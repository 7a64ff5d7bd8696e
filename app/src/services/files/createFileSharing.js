// The system shares and saves a file under its on-disk name, so each file is first copied to a readable name.
import { sanitiseBaseName } from '@workmark/domain';

const COPY_DIRECTORY = 'shared';

export function createFileSharing({ crypto, files, sharing }) {
  /** An unused cache location whose name is the sanitised `fileName`. */
  function createNamedUri(fileName) {
    const extensionIndex = fileName.lastIndexOf('.');
    const safeName = sanitiseBaseName(fileName.slice(0, extensionIndex)) + fileName.slice(extensionIndex);
    return files.getCacheUri(`${COPY_DIRECTORY}/${crypto.createUuid()}/${safeName}`);
  }

  async function createNamedCopy({ uri, fileName }) {
    const copyUri = createNamedUri(fileName);
    await files.copy(uri, copyUri);
    return copyUri;
  }

  // The copy stays until `removeCopies`: the receiving app may read it after the share sheet closes.
  async function shareFile({ uri, fileName, mimeType, anchor }) {
    await sharing.shareFile({ uri: await createNamedCopy({ uri, fileName }), mimeType, anchor });
  }

  async function saveFiles(namedFiles) {
    const copyUris = [];
    try {
      for (const namedFile of namedFiles) copyUris.push(await createNamedCopy(namedFile));
      return await sharing.saveFiles(copyUris);
    } finally {
      for (const copyUri of copyUris) await files.remove(copyUri);
    }
  }

  function removeCopies() {
    return files.removeDirectory(files.getCacheUri(COPY_DIRECTORY));
  }

  return { createNamedUri, shareFile, saveFiles, removeCopies };
}
