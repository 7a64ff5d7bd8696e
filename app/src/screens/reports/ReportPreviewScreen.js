import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DeletedRecordState from '../../components/records/DeletedRecordState.js';
import OutOfDateBanner from '../../components/reports/OutOfDateBanner.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useRecords } from '../../hooks/useRecords.js';
import { listProjectReports } from '../../services/store/selectors.js';
import PdfPages from './preview/PdfPages.js';
import PdfPlaceholder from './preview/PdfPlaceholder.js';
import ReportMenu from './preview/ReportMenu.js';
import ShareBar from './preview/ShareBar.js';
import { useReportPdf } from './preview/useReportPdf.js';

function ReportPreview({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pdf = useReportPdf(report);
  const isLatest = useRecords((state) => listProjectReports(state, report.projectId)[0]?.id === report.id);
  const handleMakeNewVersion = () => navigation.replace('ReportBuilder', { projectId: report.projectId });

  return (
    <Screen>
      <ScreenHeader
        title={t('reports.preview.versionTitle', { version: report.version })}
        right={<ReportMenu report={report} onMakeNewVersion={handleMakeNewVersion} />}
      />
      {isLatest && (
        <OutOfDateBanner report={report} onMakeNewVersion={handleMakeNewVersion} className="mx-gutter mb-3" />
      )}
      {pdf.status === 'ready' ? (
        <>
          <PdfPages uri={pdf.uri} />
          <ShareBar report={report} uri={pdf.uri} />
        </>
      ) : (
        <PdfPlaceholder {...pdf} />
      )}
    </Screen>
  );
}

export default function ReportPreviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const report = useRecords((state) => state.reports.get(route.params.reportId));

  if (report) return <ReportPreview key={report.id} report={report} />;
  return (
    <Screen>
      <ScreenHeader title={t('reports.preview.title')} />
      <DeletedRecordState
        icon="document-text-outline"
        title={t('reports.preview.missingTitle')}
        message={t('reports.preview.missingMessage')}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
}
