import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';

export default function ErrorState({ title, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('errors.title')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
