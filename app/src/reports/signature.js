// The geometry of a drawn signature, shared by the signature pad and the PDF.
// A signature is an array of strokes, and a stroke is an array of `[x, y]` points within SIGNATURE_SIZE.

export const SIGNATURE_SIZE = { width: 1000, height: 500 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const SIGNATURE_STROKE_WIDTH = 8;

// About a minute of continuous drawing. It keeps the snapshot within its size limit.
const MAX_POINT_COUNT = 4000;

/** Converts a touch position within a pad that is `padWidth` points wide. */
export function convertToSignaturePoint({ x, y }, padWidth) {
  const scaleCoordinate = (value, maxValue) =>
    Math.min(maxValue, Math.max(0, Math.round((value * SIGNATURE_SIZE.width) / padWidth)));
  return [scaleCoordinate(x, SIGNATURE_SIZE.width), scaleCoordinate(y, SIGNATURE_SIZE.height)];
}

/** Returns 'empty' (no stroke, or only dots), 'tooLong', or null for a valid signature. */
export function findSignatureError(strokes) {
  if (strokes.every((stroke) => stroke.length < 2)) return 'empty';
  return strokes.flat().length > MAX_POINT_COUNT ? 'tooLong' : null;
}

/** Returns SVG path data that curves through the midpoints of each stroke. A stroke of one point is a dot. */
export function buildSignaturePath(strokes) {
  return strokes.map(buildStrokePath).join('');
}

function buildStrokePath(points) {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${curves.join('')}`;
}
