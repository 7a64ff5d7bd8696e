import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import OfflineBanner from '../../../components/OfflineBanner.js';
import ProgressCard from '../../../components/ProgressCard.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';
import { formatByteCount } from '../../../utils/format.js';

export default function ExportStatus({ run, byteCount, isOffline }) {
  const { t } = useTranslation();

  if (run.status === 'ready') {
    const message = t('sharing.export.readyMessage', { size: formatByteCount(run.archive.byteCount) });
    return (
      <Banner tone="success" icon="checkmark-circle-outline" title={t('sharing.export.ready')} message={message} />
    );
  }
  if (run.status === 'running') {
    // The archive is slightly larger than its files.
    const totalBytes = Math.max(byteCount, run.receivedBytes, 1);
    const sizes = { received: formatByteCount(run.receivedBytes), total: formatByteCount(totalBytes) };
    return (
      <ProgressCard
        title={t('sharing.export.running')}
        detail={t('sharing.export.progress', sizes)}
        progress={run.receivedBytes / totalBytes}
      />
    );
  }
  if (isOffline) return <OfflineBanner message={t('sharing.export.offline')} />;
  if (run.status !== 'failed') return null;

  return <Banner tone="danger" title={t('sharing.export.failed')} message={getErrorMessage(run.error)} />;
}
