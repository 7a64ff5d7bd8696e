import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { createCameraSession } from '../../services/photos/createCameraSession.js';

/** Owns the shot queue, and holds Done and Android Back until the last shot and `captions` are saved. */
export function useCameraSession({ projectId, beforePhotoId, captions }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { clock } = usePlatform();
  const { captures } = useWorkspaceServices();
  const [session] = useState(() => createCameraSession({ projectId, beforePhotoId, captures, clock }));
  const sessionState = useStore(session.state);
  const unsavedCount = useStore(captures.state, (state) => state.unsavedCount);
  const { runAction, isRunning: isClosing } = useAsyncAction();

  async function closeWhenSaved(action) {
    const areShotsSaved = await session.waitForPendingShots();
    // The user has not seen this failure yet, so the camera stays open to show it.
    if (!areShotsSaved) return;

    const closeCamera = () => captions.saveAndDispatch(action);
    if (unsavedCount === 0) {
      await closeCamera();
      return;
    }
    requestConfirmation({
      title: t('camera.unsavedTitle', { count: unsavedCount }),
      message: t('camera.leaveMessage'),
      confirmLabel: t('camera.leave'),
      cancelLabel: t('camera.stay'),
      isDestructive: true,
      onConfirm: closeCamera,
    });
  }

  const hasUnsavedWork = sessionState.pendingCount > 0 || unsavedCount > 0 || captions.isDirty;
  usePreventRemove(hasUnsavedWork, ({ data }) => runAction(() => closeWhenSaved(data.action)));

  return { ...session, ...sessionState, unsavedCount, isClosing };
}
