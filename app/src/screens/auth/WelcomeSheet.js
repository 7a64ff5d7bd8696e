import { profileSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/Sheet.js';
import SheetButton from '../../components/SheetButton.js';
import { ROLE_ICONS } from '../../constants/roleIcons.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useSession } from '../../hooks/useSession.js';
import { getErrorMessage } from '../../i18n/getErrorMessage.js';
import UserNameField from './UserNameField.js';

function StartButton({ form, currentName }) {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const closeSheet = useCloseSheet();

  const handleStart = form.handleSubmit(async ({ name }) => {
    try {
      if (name !== currentName) await session.updateProfile({ name });
      closeSheet();
    } catch (error) {
      form.setError('name', { message: getErrorMessage(error) });
    }
  });

  return <Button label={t('auth.welcome.start')} isLoading={form.formState.isSubmitting} onPress={handleStart} />;
}

export default function WelcomeSheet() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();
  const membership = useSession((state) => state.welcomeMembership);
  const currentName = useSession((state) => state.user?.name);
  const form = useAppForm({ schema: profileSchema, defaultValues: { name: currentName ?? '' } });
  if (!membership) return null;

  const { workspaceName: company, role } = membership;
  const buttons = (
    <View className="gap-2">
      <StartButton form={form} currentName={currentName} />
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
      <UserNameField control={form.control} name="name" className="mt-4" />
    </Sheet>
  );
}
