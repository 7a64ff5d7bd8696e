import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import OfflineBanner from '../../../components/OfflineBanner.js';

export default function ReportWarnings({ connection, unavailableCount }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner tone="neutral" message={t('reports.warnings.offline')} />
      {connection === 'error' && <Banner icon="sync-outline" message={t('reports.warnings.notSynced')} />}
      {unavailableCount > 0 && (
        <Banner icon="image-outline" message={t('reports.warnings.unavailable', { count: unavailableCount })} />
      )}
    </>
  );
}
