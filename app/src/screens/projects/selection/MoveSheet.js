import { canMovePhoto } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import ConfirmSheet from '../../../components/ConfirmSheet.js';
import ProjectPicker from '../../../components/projects/ProjectPicker.js';
import Sheet from '../../../components/Sheet.js';
import { useActor } from '../../../hooks/useActor.js';
import { buildMove } from '../../../services/photos/bulkEdits.js';

/** Moves those of `photos` that the user's role allows out of `projectId`, and says how many it leaves. */
export default function MoveSheet({ projectId, photos, onApply, onClose }) {
  const { t } = useTranslation();
  const actor = useActor();
  const permittedPhotos = photos.filter((photo) => canMovePhoto(actor, photo));
  const count = permittedPhotos.length;
  const skippedCount = photos.length - count;

  function movePhotos({ id, reference }) {
    onApply(buildMove(permittedPhotos, id), t('projects.selection.moved', { count, reference }));
  }

  if (count === 0) {
    return (
      <ConfirmSheet
        isVisible
        title={t('projects.selection.moveForbidden')}
        message={t('projects.selection.moveForbiddenMessage')}
        cancelLabel={t('common.acknowledge')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isVisible isScrollable={false} title={t('projects.selection.moveTitle', { count })} onClose={onClose}>
      {skippedCount > 0 && (
        <Banner
          icon="lock-closed-outline"
          message={t('projects.selection.skipped', { count: skippedCount })}
          className="mx-gutter mb-3"
        />
      )}
      <ProjectPicker excludedProjectId={projectId} onSelect={movePhotos} />
    </Sheet>
  );
}
