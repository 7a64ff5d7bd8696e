import { markupSchema } from '@workmark/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertToMarkupPoint, createStrokeShape, MARKUP_COLOURS } from '../../src/markup/shapes.js';

const CANVAS_SIZE = { width: 300, height: 400 };
const colour = MARKUP_COLOURS.red;

function buildDiagonalPoints(coordinates) {
  return coordinates.map((coordinate) => [coordinate, coordinate]);
}

function buildCirclePoints(pointCount) {
  return Array.from({ length: pointCount + 1 }, (_, index) => {
    const angle = (index / pointCount) * 2 * Math.PI;
    return [Math.round(500 + 200 * Math.cos(angle)), Math.round(500 + 200 * Math.sin(angle))];
  });
}

describe('convertToMarkupPoint', () => {
  it('scales each axis by its own length', () => {
    expect(convertToMarkupPoint({ x: 75, y: 300 }, CANVAS_SIZE)).toEqual([250, 750]);
  });

  it('clamps a position outside the image to its edge', () => {
    expect(convertToMarkupPoint({ x: -20, y: 900 }, CANVAS_SIZE)).toEqual([0, 1000]);
  });
});

describe('createStrokeShape', () => {
  it.each(['arrow', 'ellipse'])('keeps only the ends of the drag for an %s', (type) => {
    const shape = createStrokeShape({ type, colour, points: buildDiagonalPoints([100, 900, 400]) });

    expect(shape.points).toEqual(buildDiagonalPoints([100, 400]));
  });

  it.each(['arrow', 'ellipse', 'freehand'])('returns null for a tap with the %s tool', (type) => {
    expect(createStrokeShape({ type, colour, points: buildDiagonalPoints([100, 103]) })).toBeNull();
  });

  it('simplifies a closed freehand loop of 400 samples to at most 33 points', () => {
    const shape = createStrokeShape({ type: 'freehand', colour, points: buildCirclePoints(400) });

    expect(shape.points.length).toBeLessThanOrEqual(33);
  });

  it('returns only shapes that markupSchema accepts', () => {
    const coordinate = fc.double({ min: -500, max: 1500, noNaN: true });
    const drag = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, maxLength: 100 });

    fc.assert(
      fc.property(fc.constantFrom('arrow', 'ellipse', 'freehand'), drag, (type, positions) => {
        const points = positions.map((position) => convertToMarkupPoint(position, CANVAS_SIZE));
        const shapes = [createStrokeShape({ type, colour, points })].filter(Boolean);

        expect(markupSchema.parse(shapes)).toEqual(shapes);
      }),
    );
  });
});
