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

  it('removes the last saved shape on undo', () => {
    expect(getCurrentShapes(undoChange(createHistory(['first', 'second'])))).toEqual(['first']);
  });

  it('stops undoing when no shape is left', () => {
    expect(getCurrentShapes(undoChange(createHistory([])))).toEqual([]);
  });

  it('has nothing to redo after a new change', () => {
    expect(canRedo(pushVersion(undoChange(history), ['saved', 'ellipse']))).toBe(false);
  });
});
