// Both share calls also resolve when the user cancels, so neither proves delivery.
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { Share } from 'react-native';
import { runSystemModal } from './runSystemModal.js';
import { saveFiles } from './saveFiles.js';

// On iOS `Share.share` never settles when the user chooses an app and then cancels, which would block every sheet.
const LINK_SHARE_TIMEOUT_MS = 20_000;

export const sharing = {
  /** `anchor` is the `{ x, y, width, height }` that the iPad popover points to. */
  async shareFile({ uri, mimeType, anchor }) {
    await runSystemModal(() => shareAsync(uri, { mimeType, anchor }));
  },

  // Android drops Share's `url` field, so the link travels in the text.
  async shareLink({ url, message }) {
    const content = { message: `${message}\n${url}` };
    await runSystemModal(() => pTimeout(Share.share(content), { milliseconds: LINK_SHARE_TIMEOUT_MS, fallback() {} }));
  },

  saveFiles,
};
