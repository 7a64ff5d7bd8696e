import { LIMITS } from '@workmark/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError, ignoreFailure, rethrowDecodeError } from '../errors.js';
import { createUploadTask } from '../uploads/uploadTasks.js';

// Tried in order. At the last size even an incompressible 16-bit PNG is within LIMITS.logoBytes.
const LOGO_EDGES_PX = [640, 480];
const SHOWN_LOGO_PREFERENCE = 'shownLogoKey';

export async function openLogoService({ platform: { crypto, files, images }, api, store, paths }) {
  const state = createStore(() => ({ logoUri: null }));
  const runDownload = pLimit(1);
  const getLogoKey = () => store.state.getState().workspace.logoKey;

  // The previous logo serves until the current one is on this device.
  async function selectShownLogo() {
    const logoKey = getLogoKey();
    const previousKey = store.state.getState().preferences[SHOWN_LOGO_PREFERENCE] ?? null;
    const isAvailable = logoKey === null || (await files.exists(paths.getLogoUri(logoKey)));
    if (logoKey !== getLogoKey()) return;
    const shownKey = isAvailable ? logoKey : previousKey;
    state.setState({ logoUri: shownKey && paths.getLogoUri(shownKey) });
    if (shownKey !== previousKey) await ignoreFailure(store.setPreference(SHOWN_LOGO_PREFERENCE, shownKey));
  }

  async function downloadMissingLogo() {
    const logoKey = getLogoKey();
    if (logoKey === null || (await files.exists(paths.getLogoUri(logoKey)))) return;
    await api.downloadImage({ path: `/logos/${logoKey}`, uri: paths.getLogoUri(logoKey) });
  }

  /** Downloads the current logo if it is missing. A failed download is repeated after the next sync. */
  async function refreshLogo() {
    await ignoreFailure(runDownload(downloadMissingLogo));
    await selectShownLogo();
  }

  /** Converts any picked image to a PNG in the cache that is within the logo limit. */
  async function prepareLogo(pickedUri) {
    for (const maxEdgePx of LOGO_EDGES_PX) {
      const logo = await images.resize({ uri: pickedUri, maxEdgePx, format: 'png' }).catch(rethrowDecodeError);
      if ((await files.getByteCount(logo.uri)) <= LIMITS.logoBytes) return logo;
    }
    throw new AppError('too_large', `${pickedUri} exceeds ${LIMITS.logoBytes} bytes at every size`);
  }

  async function storeLogo({ uri: cacheUri }) {
    const id = crypto.createUuid();
    const uri = paths.getLogoUri(id);
    await files.copy(cacheUri, uri);
    return createUploadTask({
      id,
      kind: 'logo',
      sha256: await crypto.hashFile(uri),
      byteCount: await files.getByteCount(uri),
    });
  }

  /** @param {{ uri: string } | null} [logo] A result of `prepareLogo`, null to remove the logo, or omitted to keep it. */
  async function saveBranding(changedFields, logo) {
    const uploadTasks = logo ? [await storeLogo(logo)] : [];
    const fields = logo === undefined ? changedFields : { ...changedFields, logoKey: uploadTasks[0]?.id ?? null };
    const recordId = store.state.getState().workspace.id;
    await store.commit([{ type: 'workspace.update', recordId, fields }], { uploadTasks });
    await selectShownLogo();
  }

  await selectShownLogo();
  return { state, prepareLogo, saveBranding, refreshLogo };
}
