import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useSavePhotos } from '../../hooks/useSavePhotos.js';
import { useSession } from '../../hooks/useSession.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';
import Banner from '../Banner.js';

function RetainedWorkBanner({ retainedWork }) {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { savePhotos } = useSavePhotos(() => session.saveRetainedPhotos(retainedWork.workspaceId));
  const work = describePendingWork(retainedWork);
  if (!work) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('settings.retainedWork', { company: retainedWork.workspaceName, work })}
      action={retainedWork.photoCount > 0 && { label: t('auth.removed.savePhotos'), onPress: savePhotos }}
    />
  );
}

/** One banner for each workspace that the user left with pending work. */
export default function RetainedWorkBanners() {
  const retainedWorkList = useSession((state) => state.retainedWork);
  return retainedWorkList.map((retainedWork) => (
    <RetainedWorkBanner key={retainedWork.workspaceId} retainedWork={retainedWork} />
  ));
}
