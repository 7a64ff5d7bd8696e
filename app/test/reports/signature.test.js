import { describe, expect, it } from 'vitest';
import { convertToSignaturePoint, findSignatureError } from '../../src/reports/signature.js';

describe('signature', () => {
  it('keeps a touch outside the pad on its edge', () => {
    expect(convertToSignaturePoint({ x: -20, y: 900 }, 350)).toEqual([0, 500]);
  });

  it.each([
    ['no stroke', [], 'empty'],
    ['a single tap', [[[5, 5]]], 'empty'],
    [
      'a line',
      [
        [
          [5, 5],
          [90, 40],
        ],
      ],
      null,
    ],
    ['4,001 points', [Array(4001).fill([5, 5])], 'tooLong'],
  ])('validates %s', (_description, strokes, expectedError) => {
    expect(findSignatureError(strokes)).toBe(expectedError);
  });
});
