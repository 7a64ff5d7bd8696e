import { getLinkStatus } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../../components/Badge.js';
import Button from '../../../components/Button.js';
import ListRow from '../../../components/ListRow.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getMemberName } from '../../../services/store/selectors.js';
import { formatDate, formatRelativeTime, joinDetails } from '../../../utils/format.js';

export default function LinkRow({ link, onRevoked }) {
  const { t } = useTranslation();
  const { reportLinks, store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const authorName = useRecords((state) => getMemberName(state, link.createdBy));
  const nowMs = store.getCorrectedTimeMs();
  const status = getLinkStatus(link, nowMs);
  const statusText = t(`sharing.links.statuses.${status}`, { date: formatDate(link.revokedAt ?? link.expiresAt) });
  const badge = link.openedAt
    ? { tone: 'success', icon: 'eye-outline', label: t('sharing.links.opened', { date: formatDate(link.openedAt) }) }
    : { label: t('sharing.links.notOpened') };

  async function revokeLink() {
    await reportLinks.revokeLink(link.id);
    showToast({ message: t('sharing.links.revoked') });
    onRevoked();
  }

  function handleRevoke() {
    requestConfirmation({
      title: t('sharing.links.revokeTitle'),
      message: t('sharing.links.revokeMessage'),
      confirmLabel: t('sharing.links.revokeConfirm'),
      isDestructive: true,
      onConfirm: () => runAction(revokeLink),
    });
  }

  return (
    <ListRow
      title={t('sharing.links.created', { time: formatRelativeTime(link.createdAt, nowMs) })}
      subtitle={joinDetails([authorName, statusText])}
      className="px-4"
    >
      <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Badge {...badge} />
        {status === 'active' && (
          <Button
            variant="link"
            label={t('sharing.links.revoke')}
            isLoading={isRunning}
            onPress={handleRevoke}
            className="-my-2.5"
          />
        )}
      </View>
    </ListRow>
  );
}
