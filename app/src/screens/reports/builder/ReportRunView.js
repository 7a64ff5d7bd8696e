import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import ProgressBar from '../../../components/ProgressBar.js';
import Screen from '../../../components/Screen.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import ScrollColumn from '../../../components/ScrollColumn.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';

// The part of the progress bar that each step covers.
const STEP_RANGES = { syncing: [0.03, 0.1], preparing: [0.1, 0.5], printing: [0.5, 1] };

function Progress({ step, completedCount, totalCount }) {
  const { t } = useTranslation();
  const [start, end] = STEP_RANGES[step];
  const stepProgress = totalCount ? completedCount / totalCount : 0;
  return (
    <EmptyState icon="document-text-outline" title={t('reports.run.title')} message={t(`reports.run.${step}`)}>
      <View className="mt-2 min-h-10 gap-2 self-stretch">
        <ProgressBar progress={start + (end - start) * stepProgress} label={t('reports.run.title')} />
        {completedCount > 0 && (
          <AppText variant="meta" tone="muted" className="text-center">
            {t('reports.run.progressCount', { completedCount, totalCount })}
          </AppText>
        )}
      </View>
    </EmptyState>
  );
}

function Warning({ draft }) {
  const { t } = useTranslation();
  const count = draft.images.unavailablePhotoIds.length;
  const sentences = [
    count > 0 && t('reports.warnings.unavailable', { count }),
    !draft.isSynced && t('reports.warnings.notSynced'),
  ];
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('reports.run.warningTitle')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function Failure({ error }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('reports.run.failedTitle')}
      message={t('reports.run.failedMessage', { reason: getErrorMessage(error) })}
    />
  );
}

/** Replaces the form while a report is being made. `run` comes from `useReportRun`. */
export default function ReportRunView({ run, onContinue, onRetry, onCancel }) {
  const { t } = useTranslation();
  const { status } = run;
  return (
    <Screen>
      <ScreenHeader title={t('reports.builder.title')} left={null} />
      <ScrollColumn bottomOffset={0}>
        {status === 'running' && <Progress {...run.progress} />}
        {status === 'warning' && <Warning draft={run.draft} />}
        {status === 'failed' && <Failure error={run.error} />}
      </ScrollColumn>
      <BottomBar isNarrow>
        <Button
          variant="secondary"
          label={t(status === 'running' ? 'common.cancel' : 'reports.run.goBack')}
          onPress={onCancel}
          className="grow"
        />
        {status === 'warning' && (
          <Button label={t('reports.run.generateAnyway')} onPress={onContinue} className="shrink grow" />
        )}
        {status === 'failed' && (
          <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} className="shrink grow" />
        )}
      </BottomBar>
    </Screen>
  );
}
