// Copies files to a directory that the user picks, without replacing a file of the same name.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { joinFileUri } from './fileUris.js';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

async function copyToFileDirectory(file, directory) {
  const baseName = file.name.slice(0, file.name.length - file.extension.length);
  let destination = new File(joinFileUri(directory.uri, file.name));
  for (let copyNumber = 1; destination.exists; copyNumber += 1) {
    destination = new File(joinFileUri(directory.uri, `${baseName} (${copyNumber})${file.extension}`));
  }
  await file.copy(destination);
}

// A content:// directory has no child paths, and only its provider can choose a free name.
async function copyToContentDirectory(file, directory) {
  try {
    await file.copy(directory);
  } catch (error) {
    if (error.code !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    const bytes = await file.bytes();
    directory.createFile(file.name, file.type).write(bytes);
  }
}

export async function saveFiles(uris) {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const copyToDirectory = Platform.OS === 'android' ? copyToContentDirectory : copyToFileDirectory;
  for (const uri of uris) await copyToDirectory(new File(uri), directory);
  return 'saved';
}
