import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLargePhotoUri } from '../../hooks/useLargePhotoUri.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Icon from '../Icon.js';
import MarkupOverlay from './MarkupOverlay.js';

const PLACEHOLDER_ICONS = { waiting: 'time-outline', unavailable: 'cloud-offline-outline', purged: 'trash-outline' };

function Placeholder({ status, isDetailed, onRetry }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  if (status === 'loading') {
    return isDetailed && <ActivityIndicator aria-label={t('common.loading')} color={colours.muted} />;
  }
  if (!isDetailed) return <Icon name={PLACEHOLDER_ICONS[status]} size={24} tone="muted" />;
  return (
    <View className="max-w-[260px] items-center gap-1 px-4">
      <Icon name={PLACEHOLDER_ICONS[status]} size={36} tone="muted" />
      <AppText variant="cardTitle" className="mt-1 text-center">
        {t(`photos.placeholder.${status}Title`)}
      </AppText>
      <AppText variant="meta" tone="secondary" className="text-center">
        {t(`photos.placeholder.${status}Message`)}
      </AppText>
      {status === 'unavailable' && <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />}
    </View>
  );
}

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
      className="items-center justify-center overflow-hidden bg-fill"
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
        <Placeholder status={status} isDetailed={isDetailed} onRetry={reload} />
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
