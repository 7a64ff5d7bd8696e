import { useTranslation } from 'react-i18next';
import ProgressCard from '../../../components/ProgressCard.js';

export default function ImportProgress({ progress }) {
  const { t } = useTranslation();
  if (!progress) return null;
  return (
    <ProgressCard
      title={t('projects.import.progressTitle')}
      detail={t('projects.import.progress', progress)}
      progress={progress.processedCount / progress.totalCount}
      className="mx-gutter mb-3"
    />
  );
}
