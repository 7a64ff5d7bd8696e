import { hasMarkupCapacityForText, isMarkupWithinLimits, MARKUP_LIMITS } from '@workmark/domain';
import { useState } from 'react';
import { t } from '../../../i18n/i18n.js';
import {
  canRedo,
  canUndo,
  createHistory,
  getCurrentShapes,
  pushVersion,
  redoChange,
  undoChange,
} from '../../../markup/history.js';

function getLimitMessage(shapes) {
  const { shapeCount, pointCount } = MARKUP_LIMITS;
  if (shapes.length >= shapeCount) return t('markup.shapeLimit', { maximum: shapeCount });
  return t('markup.pointLimit', { maximum: pointCount });
}

/** The shapes being edited, with undo and redo. `limitMessage` explains a refused shape until the next change. */
export function useMarkupEditor(savedMarkup) {
  const [initialShapes] = useState(savedMarkup ?? []);
  const [history, setHistory] = useState(() => createHistory(initialShapes));
  const [isLimitReached, setIsLimitReached] = useState(false);
  const shapes = getCurrentShapes(history);

  function applyHistory(nextHistory) {
    setHistory(nextHistory);
    setIsLimitReached(false);
  }

  function addShape(shape) {
    const nextShapes = [...shapes, shape];
    if (isMarkupWithinLimits(nextShapes)) applyHistory(pushVersion(history, nextShapes));
    else setIsLimitReached(true);
  }

  /** Called before the user types, so that typed text is never refused. */
  function checkTextCapacity() {
    const hasCapacity = hasMarkupCapacityForText(shapes);
    setIsLimitReached(!hasCapacity);
    return hasCapacity;
  }

  return {
    shapes,
    isDirty: shapes !== initialShapes,
    limitMessage: isLimitReached ? getLimitMessage(shapes) : null,
    canUndo: canUndo(history),
    canRedo: canRedo(history),
    addShape,
    checkTextCapacity,
    clearShapes: () => applyHistory(pushVersion(history, [])),
    undoChange: () => applyHistory(undoChange(history)),
    redoChange: () => applyHistory(redoChange(history)),
  };
}
