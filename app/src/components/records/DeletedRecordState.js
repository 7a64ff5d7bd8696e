import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState.js';

/** Replaces the detail view of a record that was deleted while open. Other props go to the EmptyState. */
export default function DeletedRecordState({ onClose, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      message={t('common.deletedMessage')}
      action={{ label: t('common.close'), variant: 'secondary', onPress: onClose }}
      {...emptyStateProps}
    />
  );
}
