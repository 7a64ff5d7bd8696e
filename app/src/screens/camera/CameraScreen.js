import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import DarkScreen from '../../components/photos/DarkScreen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import Skeleton from '../../components/Skeleton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import CaptureView from './CaptureView.js';
import PermissionExplanation from './PermissionExplanation.js';
import { usePermission } from './usePermission.js';

function PermissionDenied() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { runAction } = useAsyncAction();
  return (
    <EmptyState
      icon="camera-outline"
      title={t('camera.permission.deniedTitle')}
      message={t('camera.permission.deniedMessage')}
      action={{
        label: t('camera.openSettings'),
        icon: 'settings-outline',
        onPress: () => runAction(() => device.openSettings()),
      }}
    />
  );
}

function CameraSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')} className="grow gap-4">
      <Skeleton className="grow rounded-card" />
      <Skeleton className="h-11 rounded-full" />
      <Skeleton className="h-[74px] w-[74px] self-center rounded-full" />
    </View>
  );
}

function CameraContent({ projectId, beforePhotoId }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePermission(usePlatform().camera);
  const { status, photos, reload } = useProjectPhotos(projectId);

  if (permission === 'granted' && status === 'ready') {
    return <CaptureView projectId={projectId} beforePhotoId={beforePhotoId} photos={photos} />;
  }
  if (permission === 'undetermined') return <PermissionExplanation onContinue={requestPermission} />;
  return (
    <>
      <ScreenHeader title={t('camera.title')} />
      <ScrollColumn>
        {permission === 'denied' && <PermissionDenied />}
        {permission === 'granted' && status === 'loading' && <CameraSkeleton />}
        {permission === 'granted' && status === 'error' && (
          <ErrorState message={t('photos.loadFailed')} onRetry={reload} />
        )}
      </ScrollColumn>
    </>
  );
}

export default function CameraScreen({ route }) {
  return (
    <DarkScreen>
      <CameraContent {...route.params} />
    </DarkScreen>
  );
}
