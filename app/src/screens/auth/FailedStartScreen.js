import { useTranslation } from 'react-i18next';
import ErrorState from '../../components/ErrorState.js';
import Screen from '../../components/Screen.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useSession } from '../../hooks/useSession.js';
import { getErrorMessage } from '../../i18n/getErrorMessage.js';
import { getErrorCode } from '../../services/errors.js';

export default function FailedStartScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const error = useSession((state) => state.startError);
  const isCauseKnown = getErrorCode(error) !== 'unknown';
  return (
    <Screen>
      <ErrorState
        title={t('auth.failedStart.title')}
        message={isCauseKnown ? getErrorMessage(error) : t('auth.failedStart.message')}
        onRetry={() => session.start()}
      />
    </Screen>
  );
}
