import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/** Returns `confirmDeletion()`. After the deletion the viewer shows `adjacentPhoto`, or closes when there is none. */
export function useDeletePhoto({ photo, adjacentPhoto, onSelectPhoto }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { store } = useWorkspaceServices();
  const { showToast, showError } = useToast();

  async function restorePhoto() {
    await store.commit([{ type: 'photo.restore', recordId: photo.id, fields: {} }]);
    onSelectPhoto(photo.id);
  }

  async function deletePhoto() {
    // Selecting first keeps the viewer from reporting the photo as missing for a frame.
    if (adjacentPhoto) onSelectPhoto(adjacentPhoto.id);
    try {
      await store.commit([{ type: 'photo.delete', recordId: photo.id, fields: {} }]);
    } catch (error) {
      onSelectPhoto(photo.id);
      showError(error);
      return;
    }
    showToast({ message: t('photos.deletion.done'), action: { label: t('common.undo'), onPress: restorePhoto } });
    if (!adjacentPhoto) navigation.goBack();
  }

  return function confirmDeletion() {
    requestConfirmation({
      title: t('photos.deletion.title'),
      message: t('photos.deletion.message', { dayCount: LIMITS.deletedPhotoRetentionDays }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: deletePhoto,
    });
  };
}
