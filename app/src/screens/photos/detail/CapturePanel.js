import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Banner from '../../../components/Banner.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useUploadState } from '../../../hooks/useUploadState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getMemberName } from '../../../services/store/selectors.js';
import { formatHash, listCaptureFacts, listCaptureNotes } from './describeCapture.js';

const UPLOAD_BADGES = {
  uploaded: { tone: 'success', icon: 'shield-checkmark' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  waiting: { tone: 'neutral', icon: 'time-outline' },
};

function FactRow({ label, value, valueVariant = 'metaStrong' }) {
  return (
    <View accessible className="flex-row items-baseline gap-3">
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
      <AppText selectable variant={valueVariant} className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}

function UploadFailure({ photoId }) {
  const { t } = useTranslation();
  const { uploads } = useWorkspaceServices();
  const { runAction } = useAsyncAction();
  return (
    <Banner
      tone="danger"
      icon="cloud-offline-outline"
      message={t('photos.upload.failedMessage')}
      action={{ label: t('photos.upload.retry'), onPress: () => runAction(() => uploads.retry([photoId])) }}
    />
  );
}

export default function CapturePanel({ photo }) {
  const { t } = useTranslation();
  const { capture } = photo;
  const uploadState = useUploadState(photo);
  const authorName = useRecords((state) => getMemberName(state, capture.capturedBy));
  const captureProject = useRecords((state) => state.projects.get(capture.projectId));

  return (
    <Card role="group" aria-label={t('photos.capture.title')} className="gap-2.5 p-3.5">
      <View className="mb-0.5 flex-row flex-wrap items-center gap-2">
        <Icon name="lock-closed" size={16} />
        <AppText role="heading" variant="rowTitle" className="grow">
          {t('photos.capture.title')}
        </AppText>
        <Badge label={t(`photos.upload.${uploadState}`)} {...UPLOAD_BADGES[uploadState]} />
      </View>
      {uploadState === 'failed' && <UploadFailure photoId={photo.id} />}
      {listCaptureFacts(photo, { authorName, captureProject }).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      <FactRow label={t('photos.capture.hash')} value={formatHash(capture.sha256)} valueVariant="caption" />
      {listCaptureNotes(capture).map((note) => (
        <View key={note} className="flex-row gap-2 rounded-tile bg-warning-tint p-2.5">
          <Icon name="information-circle-outline" size={18} tone="warning-ink" />
          <AppText variant="meta" className="flex-1">
            {note}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
