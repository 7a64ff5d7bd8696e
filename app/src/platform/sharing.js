// Both share calls also resolve when the user cancels, so neither proves delivery.
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { runSystemModal } from './runSystemModal.js';
import { saveFiles } from './saveFiles.js';

export const sharing = {
  /** `anchor` is the `{ x, y, width, height }` that the iPad popover points to. */
  async shareFile({ uri, mimeType, anchor }) {
    await runSystemModal(() => shareAsync(uri, { mimeType, anchor }));
  },

  // Android drops Share's `url` field, so the link travels in the text.
  async shareLink({ url, message }) {
    await runSystemModal(() => Share.share({ message: `${message}\n${url}` }));
  },

  saveFiles,
};
