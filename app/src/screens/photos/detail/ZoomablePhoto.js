import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import MarkupOverlay from '../../../components/photos/MarkupOverlay.js';
import OverlayLabel from '../../../components/photos/OverlayLabel.js';
import PhotoFrame from '../../../components/photos/PhotoFrame.js';
import PhotoImage from '../../../components/photos/PhotoImage.js';
import { useLargePhotoUri } from '../../../hooks/useLargePhotoUri.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { getPhotoTitle } from '../getPhotoTitle.js';

const MAX_SCALE = 4;
const ORIGINAL_STATUS_KEYS = { loading: 'photos.originalLoading', unavailable: 'photos.originalUnavailable' };
const BACKDROP_BLUR_RADIUS = 24;

const styles = StyleSheet.create({
  backdrop: { opacity: 0.5 },
  // expo-image decodes at the view's layout size. Laying the original out at full zoom keeps its detail and still
  // bounds the memory that a very large image takes.
  original: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: `${MAX_SCALE * 100}%`,
    height: `${MAX_SCALE * 100}%`,
    transform: [{ scale: 1 / MAX_SCALE }],
    transformOrigin: 'top left',
  },
});

/** Fills the bars beside a photo whose shape differs from the viewer's. */
function Backdrop({ photo }) {
  const { uri } = usePhotoUri(photo, 'small');
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      blurRadius={BACKDROP_BLUR_RADIUS}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

function OriginalImage({ photo, onStatusChange }) {
  const { uri, status } = usePhotoUri(photo, 'original');
  useEffect(() => onStatusChange(status), [onStatusChange, status]);
  if (status !== 'ready') return null;
  return (
    <View testID="original-image" style={styles.original}>
      <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Shows the large rendition, and loads the original over it only while the user is zoomed in. */
export default function ZoomablePhoto({ photo, showMarkup, isZoomed, onZoomChange }) {
  const { t } = useTranslation();
  const hasImage = useLargePhotoUri(photo).status === 'ready';
  const zoomRef = useRef(null);
  const [originalStatus, setOriginalStatus] = useState(null);
  const statusKey = isZoomed && ORIGINAL_STATUS_KEYS[originalStatus];

  // The callback follows an animation, so the page can have unmounted.
  function handleGestureEnd() {
    if (zoomRef.current) onZoomChange(zoomRef.current.getState().scale > 1);
  }

  if (!hasImage) return <PhotoImage photo={photo} size="large" />;
  return (
    <>
      <Backdrop photo={photo} />
      <PhotoFrame photo={photo}>
        {(size) => (
          <ResumableZoom
            ref={zoomRef}
            style={StyleSheet.absoluteFill}
            extendGestures
            maxScale={MAX_SCALE}
            panEnabled={isZoomed}
            onPinchStart={() => onZoomChange(true)}
            onGestureEnd={handleGestureEnd}
          >
            <View style={size}>
              <PhotoImage photo={photo} size="large" showMarkup={false} />
              <View
                accessible
                role="img"
                aria-label={getPhotoTitle(photo)}
                className="pointer-events-none absolute inset-0 overflow-hidden"
              >
                {isZoomed && <OriginalImage photo={photo} onStatusChange={setOriginalStatus} />}
                {showMarkup && <MarkupOverlay shapes={photo.annotation.markup} imageSize={photo.capture} />}
              </View>
            </View>
          </ResumableZoom>
        )}
      </PhotoFrame>
      {statusKey && <OverlayLabel label={t(statusKey)} className="absolute top-3 self-center" />}
    </>
  );
}
