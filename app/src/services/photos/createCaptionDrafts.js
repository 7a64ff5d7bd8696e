// Holds captions while they are typed, so that a keystroke never reaches the record store. A caption over the length
// limit cannot be committed; it is kept in the `overlongCaptions` preference until the user shortens it.
import { annotationSchema, isPhotoPurged } from '@workmark/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { findPhoto } from '../store/selectors.js';

const MAX_RECENT_CAPTION_COUNT = 6;

export function parseCaption(text) {
  return annotationSchema.shape.caption.safeParse(text);
}

/** Removes the overlong captions of those `photos` that are purged, since no screen can shorten them. */
export async function removePurgedCaptions(store, photos) {
  const purgedIds = new Set(photos.filter(isPhotoPurged).map(({ id }) => id));
  const entries = Object.entries(store.state.getState().preferences.overlongCaptions ?? {});
  const keptEntries = entries.filter(([photoId]) => !purgedIds.has(photoId));
  if (keptEntries.length < entries.length)
    await store.setPreference('overlongCaptions', Object.fromEntries(keptEntries));
}

export function createCaptionDrafts(store) {
  // Only text that is not durable yet.
  const state = createStore(() => ({ textByPhotoId: {} }));
  const getPreferences = () => store.state.getState().preferences;
  const runExclusively = pLimit(1);

  function setText(photoId, text) {
    state.setState(({ textByPhotoId }) => ({ textByPhotoId: { ...textByPhotoId, [photoId]: text } }));
  }

  function discardDrafts() {
    state.setState({ textByPhotoId: {} });
  }

  /** Makes every draft durable. On a storage error it rejects and keeps the text. */
  function saveDrafts() {
    return runExclusively(async () => {
      let hasOverlongDraft = false;
      for (const [photoId, text] of Object.entries(state.getState().textByPhotoId)) {
        const { success: isValid, data: caption } = parseCaption(text);
        if (isValid) {
          await commitCaption(photoId, caption);
          await removeOverlongCaption(photoId);
        } else {
          await store.setPreference('overlongCaptions', { ...getPreferences().overlongCaptions, [photoId]: text });
          hasOverlongDraft = true;
        }
        removeSavedDraft(photoId, text);
      }
      return { hasOverlongDraft };
    });
  }

  async function commitCaption(photoId, caption) {
    if (findPhoto(store.state.getState(), photoId)?.annotation.caption === caption) return;
    await store.commit([{ type: 'annotation.update', recordId: photoId, fields: { caption } }]);
    if (!caption) return;
    const recentCaptions = new Set([caption, ...(getPreferences().recentCaptions ?? [])]);
    await store.setPreference('recentCaptions', [...recentCaptions].slice(0, MAX_RECENT_CAPTION_COUNT));
  }

  async function removeOverlongCaption(photoId) {
    const { [photoId]: overlongCaption, ...otherCaptions } = getPreferences().overlongCaptions ?? {};
    if (overlongCaption) await store.setPreference('overlongCaptions', otherCaptions);
  }

  // Text typed during the write is a new draft and stays.
  function removeSavedDraft(photoId, savedText) {
    const { [photoId]: currentText, ...otherTexts } = state.getState().textByPhotoId;
    if (currentText === savedText) state.setState({ textByPhotoId: otherTexts });
  }

  return { state, setText, saveDrafts, discardDrafts };
}
