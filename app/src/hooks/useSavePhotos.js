import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction.js';
import { useToast } from './useToast.js';

/** Wraps `saveFiles`, which resolves to 'saved' or 'cancelled', with feedback for the user. */
export function useSavePhotos(saveFiles) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();

  const savePhotos = () =>
    runAction(async () => {
      const result = await saveFiles();
      if (result === 'saved') showToast({ message: t('uploads.photosSaved') });
    });

  return { savePhotos, isSaving: isRunning };
}
