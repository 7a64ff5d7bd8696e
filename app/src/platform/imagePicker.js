// Opens the system photo picker, which needs no permission on either platform.
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { runSystemModal } from './runSystemModal.js';

function listPickedImages(result) {
  const assets = result?.assets ?? [];
  return assets.map((asset) => ({ uri: asset.uri, fileName: asset.fileName ?? null }));
}

export const imagePicker = {
  async pickImages({ allowsMultiple }) {
    const options = {
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      // With these two values both platforms copy the original bytes instead of re-encoding them.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    };
    return listPickedImages(await runSystemModal(() => launchImageLibraryAsync(options)));
  },

  /** Returns the selection of a picker that outlived the Android activity which opened it. */
  async getPendingImages() {
    return listPickedImages(await getPendingResultAsync());
  },
};
