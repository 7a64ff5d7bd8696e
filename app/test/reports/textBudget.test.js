import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitIntoLines } from '../../src/reports/textBudget.js';

describe('splitIntoLines', () => {
  it('loses no character of any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
        expect(splitIntoLines(text, { widthPx: 100, fontSizePx: 14 }).join('')).toBe(text);
      }),
    );
  });

  it('moves a word that does not fit to the next line', () => {
    expect(splitIntoLines('new consumer unit', { widthPx: 75, fontSizePx: 10 })).toEqual(['new consumer ', 'unit']);
  });
});
