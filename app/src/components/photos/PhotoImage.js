import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLargePhotoUri } from '../../hooks/useLargePhotoUri.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import MarkupOverlay from './MarkupOverlay.js';
import PhotoPlaceholder from './PhotoPlaceholder.js';

function Rendition({
  photo,
  image,
  isDetailed,
  contentFit = 'cover',
  showMarkup = true,
  style = StyleSheet.absoluteFill,
}) {
  const { uri, status, reload } = image;
  return (
    <View
      aria-busy={status === 'loading'}
      className={`items-center justify-center overflow-hidden ${isDetailed ? 'bg-fill' : 'bg-tile'}`}
      style={style}
    >
      {status === 'ready' ? (
        <>
          <Image
            source={{ uri }}
            cachePolicy="memory"
            recyclingKey={photo.id}
            contentFit={contentFit}
            style={StyleSheet.absoluteFill}
          />
          {showMarkup && (
            <MarkupOverlay shapes={photo.annotation?.markup} imageSize={photo.capture} contentFit={contentFit} />
          )}
        </>
      ) : (
        <PhotoPlaceholder status={status} isDetailed={isDetailed} onRetry={reload} />
      )}
    </View>
  );
}

function SmallRendition(props) {
  const image = usePhotoUri(props.photo, 'small');
  return <Rendition image={image} {...props} />;
}

function LargeRendition(props) {
  const image = useLargePhotoUri(props.photo);
  return <Rendition image={image} isDetailed {...props} />;
}

/**
 * A photo, or a project summary's cover, with its markup. `size` is the rendition, 'small' or 'large'.
 * The other props are `photo`, `contentFit`, `showMarkup` and `style`; by default it fills its parent.
 */
export default function PhotoImage({ size = 'small', ...props }) {
  return size === 'small' ? <SmallRendition {...props} /> : <LargeRendition {...props} />;
}
