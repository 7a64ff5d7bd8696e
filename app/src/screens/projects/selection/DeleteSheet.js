import { canDeletePhoto, LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import ConfirmSheet from '../../../components/ConfirmSheet.js';
import { useActor } from '../../../hooks/useActor.js';
import { buildDeletion } from '../../../services/photos/bulkEdits.js';

/** Deletes those of `photos` that the user's role allows, and says how many it leaves. */
export default function DeleteSheet({ photos, onApply, onClose }) {
  const { t } = useTranslation();
  const actor = useActor();
  const permittedPhotos = photos.filter((photo) => canDeletePhoto(actor, photo));
  const count = permittedPhotos.length;
  const skippedCount = photos.length - count;

  if (count === 0) {
    return (
      <ConfirmSheet
        isVisible
        title={t('projects.selection.deleteForbidden')}
        message={t('projects.selection.deleteForbiddenMessage')}
        cancelLabel={t('common.acknowledge')}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('projects.selection.deleteTitle', { count })}
      message={t('projects.selection.deleteMessage', { count: LIMITS.deletedPhotoRetentionDays })}
      confirmLabel={t('projects.selection.confirmDelete', { count })}
      onConfirm={() => onApply(buildDeletion(permittedPhotos), t('projects.selection.deleted', { count }))}
      onClose={onClose}
    >
      {skippedCount > 0 && (
        <Banner
          icon="lock-closed-outline"
          message={t('projects.selection.skipped', { count: skippedCount })}
          className="mt-3"
        />
      )}
    </ConfirmSheet>
  );
}
