import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@workmark/domain';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getErrorMessage } from '../i18n/getErrorMessage.js';
import { createCaptionDrafts } from '../services/photos/createCaptionDrafts.js';
import { useConfirm } from './useConfirm.js';
import { usePlatform } from './usePlatform.js';
import { useToast } from './useToast.js';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** A screen's caption drafts. They are also saved when the app is backgrounded or the screen is covered or unmounted. */
export function useCaptionDrafts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showToast, showError } = useToast();
  const { appState } = usePlatform();
  const { store } = useWorkspaceServices();
  const [drafts] = useState(() => createCaptionDrafts(store));
  const isDirty = useStore(drafts.state, (state) => Object.keys(state.textByPhotoId).length > 0);

  const saveAndNotify = useCallback(async () => {
    const { hasOverlongDraft } = await drafts.saveDrafts();
    if (hasOverlongDraft) {
      showToast({ message: t('photos.caption.keptAsDraft', { maximum: LIMITS.captionLength }), isError: true });
    }
  }, [drafts, showToast, t]);

  const saveCaptions = useCallback(() => saveAndNotify().catch(showError), [saveAndNotify, showError]);

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', saveCaptions);
    const unsubscribeFromAppState = appState.subscribe((isActive) => {
      if (!isActive) saveCaptions();
    });
    return () => {
      removeBlurListener();
      unsubscribeFromAppState();
      saveCaptions();
    };
  }, [appState, navigation, saveCaptions]);

  /** Dispatches a prevented navigation `action` once the drafts are durable, or the user has agreed to lose them. */
  async function saveAndDispatch(action) {
    try {
      await saveAndNotify();
      navigation.dispatch(action);
    } catch (error) {
      requestConfirmation({
        title: t('photos.caption.notSavedTitle'),
        message: getErrorMessage(error),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
        onConfirm() {
          drafts.discardDrafts();
          navigation.dispatch(action);
        },
      });
    }
  }

  return { drafts, isDirty, saveCaptions, saveAndDispatch };
}
