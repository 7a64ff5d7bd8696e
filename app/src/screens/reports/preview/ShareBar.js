import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getReportFileName } from '../../../services/reports/reportSelectors.js';

export default function ShareBar({ report, uri }) {
  const { t } = useTranslation();
  const { fileSharing } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const fileName = useRecords((state) => getReportFileName(report, state.projects.get(report.projectId)));

  async function saveReport() {
    const outcome = await fileSharing.saveFiles([{ uri, fileName }]);
    if (outcome === 'saved') showToast({ message: t('reports.preview.saved') });
  }

  // An iPad shows the share sheet as a popover that points at `anchor`.
  function handleShare(event) {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const anchor = { x: pageX, y: pageY, width: 1, height: 1 };
    runAction(() => fileSharing.shareFile({ uri, fileName, mimeType: 'application/pdf', anchor }));
  }

  return (
    <BottomBar isNarrow>
      <Button
        variant="secondary"
        label={t('reports.preview.save')}
        onPress={() => runAction(saveReport)}
        className="shrink grow"
      />
      <Button label={t('common.share')} icon="share-outline" onPress={handleShare} className="grow" />
    </BottomBar>
  );
}
