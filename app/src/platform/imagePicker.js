// Opens the system photo picker, which needs no permission on either platform.
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 600;

// iOS resolves while the picker is still sliding away, with no later event, and drops a sheet presented meanwhile.
async function waitForDismissal() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function listPickedImages(result) {
  const assets = result?.assets ?? [];
  return assets.map((asset) => ({ uri: asset.uri, fileName: asset.fileName ?? null }));
}

export const imagePicker = {
  async pickImages({ allowsMultiple }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      // With these two values both platforms copy the original bytes instead of re-encoding them.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    await waitForDismissal();
    return listPickedImages(result);
  },

  /** Returns the selection of a picker that outlived the Android activity which opened it. */
  async getPendingImages() {
    return listPickedImages(await getPendingResultAsync());
  },
};
