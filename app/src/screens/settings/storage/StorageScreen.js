import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import ErrorState from '../../../components/ErrorState.js';
import FormScreen from '../../../components/FormScreen.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { formatByteCount } from '../../../utils/format.js';
import UsageCard from './UsageCard.js';
import UsageSkeleton from './UsageSkeleton.js';
import { useStorageUsage } from './useStorageUsage.js';

export default function StorageScreen() {
  const { t } = useTranslation();
  const { storage, sync } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const { usage, error, reload } = useStorageUsage();
  const freeBytes = usage?.freeBytes ?? null;

  // An uploaded file counts as pending until a pull confirms it.
  useEffect(() => {
    sync.syncNow().then(reload);
  }, [sync, reload]);

  async function freeUpSpace() {
    const freedBytes = await storage.freeUpSpace();
    reload();
    showToast({ message: t('settings.storage.freed', { size: formatByteCount(freedBytes) }) });
  }

  function handleFreeUp() {
    requestConfirmation({
      title: t('settings.storage.confirmTitle', { size: formatByteCount(usage.freeableBytes) }),
      message: t('settings.storage.confirmMessage'),
      confirmLabel: t('settings.storage.confirm'),
      onConfirm: () => runAction(freeUpSpace),
    });
  }

  return (
    <FormScreen
      title={t('settings.storage.title')}
      note={freeBytes !== null && t('settings.storage.free', { size: formatByteCount(freeBytes) })}
      submitLabel={t(usage?.freeableBytes === 0 ? 'settings.storage.nothingToFree' : 'settings.storage.freeUp')}
      isSubmitting={isRunning}
      isSubmitDisabled={!usage?.freeableBytes}
      onSubmit={handleFreeUp}
    >
      {error && <ErrorState message={t('settings.storage.loadFailed')} onRetry={reload} />}
      {!usage && !error && <UsageSkeleton />}
      {usage && <UsageCard usage={usage} />}
      {!error && <Banner tone="neutral" icon="shield-checkmark-outline" message={t('settings.storage.explanation')} />}
    </FormScreen>
  );
}
