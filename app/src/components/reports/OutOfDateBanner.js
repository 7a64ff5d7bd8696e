import { useTranslation } from 'react-i18next';
import { useIsReportOutOfDate } from '../../hooks/useIsReportOutOfDate.js';
import Banner from '../Banner.js';

export default function OutOfDateBanner({ report, onMakeNewVersion, className }) {
  const { t } = useTranslation();
  const isOutOfDate = useIsReportOutOfDate(report);
  if (!isOutOfDate) return null;
  return (
    <Banner
      icon="time-outline"
      message={t('reports.outOfDate', { version: report.version })}
      action={{ label: t('reports.newVersion'), onPress: onMakeNewVersion }}
      className={className}
    />
  );
}
