import { useNavigation } from '@react-navigation/native';
import { canDeletePhoto } from '@workmark/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import ActionSheet from '../../../components/ActionSheet.js';
import IconButton from '../../../components/IconButton.js';
import { useActor } from '../../../hooks/useActor.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { useUploadState } from '../../../hooks/useUploadState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { useUnpair } from '../pairs/useUnpair.js';
import { sharePhoto } from './sharePhoto.js';
import { useDeletePhoto } from './useDeletePhoto.js';

/** The "…" button and its sheet. */
export default function PhotoActions({ photo, pairs, adjacentPhoto, onSelectPhoto }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const platform = usePlatform();
  const services = useWorkspaceServices();
  const actor = useActor();
  const hasImage = useUploadState(photo) !== 'waiting';
  const { runAction, isRunning } = useAsyncAction();
  const unpairPhotos = useUnpair();
  const confirmDeletion = useDeletePhoto({ photo, adjacentPhoto, onSelectPhoto });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const buttonRef = useRef(null);
  // The iPad's share popover points at this rectangle.
  const [anchor, setAnchor] = useState();

  function openSheet() {
    Keyboard.dismiss();
    buttonRef.current.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    setIsSheetVisible(true);
  }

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
    onPress: () => runAction(() => unpairPhotos(pairs)),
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

  return (
    <View ref={buttonRef} collapsable={false} className="h-11 w-11 justify-center">
      {isRunning ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colours.ink} />
      ) : (
        <IconButton icon="ellipsis-horizontal" label={t('photos.actions.title')} onPress={openSheet} />
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('photos.actions.title')}
        actions={actions.filter(Boolean)}
      />
    </View>
  );
}
