import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAccentColours } from '../../src/reports/accentColours.js';

describe('getAccentColours', () => {
  it('gives text a contrast of at least 4.5 on white for any accent colour', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
        expect(colord(getAccentColours(colord(rgb).toHex()).text).contrast('#FFFFFF')).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });

  it('leaves a dark colour unchanged', () => {
    expect(getAccentColours('#14508C')).toEqual({ rule: '#14508C', text: '#14508C' });
  });
});
