import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useIsOutOfDate } from './useIsOutOfDate.js';

export default function OutOfDateBanner({ report, onMakeNewVersion, className }) {
  const { t } = useTranslation();
  const isOutOfDate = useIsOutOfDate(report);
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
