import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../components/ActionMenu.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSavePhotos } from '../../../hooks/useSavePhotos.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { listSavablePhotos } from './uploadRows.js';

export default function UploadsMenu({ rows }) {
  const { t } = useTranslation();
  const { fileSharing, paths, store, uploads } = useWorkspaceServices();
  const { runAction } = useAsyncAction();
  const photos = listSavablePhotos(rows, paths);
  const { savePhotos } = useSavePhotos(() => fileSharing.saveFiles(photos));
  const failedTaskIds = rows.filter(({ task }) => task?.errorCode).map(({ task }) => task.id);
  const rejectedIds = rows.flatMap(({ group }) => group?.mutationIds ?? []);

  async function retryAll() {
    await store.retryRejected(rejectedIds);
    await uploads.retry(failedTaskIds);
  }

  const actions = [
    failedTaskIds.length + rejectedIds.length > 0 && {
      label: t('uploads.retryAll'),
      icon: 'refresh',
      onPress: () => runAction(retryAll),
    },
    photos.length > 0 && {
      label: t('uploads.savePhotos'),
      description: t('uploads.savePhotosHint'),
      icon: 'download-outline',
      onPress: savePhotos,
    },
  ];

  return <ActionMenu label={t('common.more')} title={t('uploads.title')} actions={actions} />;
}
