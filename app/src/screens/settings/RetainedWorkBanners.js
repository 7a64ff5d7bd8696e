import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../components/Banner.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSavePhotos } from '../../hooks/useSavePhotos.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';

// Includes the counts, so that leaving the same workspace again with other pending work shows a new banner.
function getBannerKey({ scopeId, photoCount, changeCount }) {
  return `retainedWork:${scopeId}:${photoCount}:${changeCount}`;
}

function RetainedWorkBanner({ retainedWork }) {
  const { t } = useTranslation();
  const { session, settings } = useAppServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const { savePhotos } = useSavePhotos(() => session.saveRetainedPhotos(retainedWork.workspaceId));
  const dismissedKeys = useStore(settings.state, (state) => state.dismissedBannerKeys) ?? [];
  const bannerKey = getBannerKey(retainedWork);
  const work = describePendingWork(retainedWork);
  if (!work || dismissedKeys.includes(bannerKey)) return null;

  async function dismissBanner() {
    await settings.update({ dismissedBannerKeys: [...dismissedKeys, bannerKey] });
    showToast({ message: t('settings.retainedWork.dismissed') });
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('settings.retainedWork.title', { company: retainedWork.workspaceName })}
      message={t('settings.retainedWork.message', { work })}
      action={retainedWork.photoCount > 0 && { label: t('auth.removed.savePhotos'), onPress: savePhotos }}
      onDismiss={() => runAction(dismissBanner)}
    />
  );
}

/** One banner for each workspace that the user left with pending work. RetainedWorkRows remains after a dismissal. */
export default function RetainedWorkBanners() {
  const retainedWorkList = useSession((state) => state.retainedWork);
  return retainedWorkList.map((retainedWork) => (
    <RetainedWorkBanner key={retainedWork.workspaceId} retainedWork={retainedWork} />
  ));
}
