import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/Banner.js';
import FormIntroduction from '../../components/FormIntroduction.js';
import ListRow from '../../components/ListRow.js';
import DeletedRecordState from '../../components/records/DeletedRecordState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { useRecords } from '../../hooks/useRecords.js';
import { summariseExport } from '../../services/files/createEvidenceExportService.js';
import ExportActions from './export/ExportActions.js';
import ExportStatus from './export/ExportStatus.js';
import { useExportRun } from './export/useExportRun.js';

function EvidenceExport({ projectId }) {
  const { t } = useTranslation();
  const { photoCount, reportCount, missingCount, byteCount } = useRecords((state) => summariseExport(state, projectId));
  const isOffline = useIsOffline();
  const { run, startExport, cancelExport } = useExportRun(projectId);

  return (
    <>
      <ScrollColumn bottomOffset={0} className="gap-4 pt-3">
        <FormIntroduction title={t('sharing.export.headline')} message={t('sharing.export.explanation')} />
        <ExportStatus run={run} byteCount={byteCount} isOffline={isOffline} />
        {missingCount > 0 && (
          <Banner icon="cloud-upload-outline" message={t('sharing.export.missing', { count: missingCount })} />
        )}
        <View className="gap-2">
          <ListRow
            icon="images-outline"
            title={t('sharing.export.photos', { count: photoCount })}
            subtitle={t('sharing.export.photosDescription')}
          />
          {reportCount > 0 && (
            <ListRow
              icon="document-text-outline"
              title={t('sharing.export.reports', { count: reportCount })}
              subtitle={t('sharing.export.reportsDescription')}
            />
          )}
          <ListRow
            icon="finger-print-outline"
            title={t('sharing.export.details')}
            subtitle={t('sharing.export.detailsDescription')}
          />
        </View>
      </ScrollColumn>
      <ExportActions
        run={run}
        byteCount={byteCount}
        isOffline={isOffline}
        onStart={startExport}
        onCancel={cancelExport}
      />
    </>
  );
}

/** Opens from Project Detail, which has loaded the project's photos. */
export default function EvidenceExportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const project = useRecords((state) => state.projects.get(route.params.projectId));

  return (
    <Screen>
      <ScreenHeader title={t('sharing.export.title')} subtitle={project?.reference} />
      {project && !project.deletedAt ? (
        <EvidenceExport projectId={project.id} />
      ) : (
        <DeletedRecordState title={t('projects.detail.deletedTitle')} onClose={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
