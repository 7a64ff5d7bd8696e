import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState.js';

/** Replaces the detail view of a record that was deleted while open. */
export default function DeletedRecordState({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title={title}
      message={t('projects.deletedMessage')}
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
}
