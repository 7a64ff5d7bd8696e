import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { importPhotos, pickImportImages, takeInterruptedImport } from '../../../services/photos/importPhotos.js';
import ImportFailures from './ImportFailures.js';

/** Runs gallery imports and reports their results. `progress` is `{ processedCount, totalCount }`, or null when idle. */
export function usePhotoImport() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { store, captures } = useWorkspaceServices();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();
  const { runAction } = useAsyncAction();
  const [progress, setProgress] = useState(null);

  const importImages = useCallback(
    async ({ projectId, images }) => {
      const onProgress = (processedCount) => setProgress({ processedCount, totalCount: images.length });
      onProgress(0);
      const { photoIds, failures } = await importPhotos({ platform, captures }, { projectId, images, onProgress });
      setProgress(null);

      const summary = t('projects.import.imported', { count: photoIds.length });
      if (failures.length === 0) {
        showToast({ message: summary });
        return;
      }
      requestConfirmation({
        title: summary,
        message: t('projects.import.failed', { count: failures.length }),
        cancelLabel: t('common.done'),
        children: <ImportFailures failures={failures} />,
      });
    },
    [platform, captures, showToast, requestConfirmation, t],
  );

  const startImport = (projectId) =>
    runAction(async () => {
      const images = await pickImportImages({ platform, store }, projectId);
      if (images.length > 0) await importImages({ projectId, images });
    });

  const resumeImport = useCallback(
    () =>
      runAction(async () => {
        const interruptedImport = await takeInterruptedImport({ platform, store });
        if (interruptedImport) await importImages(interruptedImport);
      }),
    [platform, store, runAction, importImages],
  );

  return { progress, startImport, resumeImport };
}
