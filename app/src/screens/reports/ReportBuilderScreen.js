import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import DeletedRecordState from '../../components/records/DeletedRecordState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import Skeleton from '../../components/Skeleton.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { useRecords } from '../../hooks/useRecords.js';
import ReportForm from './builder/ReportForm.js';

function Placeholder({ projectId, status, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (status === 'loading') {
    return (
      <View accessible aria-label={t('common.loading')} className="gap-3.5 pt-6">
        <Skeleton className="h-[50px] rounded-input" />
        <Skeleton className="h-[120px] rounded-card" />
        <Skeleton className="h-20 rounded-card" />
      </View>
    );
  }
  if (status === 'error') return <ErrorState message={t('photos.loadFailed')} onRetry={onRetry} />;
  if (status === 'deleted') {
    return <DeletedRecordState title={t('projects.detail.deletedTitle')} onClose={() => navigation.goBack()} />;
  }
  return (
    <EmptyState
      icon="camera-outline"
      title={t('reports.builder.noPhotosTitle')}
      message={t('reports.builder.noPhotosMessage')}
      action={{
        label: t('reports.builder.takePhotos'),
        icon: 'camera',
        onPress: () => navigation.replace('Camera', { projectId }),
      }}
    />
  );
}

export default function ReportBuilderScreen({ route }) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const isProjectActive = useRecords((state) => state.projects.get(projectId)?.deletedAt === null);
  const { status, photos, reload } = useProjectPhotos(projectId);

  if (isProjectActive && photos.length > 0) return <ReportForm projectId={projectId} photos={photos} />;
  return (
    <Screen>
      <ScreenHeader title={t('reports.builder.title')} />
      <ScrollColumn>
        <Placeholder projectId={projectId} status={isProjectActive ? status : 'deleted'} onRetry={reload} />
      </ScrollColumn>
    </Screen>
  );
}
