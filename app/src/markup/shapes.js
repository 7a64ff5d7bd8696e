// Converts touches on a displayed image to the shapes that an annotation stores.
import { MARKUP_COORDINATE_RANGE } from '@workmark/domain';
import simplify from 'simplify-js';

/** Stored with each shape and printed, so they do not follow the theme. */
export const MARKUP_COLOURS = Object.freeze({
  red: '#FF3B30',
  yellow: '#FFD60A',
  green: '#34C759',
  blue: '#0A6CFF',
  white: '#FFFFFF',
});

// Lengths are in markup coordinates.
const MIN_STROKE_EXTENT = 15;
const SIMPLIFY_TOLERANCE = 2.5;

/** Maps a position on an image displayed at `{ width, height }` to markup coordinates, clamped to the image. */
export function convertToMarkupPoint({ x, y }, { width, height }) {
  return [x / width, y / height].map((ratio) => Math.round(Math.min(Math.max(ratio, 0), 1) * MARKUP_COORDINATE_RANGE));
}

/** Returns the arrow, ellipse or freehand shape for a drag through `points`, or null when the drag is only a tap. */
export function createStrokeShape({ type, colour, points }) {
  const keptPoints = type === 'freehand' ? simplifyPoints(points) : [points[0], points.at(-1)];
  const [startX, startY] = keptPoints[0];
  const hasExtent = keptPoints.some(([x, y]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_EXTENT);
  return hasExtent ? { type, colour, points: keptPoints } : null;
}

function simplifyPoints(points) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return simplify(vertices, SIMPLIFY_TOLERANCE).map(({ x, y }) => [x, y]);
}
