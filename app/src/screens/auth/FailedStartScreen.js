import { useTranslation } from 'react-i18next';
import ErrorState from '../../components/ErrorState.js';
import Screen from '../../components/Screen.js';
import { useAppServices } from '../../hooks/useAppServices.js';

export default function FailedStartScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  return (
    <Screen>
      <ErrorState
        title={t('auth.failedStart.title')}
        message={t('auth.failedStart.message')}
        onRetry={() => session.start()}
      />
    </Screen>
  );
}
