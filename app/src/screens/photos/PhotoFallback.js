import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorState from '../../components/ErrorState.js';
import DeletedRecordState from '../../components/records/DeletedRecordState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import Skeleton from '../../components/Skeleton.js';

const PHOTO_SKELETON = (
  <>
    <Skeleton className="h-64 rounded-card" />
    <Skeleton className="h-11 rounded-full" />
    <Skeleton className="h-24 rounded-input" />
  </>
);

/**
 * The screen to show while there is no photo. `status` and `onRetry` come from `useProjectPhotos`; with status
 * 'ready', the photo has left the project.
 */
export default function PhotoFallback({ title, status, skeleton = PHOTO_SKELETON, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollColumn>
        {status === 'loading' && (
          <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
            {skeleton}
          </View>
        )}
        {status === 'error' && <ErrorState message={t('photos.loadFailed')} onRetry={onRetry} />}
        {status === 'ready' && (
          <DeletedRecordState
            icon="image-outline"
            title={t('photos.missing.title')}
            message={t('photos.missing.message')}
            onClose={() => navigation.goBack()}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
