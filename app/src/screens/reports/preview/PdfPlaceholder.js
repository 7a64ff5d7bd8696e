import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import EmptyState from '../../../components/EmptyState.js';
import ErrorState from '../../../components/ErrorState.js';
import ProgressBar from '../../../components/ProgressBar.js';
import Skeleton from '../../../components/Skeleton.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';
import { isConnectionError } from '../../../services/errors.js';

function PageSkeleton({ progress }) {
  const { t } = useTranslation();
  const label = t(progress === null ? 'reports.preview.opening' : 'reports.preview.downloading');
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-fill p-gutter">
      <View className="h-[480px] w-full max-w-[354px] shrink gap-3 bg-page p-5">
        <Skeleton className="h-8 w-1/2 rounded-badge" />
        <Skeleton className="h-12 rounded-badge" />
        <Skeleton className="flex-1 rounded-badge" />
        <Skeleton className="h-3 rounded-badge" />
        <Skeleton className="mb-12 h-3 w-2/3 rounded-badge" />
      </View>
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
      {progress !== null && <ProgressBar progress={progress} label={label} className="w-48" />}
    </View>
  );
}

/** Stands in for the pages while `useReportPdf` has no file. */
export default function PdfPlaceholder({ status, progress, error, reload }) {
  const { t } = useTranslation();

  if (status === 'loading') return <PageSkeleton progress={progress} />;
  if (status === 'waiting') {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('reports.preview.waitingTitle')}
        message={t('reports.preview.waitingMessage')}
      />
    );
  }
  if (isConnectionError(error)) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('reports.preview.offlineTitle')}
        message={t('reports.preview.offlineMessage')}
        onRetry={reload}
      />
    );
  }
  return <ErrorState title={t('reports.preview.failedTitle')} message={getErrorMessage(error)} onRetry={reload} />;
}
