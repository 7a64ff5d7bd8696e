import { z } from 'zod';
import { getJsonByteCount } from '../json.js';
import { LIMITS } from '../limits.js';
import { colourSchema, createLineSchema } from './fields.js';

/** Coordinates are integers from 0 to this value, along the width and the height of the upright image. */
export const MARKUP_COORDINATE_RANGE = 1000;

export const MARKUP_LIMITS = Object.freeze({ shapeCount: 20, pointCount: 300, textLength: 40 });

const coordinateSchema = z.int().min(0).max(MARKUP_COORDINATE_RANGE);
const pointsSchema = z.array(z.tuple([coordinateSchema, coordinateSchema]));

export const markupTextSchema = z.object({ text: createLineSchema(MARKUP_LIMITS.textLength).min(1) });

const shapeSchema = z.discriminatedUnion('type', [
  // An arrow runs from tail to head; an ellipse fills the box between two opposite corners.
  z.strictObject({ type: z.enum(['arrow', 'ellipse']), colour: colourSchema, points: pointsSchema.length(2) }),
  z.strictObject({
    type: z.literal('freehand'),
    colour: colourSchema,
    points: pointsSchema.min(2).max(MARKUP_LIMITS.pointCount),
  }),
  z.strictObject({
    type: z.literal('text'),
    colour: colourSchema,
    points: pointsSchema.length(1),
    text: markupTextSchema.shape.text,
  }),
]);

export function isMarkupWithinLimits(shapes) {
  const pointCount = shapes.flatMap((shape) => shape.points).length;
  return (
    shapes.length <= MARKUP_LIMITS.shapeCount &&
    pointCount <= MARKUP_LIMITS.pointCount &&
    getJsonByteCount(shapes) <= LIMITS.markupBytes
  );
}

/** Whether a text shape of any valid content can still be added to `shapes`. */
export function hasMarkupCapacityForText(shapes) {
  const largestTextShape = {
    type: 'text',
    colour: '#000000',
    points: [[MARKUP_COORDINATE_RANGE, MARKUP_COORDINATE_RANGE]],
    // Four UTF-8 bytes, the most that a character takes.
    text: '\u{10000}'.repeat(MARKUP_LIMITS.textLength),
  };
  return isMarkupWithinLimits([...shapes, largestTextShape]);
}

export const markupSchema = z
  .array(shapeSchema)
  .max(MARKUP_LIMITS.shapeCount)
  .refine(
    isMarkupWithinLimits,
    `markup exceeds ${MARKUP_LIMITS.shapeCount} shapes, ${MARKUP_LIMITS.pointCount} points or ${LIMITS.markupBytes} bytes`,
  );
