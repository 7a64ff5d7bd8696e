import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/Sheet.js';
import SheetButton from '../../components/SheetButton.js';
import { ROLE_ICONS } from '../../constants/roleIcons.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSession } from '../../hooks/useSession.js';

export default function WelcomeSheet() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();
  const membership = useSession((state) => state.welcomeMembership);
  if (!membership) return null;

  const { workspaceName: company, role } = membership;
  const buttons = (
    <View className="gap-2">
      <SheetButton label={t('auth.welcome.start')} />
      <SheetButton
        variant="link"
        label={t('auth.welcome.wrongCompany')}
        onPress={() => runAction(session.leaveWorkspace)}
      />
    </View>
  );
  return (
    <Sheet isVisible onClose={session.dismissWelcome} title={t('auth.welcome.title', { company })} footer={buttons}>
      <AppText tone="secondary">{t('auth.welcome.message', { company })}</AppText>
      <ListRow
        icon={ROLE_ICONS[role]}
        title={t('settings.yourRole', { role: t(`common.roles.${role}`) })}
        subtitle={t(`team.roleDescriptions.${role}`)}
        className="mt-4"
      />
    </Sheet>
  );
}
