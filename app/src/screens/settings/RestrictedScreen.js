import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useActor } from '../../hooks/useActor.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Renders `children` once the workspace record has arrived and for as long as `isAllowed(actor)` holds. */
export default function RestrictedScreen({ title, isAllowed, children }) {
  const { t } = useTranslation();
  const hasPermission = isAllowed(useActor());
  const hasWorkspace = useRecords((state) => Boolean(state.workspace));
  if (hasPermission && hasWorkspace) return children;

  return (
    <Screen>
      <ScreenHeader title={title} />
      {hasPermission ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t('settings.notSynced.title')}
          message={t('settings.notSynced.message')}
        />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('settings.restricted.title')}
          message={t('settings.restricted.message')}
        />
      )}
    </Screen>
  );
}
