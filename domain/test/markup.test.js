import { describe, expect, it } from 'vitest';
import { hasMarkupCapacityForText, MARKUP_LIMITS, markupSchema } from '../src/index.js';

function buildStroke(pointCount = 2, point = [1000, 1000]) {
  return { type: 'freehand', colour: '#FF3B30', points: Array(pointCount).fill(point) };
}

function buildText(text) {
  return { type: 'text', colour: '#FF3B30', points: [[0, 0]], text };
}

describe('markupSchema', () => {
  it('accepts markup at both the shape and the point limit', () => {
    const shapes = Array(MARKUP_LIMITS.shapeCount).fill(
      buildStroke(MARKUP_LIMITS.pointCount / MARKUP_LIMITS.shapeCount),
    );

    expect(markupSchema.parse(shapes)).toEqual(shapes);
  });

  it.each([
    ['too many shapes', Array(MARKUP_LIMITS.shapeCount + 1).fill(buildStroke())],
    ['too many points', [buildStroke(MARKUP_LIMITS.pointCount + 1)]],
    ['a point outside the image', [buildStroke(2, [1001, 0])]],
    ['blank text', [buildText('  ')]],
    ['text over the limit', [buildText('x'.repeat(MARKUP_LIMITS.textLength + 1))]],
  ])('rejects %s', (_, shapes) => {
    expect(markupSchema.safeParse(shapes).success).toBe(false);
  });
});

describe('hasMarkupCapacityForText', () => {
  it.each([
    [MARKUP_LIMITS.pointCount - 1, true],
    [MARKUP_LIMITS.pointCount, false],
  ])('with %i points used returns %s', (pointCount, expected) => {
    expect(hasMarkupCapacityForText([buildStroke(pointCount)])).toBe(expected);
  });
});
