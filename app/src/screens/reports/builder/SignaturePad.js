import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import { convertToSignaturePoint, SIGNATURE_SIZE } from '../../../reports/signature.js';
import SignatureDrawing from './SignatureDrawing.js';

const PAD_STYLE = { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height, pointerEvents: 'box-only' };

/** The stroke being drawn is local state, so only the pad renders until the finger lifts. */
export default function SignaturePad({ strokes, hasError, onAddStroke }) {
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  const [activeStroke, setActiveStroke] = useState(null);
  const gestureRef = useRef(null);

  function handleStart(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    // Later positions come from `pageX`: on Android, `locationX` changes origin once the finger leaves the view.
    gestureRef.current = { originX: pageX - locationX, originY: pageY - locationY, points: [] };
    handleMove(event);
    // Returning true stops the enclosing native scroll view from taking over the gesture.
    return true;
  }

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    const gesture = gestureRef.current;
    const point = convertToSignaturePoint({ x: pageX - gesture.originX, y: pageY - gesture.originY }, padWidth);
    gesture.points = [...gesture.points, point];
    setActiveStroke(gesture.points);
  }

  function handleEnd() {
    onAddStroke(gestureRef.current.points);
    setActiveStroke(null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.signOff.signature')}
      accessibilityHint={t('reports.signOff.signHere')}
      onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleStart}
      onResponderMove={handleMove}
      onResponderRelease={handleEnd}
      onResponderTerminate={handleEnd}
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
  );
}
