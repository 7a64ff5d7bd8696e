import { useNavigation } from '@react-navigation/native';
import { canDeleteRecords, canExportEvidence, LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../components/ActionMenu.js';
import { useActor } from '../../../hooks/useActor.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { useUndoableCommit } from '../../../hooks/useUndoableCommit.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { useProjectCounts } from './useProjectCounts.js';

export default function ProjectMenu({ project, deletedPhotoCount, onImport, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const commitWithUndo = useUndoableCommit();
  const { id: projectId, title, archivedAt } = project;
  const { photoCount, reportCount } = useProjectCounts(projectId);
  const isEmpty = photoCount + reportCount === 0;
  const canDelete = canDeleteRecords(actor) && isEmpty;
  const canExport = canExportEvidence(actor) && !isEmpty;

  function setArchivedAt(value, message) {
    const buildUpdate = (fields) => [{ type: 'project.update', recordId: projectId, fields }];
    const edit = { mutations: buildUpdate({ archivedAt: value }), undoMutations: buildUpdate({ archivedAt }) };
    runAction(() => commitWithUndo(edit, message));
  }

  async function deleteProject() {
    await store.commit([{ type: 'project.delete', recordId: projectId }]);
    showToast({ message: t('projects.menu.deleted') });
    onDeleted();
  }

  function confirmDeletion() {
    const sentences = [t('projects.menu.deleteMessage', { title })];
    if (deletedPhotoCount > 0) sentences.push(t('projects.menu.deleteWithPhotos', { count: deletedPhotoCount }));
    requestConfirmation({
      title: t('projects.menu.deleteTitle'),
      message: sentences.join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => runAction(deleteProject),
    });
  }

  const archiveAction = {
    icon: 'archive-outline',
    label: t('projects.menu.archive'),
    description: t('projects.menu.archiveDescription'),
    onPress: () => setArchivedAt(new Date(store.getCorrectedTimeMs()).toISOString(), t('projects.menu.archived')),
  };
  const unarchiveAction = {
    icon: 'arrow-undo-outline',
    label: t('projects.menu.unarchive'),
    onPress: () => setArchivedAt(null, t('projects.menu.unarchived')),
  };
  const actions = [
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ProjectForm', { projectId }),
    },
    {
      icon: 'images-outline',
      label: t('projects.menu.importPhotos'),
      description: t('projects.menu.importDescription'),
      onPress: onImport,
    },
    {
      icon: 'time-outline',
      label: t('photos.deleted.title'),
      description: t('projects.menu.recentlyDeletedDescription', { count: LIMITS.deletedPhotoRetentionDays }),
      onPress: () => navigation.navigate('RecentlyDeleted', { projectId }),
    },
    canExport && {
      icon: 'download-outline',
      label: t('sharing.export.title'),
      description: t('sharing.export.menuDescription'),
      onPress: () => navigation.navigate('EvidenceExport', { projectId }),
    },
    archivedAt ? unarchiveAction : archiveAction,
    canDelete && {
      icon: 'trash-outline',
      label: t('projects.menu.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return <ActionMenu label={t('projects.menu.open')} title={title} actions={actions} />;
}
