import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import FormIntroduction from '../../../components/FormIntroduction.js';
import FormScreen from '../../../components/FormScreen.js';
import TextField from '../../../components/TextField.js';
import { useAppServices } from '../../../hooks/useAppServices.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useMemberships } from '../../../hooks/useMemberships.js';
import { useSession } from '../../../hooks/useSession.js';
import { useToast } from '../../../hooks/useToast.js';
import { describePendingWork } from '../../../i18n/describePendingWork.js';
import { getErrorCode } from '../../../services/errors.js';
import { sumPendingWork } from './sumPendingWork.js';

/**
 * `deletedWorkspaceName` names the open workspace when the user is its only member. This device does not know the members
 * of the user's other workspaces, so it offers a field for each one they own; the server decides which it needs.
 */
export default function DeleteAccountScreen({ route }) {
  const deletedWorkspaceName = route.params?.deletedWorkspaceName;
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const { email } = useSession((state) => state.user);
  const openWorkspaceId = useSession((state) => state.workspaceServices?.workspaceId);
  const ownerships = useMemberships('active').filter(({ role }) => role === 'owner');
  const pendingWork = describePendingWork(sumPendingWork(session));
  const [typedNames, setTypedNames] = useState({});
  const [isConfirmationMissing, setIsConfirmationMissing] = useState(false);
  // A refusal can also mean that the open workspace lost its other members since the last sync.
  const isOpenWorkspaceCovered = Boolean(deletedWorkspaceName) || !isConfirmationMissing;
  const otherOwnerships = ownerships.filter(
    ({ workspaceId }) => workspaceId !== openWorkspaceId || !isOpenWorkspaceCovered,
  );

  async function deleteAccount() {
    try {
      await session.deleteAccount({ confirmedWorkspaceNames: Object.values(typedNames).filter((name) => name.trim()) });
      showToast({ message: t('settings.deleteAccount.deleted') });
    } catch (error) {
      if (getErrorCode(error) !== 'confirmation_required') throw error;
      setIsConfirmationMissing(true);
    }
  }

  function getNameFieldProps(workspaceId, company) {
    const instruction = t('settings.deleteAccount.typeName', { company });
    return {
      label: t('settings.deleteAccount.companyName'),
      hint: instruction,
      error: isConfirmationMissing ? instruction : undefined,
      value: typedNames[workspaceId] ?? '',
      onChangeText: (name) => setTypedNames({ ...typedNames, [workspaceId]: name }),
      autoCorrect: false,
    };
  }

  return (
    <FormScreen
      title={t('settings.deleteAccount.title')}
      submitLabel={t('settings.deleteAccount.submit')}
      submitVariant="danger"
      isSubmitting={isRunning}
      onSubmit={() => runAction(deleteAccount)}
    >
      <FormIntroduction
        icon="trash-outline"
        tone="danger"
        title={t('settings.deleteAccount.heading')}
        message={t('settings.deleteAccount.message', { email })}
      />
      {pendingWork && (
        <Banner icon="cloud-upload-outline" message={t('settings.deleteAccount.pendingWork', { work: pendingWork })} />
      )}
      {deletedWorkspaceName ? (
        <>
          <Banner
            tone="danger"
            icon="warning-outline"
            title={t('settings.deleteAccount.soleMemberTitle', { company: deletedWorkspaceName })}
            message={t('settings.deleteAccount.soleMemberMessage')}
          />
          <TextField {...getNameFieldProps(openWorkspaceId, deletedWorkspaceName)} />
        </>
      ) : (
        <Banner tone="neutral" icon="business-outline" message={t('settings.deleteAccount.recordsKept')} />
      )}
      {otherOwnerships.length > 0 && (
        <Banner tone="danger" icon="warning-outline" message={t('settings.deleteAccount.otherCompanies')} />
      )}
      {otherOwnerships.map(({ workspaceId, workspaceName }) => (
        <TextField key={workspaceId} {...getNameFieldProps(workspaceId, workspaceName)} />
      ))}
    </FormScreen>
  );
}
