import { profileSchema, workspaceNameSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InviteCard from '../../components/account/InviteCard.js';
import RetainedWorkRows from '../../components/account/RetainedWorkRows.js';
import Banner from '../../components/Banner.js';
import FormField from '../../components/FormField.js';
import FormIntroduction from '../../components/FormIntroduction.js';
import FormScreen from '../../components/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { getNextFieldProps } from '../../utils/getNextFieldProps.js';
import AccountMenu from './AccountMenu.js';
import UserNameField from './UserNameField.js';

const setupSchema = workspaceNameSchema.extend({ userName: profileSchema.shape.name });

export default function WorkspaceSetupScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const user = useSession((state) => state.user);
  const invites = useMemberships('invited');
  const hasInvites = invites.length > 0;
  const form = useAppForm({ schema: setupSchema, defaultValues: { name: '', userName: user.name ?? '' } });

  const handleCreate = form.handleSubmit(async ({ name, userName }) => {
    if (userName !== user.name) await session.updateProfile({ name: userName });
    await session.createWorkspace(name);
  });

  async function checkInvites() {
    await session.refreshAccount();
    if (session.state.getState().memberships.length === 0) showToast({ message: t('auth.setup.noInvites') });
  }

  return (
    <FormScreen
      title={hasInvites ? null : t('auth.step', { number: 1 })}
      headerLeft={null}
      headerRight={<AccountMenu email={user.email} />}
      submitLabel={t('auth.setup.submit')}
      submitVariant={hasInvites ? 'secondary' : 'primary'}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleCreate}
    >
      {hasInvites && (
        <View className="mb-4 gap-3">
          <FormIntroduction title={t('auth.setup.invitedTitle')} />
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </View>
      )}
      <FormIntroduction
        icon={hasInvites ? null : 'business-outline'}
        title={t(hasInvites ? 'auth.setup.ownCompanyTitle' : 'auth.setup.title')}
        message={t('auth.setup.introduction')}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('auth.setup.companyName')}
        icon="briefcase-outline"
        placeholder={t('auth.setup.companyNamePlaceholder')}
        autoCapitalize="words"
        textContentType="organizationName"
        className="mt-1"
        {...getNextFieldProps(form, 'userName')}
      />
      <UserNameField control={form.control} name="userName" onSubmitEditing={handleCreate} />
      <RetainedWorkRows />
      {!hasInvites && (
        <Banner
          tone="neutral"
          icon="people-outline"
          title={t('auth.setup.joiningTitle')}
          message={t('auth.setup.joiningMessage', { email: user.email })}
          action={{ label: t('auth.setup.checkInvites'), onPress: () => runAction(checkInvites) }}
          className="mt-2"
        />
      )}
    </FormScreen>
  );
}
