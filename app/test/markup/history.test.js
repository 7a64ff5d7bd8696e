import { describe, expect, it } from 'vitest';
import {
  canRedo,
  createHistory,
  getCurrentShapes,
  pushVersion,
  redoChange,
  undoChange,
} from '../../src/markup/history.js';

describe('markup history', () => {
  const history = pushVersion(createHistory(['saved']), ['saved', 'arrow']);

  it('restores the previous shapes on undo', () => {
    expect(getCurrentShapes(undoChange(history))).toEqual(['saved']);
  });

  it('restores the undone shapes on redo', () => {
    expect(getCurrentShapes(redoChange(undoChange(history)))).toEqual(['saved', 'arrow']);
  });

  it('stops undoing at the initial shapes', () => {
    expect(getCurrentShapes(undoChange(undoChange(history)))).toEqual(['saved']);
  });

  it('has nothing to redo after a new change', () => {
    expect(canRedo(pushVersion(undoChange(history), ['saved', 'ellipse']))).toBe(false);
  });
});
