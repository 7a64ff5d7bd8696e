import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AspectFrame from '../../components/photos/AspectFrame.js';
import OverlayLabel from '../../components/photos/OverlayLabel.js';
import PhotoFrame from '../../components/photos/PhotoFrame.js';
import PhotoImage from '../../components/photos/PhotoImage.js';
import { useLayout } from '../../hooks/useLayout.js';

function LabelledPhoto({ photo, label }) {
  return (
    <PhotoFrame photo={photo}>
      {(size) => (
        <View accessible role="img" aria-label={label} style={size}>
          <PhotoImage photo={photo} size="large" showMarkup={false} />
          <OverlayLabel label={label} className="absolute left-3 top-3" />
        </View>
      )}
    </PhotoFrame>
  );
}

/** Both photos whole, for a pair that does not line up. Landscape photos stack in a portrait window. */
export default function CompareSideBySide({ before, after }) {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const photoAspectRatio = after.capture.widthPx / after.capture.heightPx;
  const isStacked = !isLandscape && photoAspectRatio > 1;
  return (
    <AspectFrame aspectRatio={isStacked ? photoAspectRatio / 2 : photoAspectRatio * 2}>
      {(size) => (
        <View className={`gap-1 ${isStacked ? 'flex-col' : 'flex-row'}`} style={size}>
          <LabelledPhoto photo={before} label={t('common.stages.before')} />
          <LabelledPhoto photo={after} label={t('common.stages.after')} />
        </View>
      )}
    </AspectFrame>
  );
}
