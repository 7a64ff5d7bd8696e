import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText.js';
import { convertToSignaturePoint, SIGNATURE_SIZE } from '../../../reports/signature.js';
import SignatureDrawing from './SignatureDrawing.js';

const PAD_STYLE = { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height, pointerEvents: 'box-only' };

/** The stroke being drawn is local state, so only the pad renders until the finger lifts. */
export default function SignaturePad({ strokes, hasError, onAddStroke }) {
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  const [activeStroke, setActiveStroke] = useState(null);
  const pointsRef = useRef([]);

  function extendStroke(event) {
    pointsRef.current = [...pointsRef.current, convertToSignaturePoint(event, padWidth)];
    setActiveStroke(pointsRef.current);
  }

  function finishStroke() {
    if (pointsRef.current.length > 0) onAddStroke(pointsRef.current);
    pointsRef.current = [];
    setActiveStroke(null);
  }

  // A native gesture, because on iOS the sheet's scroll view takes vertical strokes from a JavaScript responder.
  const strokeGesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(extendStroke)
    .onUpdate(extendStroke)
    .onFinalize(finishStroke);

  return (
    <GestureDetector gesture={strokeGesture}>
      <View
        accessible
        role="img"
        aria-label={t('reports.signOff.signature')}
        accessibilityHint={t('reports.signOff.signHere')}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        collapsable={false}
        className={`w-full overflow-hidden rounded-input border-2 bg-paper ${hasError ? 'border-danger-ink' : 'border-border'}`}
        style={PAD_STYLE}
      >
        <View className="absolute inset-x-5 bottom-2.5 gap-2">
          <View className="h-px bg-paper-secondary opacity-40" />
          <AppText variant="meta" tone="paper-secondary" selectable={false} className="text-center">
            {t('reports.signOff.signHere')}
          </AppText>
        </View>
        <View className="absolute inset-0">
          <SignatureDrawing strokes={activeStroke ? [...strokes, activeStroke] : strokes} />
        </View>
      </View>
    </GestureDetector>
  );
}
