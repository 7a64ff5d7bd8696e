import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme.js';
import { buildSignaturePath, SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '../../../reports/signature.js';

/** Fills its parent. `strokeScale` keeps the line visible in a thumbnail. */
export default function SignatureDrawing({ strokes, strokeScale = 1 }) {
  const { colours } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
      <Path
        d={buildSignaturePath(strokes)}
        fill="none"
        stroke={colours['paper-ink']}
        strokeWidth={SIGNATURE_STROKE_WIDTH * strokeScale}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
