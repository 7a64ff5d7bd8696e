import { useTranslation } from 'react-i18next';
import ProjectPicker from '../../../components/projects/ProjectPicker.js';
import Sheet from '../../../components/Sheet.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { listCreatedPhotoIds } from '../../../services/store/selectors.js';

/** Files the photos of a rejected `group` in a project that the user picks. */
export default function MoveRejectedPhotosSheet({ group, onClose }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const count = listCreatedPhotoIds(group.entries).length;

  async function movePhotos({ id, reference }) {
    await store.moveRejectedPhotos(group.mutationIds, id);
    showToast({ message: t('projects.selection.moved', { count, reference }) });
  }

  return (
    <Sheet isVisible isScrollable={false} title={t('projects.selection.moveTitle', { count })} onClose={onClose}>
      <ProjectPicker onSelect={(project) => runAction(() => movePhotos(project))} />
    </Sheet>
  );
}
