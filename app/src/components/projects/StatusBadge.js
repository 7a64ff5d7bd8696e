import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';

const STATUS_PROPS = {
  in_progress: { tone: 'neutral' },
  reported: { tone: 'success', icon: 'checkmark' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
};

export default function StatusBadge({ status, className }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.statuses.${status}`)} className={className} {...STATUS_PROPS[status]} />;
}
