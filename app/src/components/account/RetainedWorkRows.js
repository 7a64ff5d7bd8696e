import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useSavePhotos } from '../../hooks/useSavePhotos.js';
import { useSession } from '../../hooks/useSession.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';
import ListRow from '../ListRow.js';

function RetainedWorkRow({ retainedWork }) {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const requestConfirmation = useConfirm();
  const { savePhotos } = useSavePhotos(() => session.saveRetainedPhotos(retainedWork.workspaceId));
  const company = retainedWork.workspaceName;
  const work = describePendingWork(retainedWork);
  if (!work) return null;

  function showDetails() {
    requestConfirmation({
      title: t('settings.retainedWork.title', { company }),
      message: t('settings.retainedWork.message', { work }),
      cancelLabel: t('common.close'),
      confirmLabel: retainedWork.photoCount > 0 ? t('auth.removed.savePhotos') : null,
      onConfirm: savePhotos,
    });
  }

  return (
    <ListRow
      icon="cloud-offline-outline"
      title={company}
      subtitle={t('settings.retainedWork.summary', { work })}
      subtitleTone="warning-ink"
      onPress={showDetails}
    />
  );
}

/** One row for each workspace that the user left with pending work. */
export default function RetainedWorkRows() {
  const retainedWorkList = useSession((state) => state.retainedWork);
  return retainedWorkList.map((retainedWork) => (
    <RetainedWorkRow key={retainedWork.workspaceId} retainedWork={retainedWork} />
  ));
}
