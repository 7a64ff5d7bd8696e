import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import ZoomablePhoto from './ZoomablePhoto.js';

const ARROW_CLASSES = 'absolute top-1/2 -mt-[22px]';

const styles = StyleSheet.create({ pager: { flex: 1 }, page: { width: '100%', height: '100%' } });

/** Swipes between `photos`. Only the photo at `index` and its neighbours hold an image. */
export default function PhotoPager({ photos, index, showMarkup, onSelectPhoto }) {
  const { t } = useTranslation();
  const { Pager } = usePlatform();
  const pagerRef = useRef(null);
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);
  const canChangePage = zoomedPhotoId !== photos[index].id;

  return (
    <>
      <Pager
        ref={pagerRef}
        style={styles.pager}
        initialIndex={index}
        isScrollEnabled={canChangePage}
        onIndexChange={(pageIndex) => onSelectPhoto(photos[pageIndex].id)}
      >
        {photos.map((photo, pageIndex) => (
          <View key={photo.id} collapsable={false} aria-hidden={pageIndex !== index} style={styles.page}>
            {Math.abs(pageIndex - index) <= 1 && (
              <ZoomablePhoto
                photo={photo}
                showMarkup={showMarkup}
                isZoomed={photo.id === zoomedPhotoId}
                onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
              />
            )}
          </View>
        ))}
      </Pager>
      {canChangePage && index > 0 && (
        <IconButton
          variant="overlay"
          icon="chevron-back"
          label={t('photos.previous')}
          onPress={() => pagerRef.current.setIndex(index - 1)}
          className={`left-3 ${ARROW_CLASSES}`}
        />
      )}
      {canChangePage && index < photos.length - 1 && (
        <IconButton
          variant="overlay"
          icon="chevron-forward"
          label={t('photos.next')}
          onPress={() => pagerRef.current.setIndex(index + 1)}
          className={`right-3 ${ARROW_CLASSES}`}
        />
      )}
    </>
  );
}
