import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useActor } from '../../hooks/useActor.js';

/** Renders `children` for as long as `isAllowed(actor)` holds; a role can change while a screen is open. */
export default function RestrictedScreen({ title, isAllowed, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  if (isAllowed(actor)) return children;

  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon="lock-closed-outline"
        title={t('settings.restricted.title')}
        message={t('settings.restricted.message')}
        action={{ label: t('common.close'), variant: 'secondary', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
