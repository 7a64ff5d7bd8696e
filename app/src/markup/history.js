// Immutable undo history: every version of the shape list, and the index of the current one.

/** Starts as if `shapes` had just been drawn in order, so that undo also removes shapes that were saved earlier. */
export function createHistory(shapes) {
  const earlierVersions = shapes.map((_, shapeCount) => shapes.slice(0, shapeCount));
  return { versions: [...earlierVersions, shapes], index: shapes.length };
}

export function getCurrentShapes({ versions, index }) {
  return versions[index];
}

/** Makes `shapes` current and drops the versions that were undone. */
export function pushVersion({ versions, index }, shapes) {
  return { versions: [...versions.slice(0, index + 1), shapes], index: index + 1 };
}

export function canUndo({ index }) {
  return index > 0;
}

export function canRedo({ versions, index }) {
  return index < versions.length - 1;
}

export function undoChange(history) {
  return canUndo(history) ? { ...history, index: history.index - 1 } : history;
}

export function redoChange(history) {
  return canRedo(history) ? { ...history, index: history.index + 1 } : history;
}
