import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import MarkupOverlay from '../../../components/photos/MarkupOverlay.js';
import { convertToMarkupPoint, createStrokeShape } from '../../../markup/shapes.js';

/**
 * The touch surface over a photo displayed at `size`. It owns the stroke in progress, so a moving finger re-renders
 * nothing else; `onStroke(shape)` is called when the finger lifts.
 */
export default function MarkupCanvas({ size, imageSize, tool, colour, onStroke, onTextPoint }) {
  const { t } = useTranslation();
  const pointsRef = useRef([]);
  const [draftShape, setDraftShape] = useState(null);

  function startStroke(event) {
    pointsRef.current = [convertToMarkupPoint(event, size)];
  }

  function extendStroke(event) {
    pointsRef.current.push(convertToMarkupPoint(event, size));
    setDraftShape(createStrokeShape({ type: tool, colour, points: pointsRef.current }));
  }

  // `isCompleted` is false when a second finger or the system cancels the gesture.
  function finishStroke(_, isCompleted) {
    setDraftShape(null);
    const shape = isCompleted && createStrokeShape({ type: tool, colour, points: pointsRef.current });
    if (shape) onStroke(shape);
  }

  function handleTap(event, isCompleted) {
    if (isCompleted) onTextPoint(convertToMarkupPoint(event, size));
  }

  const strokeGesture = Gesture.Pan()
    .withTestId('markup-stroke')
    .enabled(tool !== 'text')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke)
    .onEnd(finishStroke);
  const textGesture = Gesture.Tap()
    .enabled(tool === 'text')
    .runOnJS(true)
    .onEnd(handleTap);

  return (
    <GestureDetector gesture={Gesture.Race(strokeGesture, textGesture)}>
      <View
        accessible
        role="img"
        aria-label={t('markup.canvas')}
        accessibilityHint={t(`markup.hints.${tool}`)}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {draftShape && <MarkupOverlay shapes={[draftShape]} imageSize={imageSize} />}
      </View>
    </GestureDetector>
  );
}
