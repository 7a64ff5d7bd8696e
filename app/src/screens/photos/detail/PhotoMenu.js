import { useNavigation } from '@react-navigation/native';
import { canDeletePhoto } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ActionMenu from '../../../components/ActionMenu.js';
import { useActor } from '../../../hooks/useActor.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { useUndoableCommit } from '../../../hooks/useUndoableCommit.js';
import { useUploadState } from '../../../hooks/useUploadState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { buildUnpairing } from '../../../services/photos/pairing.js';
import { sharePhoto } from '../../../services/photos/sharePhoto.js';
import { getShareAnchor } from '../../../utils/getShareAnchor.js';
import { useDeletePhoto } from './useDeletePhoto.js';

export default function PhotoMenu({ photo, pairs, adjacentPhoto, onSelectPhoto }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const platform = usePlatform();
  const services = useWorkspaceServices();
  const actor = useActor();
  const hasImage = useUploadState(photo) !== 'waiting';
  const { runAction, isRunning } = useAsyncAction();
  const commitWithUndo = useUndoableCommit();
  const confirmDeletion = useDeletePhoto({ photo, adjacentPhoto, onSelectPhoto });
  const [anchor, setAnchor] = useState();

  const shareAction = {
    icon: 'share-outline',
    label: t('photos.actions.share'),
    description: t('photos.actions.shareDescription'),
    onPress: () => runAction(() => sharePhoto(photo, { platform, services, anchor })),
  };
  const pairAction = {
    icon: 'link-outline',
    label: t('photos.pairs.pair'),
    description: t('photos.pairs.pairDescription'),
    onPress: () => navigation.navigate('PairPicker', { projectId: photo.annotation.projectId, photoId: photo.id }),
  };
  const unpairAction = {
    icon: 'unlink-outline',
    label: t('photos.pairs.unpair'),
    onPress: () => runAction(() => commitWithUndo(buildUnpairing(pairs), t('photos.pairs.unpaired'))),
  };
  const deleteAction = {
    icon: 'trash-outline',
    label: t('photos.actions.delete'),
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const actions = [
    hasImage && shareAction,
    pairs.length > 0 ? unpairAction : pairAction,
    canDeletePhoto(actor, photo) && deleteAction,
  ];

  if (isRunning) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colours.ink} className="h-11 w-11" />;
  }

  return (
    <ActionMenu
      label={t('photos.actions.title')}
      actions={actions}
      onOpen={(event) => setAnchor(getShareAnchor(event))}
    />
  );
}
