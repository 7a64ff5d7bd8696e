import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useToast } from '../../hooks/useToast.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';

/**
 * Returns a function that asks to delete a record, or explains why not when `projectCount` projects refer to it.
 *
 * @param {'customer' | 'site'} options.recordType
 * @param {string} options.name How the messages name the record.
 */
export function useRecordDeletion({ recordType, recordId, name, projectCount, onDeleted }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const getText = (key) => t(`customers.deletion.${recordType}.${key}`, { name, count: projectCount });

  async function deleteRecord() {
    await store.commit([{ type: `${recordType}.delete`, recordId }]);
    showToast({ message: getText('deleted') });
    onDeleted();
  }

  return function requestDeletion() {
    if (projectCount > 0) {
      requestConfirmation({
        title: getText('blockedTitle'),
        message: getText('blockedMessage'),
        cancelLabel: t('common.acknowledge'),
      });
      return;
    }
    requestConfirmation({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive: true,
      onConfirm: () => runAction(deleteRecord),
    });
  };
}
