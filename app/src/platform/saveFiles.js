// Copies files to a directory that the user picks, without replacing a file of the same name.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { joinFileUri } from './fileUris.js';
import { runSystemModal } from './runSystemModal.js';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const EXTENSION_PATTERN = /(\.[^.]*)?$/;

async function pickDirectory() {
  try {
    return await runSystemModal(() => Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** `Report.pdf` in `directory` for `copyNumber` 0, then `Report (1).pdf`. */
function getNumberedFile(directory, fileName, copyNumber) {
  const name = copyNumber === 0 ? fileName : fileName.replace(EXTENSION_PATTERN, ` (${copyNumber})$&`);
  return new File(joinFileUri(directory.uri, name));
}

async function copyToFileDirectory(file, directory) {
  for (let copyNumber = 0; ; copyNumber += 1) {
    const destination = getNumberedFile(directory, file.name, copyNumber);
    if (!destination.exists) return file.copy(destination);
  }
}

/** Resolves to false when `directory` already holds a file of that name. */
async function copyUnlessNameIsTaken(file, directory) {
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (error.code === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    throw error;
  }
}

// A content:// directory has no child paths, and the streaming copy into one always uses the source's name.
async function copyToContentDirectory(file, directory) {
  const { uri: originalUri, name: originalName, parentDirectory } = file;
  let copyNumber = 0;
  try {
    while (!(await copyUnlessNameIsTaken(file, directory))) {
      copyNumber += 1;
      await file.move(getNumberedFile(parentDirectory, originalName, copyNumber));
    }
  } finally {
    if (file.name !== originalName) await file.move(new File(originalUri));
  }
}

export async function saveFiles(uris) {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const copyToDirectory = Platform.OS === 'android' ? copyToContentDirectory : copyToFileDirectory;
  for (const uri of uris) await copyToDirectory(new File(uri), directory);
  return 'saved';
}
