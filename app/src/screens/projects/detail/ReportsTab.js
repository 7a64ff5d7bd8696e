import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../../components/EmptyState.js';
import OutOfDateBanner from '../../../components/reports/OutOfDateBanner.js';
import ReportRow from '../../../components/reports/ReportRow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { listProjectReports } from '../../../services/store/selectors.js';

export default function ReportsTab({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reports = useRecords((state) => listProjectReports(state, projectId));

  if (reports.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('reports.list.emptyTitle')}
        message={t('reports.list.emptyMessage')}
      />
    );
  }
  return (
    <View className="gap-2">
      <OutOfDateBanner
        report={reports[0]}
        onMakeNewVersion={() => navigation.navigate('ReportBuilder', { projectId })}
        className="mb-1"
      />
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </View>
  );
}
