import { useTranslation } from 'react-i18next';
import SaveAndShareBar from '../../../components/SaveAndShareBar.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getReportFileName } from '../../../services/reports/reportSelectors.js';

export default function ShareBar({ report, uri }) {
  const { t } = useTranslation();
  const { fileSharing } = useWorkspaceServices();
  const fileName = useRecords((state) => getReportFileName(report, state.projects.get(report.projectId)));

  return (
    <SaveAndShareBar
      savedMessage={t('reports.preview.saved')}
      onSave={() => fileSharing.saveFiles([{ uri, fileName }])}
      onShare={(anchor) => fileSharing.shareFile({ uri, fileName, mimeType: 'application/pdf', anchor })}
    />
  );
}
