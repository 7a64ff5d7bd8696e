import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.js';
import IconButton from '../../components/IconButton.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** The account actions of a user who has no workspace, and so no Settings. */
export default function AccountMenu({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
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
  return (
    <>
      <IconButton
        icon="person-outline"
        label={t('settings.sections.account')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.sections.account')}
        actions={actions}
      />
    </>
  );
}
