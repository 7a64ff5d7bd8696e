import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** The account actions of a user who has no workspace, and so no Settings. */
export default function AccountMenu({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();

  const actions = [
    {
      label: t('settings.signOut.label'),
      description: email,
      icon: 'log-out-outline',
      onPress: () => runAction(session.signOut),
    },
    {
      label: t('settings.deleteAccount.title'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];
  return <ActionMenu icon="person-outline" label={t('settings.sections.account')} actions={actions} />;
}
