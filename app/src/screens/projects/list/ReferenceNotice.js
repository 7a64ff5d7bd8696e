import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { acknowledgeReferenceChange, findUnacknowledgedReferenceChange } from './referenceChanges.js';

export default function ReferenceNotice() {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { runAction } = useAsyncAction();
  const project = useRecords(findUnacknowledgedReferenceChange);
  if (!project) return null;

  const { title, reference, previousReference } = project;
  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      title={t('projects.referenceChanged.title', { reference, previousReference })}
      message={t('projects.referenceChanged.message', { title })}
      action={{
        label: t('common.acknowledge'),
        onPress: () => runAction(() => acknowledgeReferenceChange(store, project)),
      }}
      className="my-1.5"
    />
  );
}
