import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Avatar from '../../components/Avatar.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SelectRow from '../../components/SelectRow.js';
import { useActor } from '../../hooks/useActor.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import { usePendingWork } from '../../hooks/usePendingWork.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';
import { getSignOutMessage } from './account/getSignOutMessage.js';
import { getOwnership } from './team/teamMembers.js';
import { useMembers } from './team/useMembers.js';

function SwitchCompanyRow() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();
  const currentWorkspaceId = useWorkspaceServices().workspaceId;
  const memberships = useMemberships('active');

  if (memberships.length < 2) return null;

  const options = memberships.map(({ workspaceId, workspaceName, role }) => ({
    key: workspaceId,
    label: workspaceName,
    description: t(`common.roles.${role}`),
    left: <Avatar name={workspaceName} />,
    isSelected: workspaceId === currentWorkspaceId,
    onPress: () => runAction(() => session.switchWorkspace(workspaceId)),
  }));
  return (
    <SelectRow
      icon="swap-horizontal-outline"
      title={t('settings.switchCompany.title')}
      subtitle={t('settings.switchCompany.hint', { count: memberships.length })}
      options={options}
    />
  );
}

export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = usePlatform();
  const { session } = useAppServices();
  const { runAction } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const { email } = useSession((state) => state.user);
  const company = useRecords((state) => state.workspace.name);
  const ownership = getOwnership(useActor(), useMembers());
  const pendingWork = usePendingWork();

  function handleSignOut() {
    requestConfirmation({
      title: t('settings.signOut.title'),
      message: getSignOutMessage(session, email),
      confirmLabel: t('settings.signOut.label'),
      onConfirm: () => runAction(session.signOut),
    });
  }

  function handleLeave() {
    const work = describePendingWork(pendingWork);
    requestConfirmation({
      title: t('settings.leave.title', { company }),
      message: t(work ? 'settings.leave.pendingMessage' : 'settings.leave.message', { work }),
      confirmLabel: t('settings.leave.confirm'),
      isDestructive: true,
      onConfirm: () => runAction(session.leaveWorkspace),
    });
  }

  function handleDeleteAccount() {
    navigation.navigate('DeleteAccount', { deletedWorkspaceName: ownership === 'soleMember' ? company : null });
  }

  function explainOwnershipTransfer() {
    requestConfirmation({
      title: t('settings.deleteAccount.soleOwnerTitle'),
      message: t('settings.deleteAccount.soleOwnerMessage', { company }),
      confirmLabel: t('settings.deleteAccount.openTeam'),
      onConfirm: () => navigation.navigate('Team'),
    });
  }

  const mustTransferOwnership = ownership === 'soleOwner';
  return (
    <Section title={t('settings.sections.account')}>
      <SwitchCompanyRow />
      <ListRow icon="log-out-outline" title={t('settings.signOut.label')} subtitle={email} onPress={handleSignOut} />
      {ownership !== 'soleMember' && (
        <ListRow
          icon="walk-outline"
          title={t('settings.leave.label')}
          subtitle={company}
          onPress={mustTransferOwnership ? explainOwnershipTransfer : handleLeave}
        />
      )}
      <ListRow
        icon="trash-outline"
        title={t('settings.deleteAccount.title')}
        isDestructive
        onPress={mustTransferOwnership ? explainOwnershipTransfer : handleDeleteAccount}
      />
      <AppText variant="meta" tone="muted" className="mt-3 text-center">
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </Section>
  );
}
