import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import OverlayButton from '../../../components/photos/OverlayButton.js';
import ThemeScope from '../../../components/ThemeScope.js';
import { useBottomOffsets } from '../../../hooks/useBottomOffsets.js';
import { useLayout } from '../../../hooks/useLayout.js';
import PhotoPager from './PhotoPager.js';
import { getPageWindow } from './photoPaging.js';

const TOOLBAR_INSET = 12;

const styles = StyleSheet.create({ toolbar: { pointerEvents: 'box-none' } });

export default function PhotoViewer({ photos, index, onSelectPhoto, isFullScreen, onFullScreenChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { aboveHomeBar } = useBottomOffsets();
  const [showMarkup, setShowMarkup] = useState(true);
  const { pages, pageIndex } = getPageWindow(photos, index);
  const { id: photoId, annotation } = photos[index];

  function openMarkup() {
    setShowMarkup(true);
    navigation.navigate('Markup', { projectId: annotation.projectId, photoId });
  }

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      {/* The native pager tracks an index, so it is recreated whenever an index would mean another photo. */}
      <PhotoPager
        key={pages.map(({ id }) => id).join()}
        photos={pages}
        index={pageIndex}
        showMarkup={showMarkup}
        onSelectPhoto={onSelectPhoto}
      />
      <View
        className="absolute left-3 right-3 flex-row justify-end gap-2"
        style={[styles.toolbar, { bottom: isTablet || isFullScreen ? aboveHomeBar : TOOLBAR_INSET }]}
      >
        {annotation.markup?.length > 0 && (
          <OverlayButton
            icon={showMarkup ? 'eye-off-outline' : 'eye-outline'}
            label={t(showMarkup ? 'photos.showOriginal' : 'photos.showMarkup')}
            onPress={() => setShowMarkup(!showMarkup)}
            className="mr-auto"
          />
        )}
        <IconButton variant="overlay" icon="pencil" label={t('markup.open')} onPress={openMarkup} />
      </View>
      <IconButton
        variant="overlay"
        icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
        label={t(isFullScreen ? 'photos.exitFullScreen' : 'photos.enterFullScreen')}
        onPress={() => onFullScreenChange(!isFullScreen)}
        className="absolute right-3 top-3"
      />
    </ThemeScope>
  );
}
