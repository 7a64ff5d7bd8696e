import { getDisplayName, isLastOwner, ROLES } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/ActionSheet.js';
import Banner from '../../../components/Banner.js';
import { ROLE_ICONS } from '../../../constants/roleIcons.js';
import { useActor } from '../../../hooks/useActor.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { listMemberActions } from './teamMembers.js';
import { useMembers } from './useMembers.js';

/** Returns `reportOutcome(request, message)`, which shows `message` or the error once the promise settles. */
function useOutcomeToast() {
  const { showToast, showError } = useToast();
  return (request, message) => request.then(() => showToast({ message }), showError);
}

function RoleSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { team } = useWorkspaceServices();
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const isOwnMember = member.userId === useActor().userId;

  function handleSelect(role) {
    if (role === member.role) return;
    const changeRole = () =>
      reportOutcome(team.changeRole(member.id, role), t('team.roleChanged', { role: t(`common.roles.${role}`) }));
    if (!isOwnMember) {
      changeRole();
      return;
    }
    requestConfirmation({
      title: t('team.stepDown.title'),
      message: t('team.stepDown.message'),
      confirmLabel: t('team.stepDown.confirm'),
      isDestructive: true,
      onConfirm: changeRole,
    });
  }

  const actions = ROLES.map((role) => ({
    label: t(`common.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
    isSelected: role === member.role,
    onPress: () => handleSelect(role),
  }));
  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={t('team.roleTitle', { name: getDisplayName(member) })}
      actions={actions}
    />
  );
}

function MemberActionSheet({ member, onChangeRole, onClose }) {
  const { t } = useTranslation();
  const { team } = useWorkspaceServices();
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const actor = useActor();
  const members = useMembers();
  const name = getDisplayName(member);

  const sendInvite = () => reportOutcome(team.resendInvite(member), t('team.invite.sent', { email: member.email }));

  function createRemovalAction(textKey, icon) {
    const confirmation = {
      title: t(`${textKey}.title`, { name }),
      message: t(`${textKey}.message`, { name }),
      confirmLabel: t(`${textKey}.confirm`),
      isDestructive: true,
      onConfirm: () => reportOutcome(team.removeMember(member.id), t(`${textKey}.done`, { name })),
    };
    return {
      label: t(`${textKey}.label`),
      icon,
      isDestructive: true,
      onPress: () => requestConfirmation(confirmation),
    };
  }

  const actionsByName = {
    changeRole: { label: t('team.changeRole'), icon: 'swap-vertical-outline', onPress: onChangeRole },
    resend: { label: t('team.resend'), icon: 'paper-plane-outline', onPress: sendInvite },
    inviteAgain: { label: t('team.inviteAgain'), icon: 'person-add-outline', onPress: sendInvite },
    revoke: createRemovalAction('team.revoke', 'close-circle-outline'),
    remove: createRemovalAction('team.remove', 'person-remove-outline'),
  };
  const actions = listMemberActions(actor, member, members).map((actionName) => actionsByName[actionName]);

  return (
    <ActionSheet isVisible onClose={onClose} title={name} actions={actions}>
      {isLastOwner(member, members) && <Banner tone="neutral" icon={ROLE_ICONS.owner} message={t('team.lastOwner')} />}
    </ActionSheet>
  );
}

/** The action sheet of `member` (none when null), and the role sheet that can follow it. */
export default function MemberSheets({ member, onClose }) {
  const [roleMember, setRoleMember] = useState(null);
  return (
    <>
      {member && <MemberActionSheet member={member} onChangeRole={() => setRoleMember(member)} onClose={onClose} />}
      {roleMember && <RoleSheet member={roleMember} onClose={() => setRoleMember(null)} />}
    </>
  );
}
