import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants/theme.js';
import { buildMarkupDrawing } from '../../markup/buildMarkupDrawing.js';

// The SVG equivalent of each `contentFit`, so the shapes are scaled and cropped exactly like the image.
const ASPECT_RATIO_MODES = { cover: 'xMidYMid slice', contain: 'xMidYMid meet' };

/** Draws `shapes` over an image of `imageSize` (`{ widthPx, heightPx }`) that fills the same parent. */
function MarkupOverlay({ shapes, imageSize, contentFit = 'contain' }) {
  if (!shapes?.length) return null;
  const { viewBox, primitives } = buildMarkupDrawing(shapes, imageSize);
  return (
    <View aria-hidden testID="markup-overlay" className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={ASPECT_RATIO_MODES[contentFit]}>
        {primitives.map(({ element, attributes, text }, index) =>
          element === 'text' ? (
            <Text key={index} fontFamily={FONT_FAMILIES.bold} {...attributes}>
              {text}
            </Text>
          ) : (
            <Path key={index} {...attributes} />
          ),
        )}
      </Svg>
    </View>
  );
}

export default memo(MarkupOverlay);
