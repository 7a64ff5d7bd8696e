import { canManageRole, canOpenTeam, inviteSchema, LIMITS, ROLES } from '@workmark/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FormField from '../../../components/FormField.js';
import FormScreen from '../../../components/FormScreen.js';
import ListRow from '../../../components/ListRow.js';
import OfflineBanner from '../../../components/OfflineBanner.js';
import SectionLabel from '../../../components/SectionLabel.js';
import SelectionMark from '../../../components/SelectionMark.js';
import { EMAIL_INPUT_PROPS } from '../../../constants/inputProps.js';
import { ROLE_ICONS } from '../../../constants/roleIcons.js';
import { useActor } from '../../../hooks/useActor.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';
import RestrictedScreen from '../RestrictedScreen.js';

function RoleField({ control }) {
  const { t } = useTranslation();
  const actor = useActor();
  const { value, onChange } = useController({ control, name: 'role' }).field;
  const roles = ROLES.filter((role) => canManageRole(actor, role)).reverse();
  return (
    <View role="radiogroup" className="gap-2">
      <SectionLabel className="mt-1">{t('team.invite.role')}</SectionLabel>
      {roles.map((role) => {
        const isSelected = role === value;
        return (
          <ListRow
            key={role}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            icon={ROLE_ICONS[role]}
            title={t(`common.roles.${role}`)}
            subtitle={t(`team.roleDescriptions.${role}`)}
            right={<SelectionMark isSelected={isSelected} />}
            onPress={() => onChange(role)}
          />
        );
      })}
    </View>
  );
}

export default function InviteScreen({ navigation }) {
  const { t } = useTranslation();
  const { team } = useWorkspaceServices();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError } = useAppForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'engineer' },
  });
  const { allowLeave } = useDiscardGuard(Boolean(formState.dirtyFields.email));

  const handleInvite = handleSubmit(async (invite) => {
    try {
      await team.inviteMember(invite);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    showToast({ message: t('team.invite.sent', { email: invite.email }) });
    allowLeave();
    navigation.goBack();
  });

  return (
    <RestrictedScreen title={t('team.invite.title')} isAllowed={canOpenTeam}>
      <FormScreen
        title={t('team.invite.title')}
        note={t('team.invite.note', { days: LIMITS.inviteLifetimeDays })}
        submitLabel={t('team.invite.submit')}
        submitIcon="paper-plane"
        isSubmitting={formState.isSubmitting}
        onSubmit={handleInvite}
      >
        <OfflineBanner message={t('team.offline')} />
        <FormField
          control={control}
          name="email"
          label={t('team.invite.email')}
          hint={t('team.invite.emailHint')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          enterKeyHint="done"
        />
        <RoleField control={control} />
      </FormScreen>
    </RestrictedScreen>
  );
}
