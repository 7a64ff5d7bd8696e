import { STAGES } from '@workmark/domain';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, it } from 'vitest';
import { COLOURS } from '../../src/constants/theme.js';

extend([a11yPlugin]);

const MIN_CONTRAST_RATIO = 4.5;

const STATUSES = [...STAGES, 'warning', 'danger', 'info', 'success', 'neutral'];
const SURFACES = ['page', 'fill', 'card', 'tile'];
const TINTS = ['accent-tint', ...STATUSES.map((status) => `${status}-tint`)];
const STATUS_INKS = STATUSES.map((status) => `${status}-ink`);

function listPairs(textTokens, backgroundTokens) {
  return textTokens.flatMap((text) => backgroundTokens.map((background) => [text, background]));
}

const PAIRS = [
  ...listPairs(['ink', 'secondary', 'muted', 'link', ...STATUS_INKS], SURFACES),
  ...listPairs(['ink', 'secondary', 'link'], TINTS),
  ...STATUSES.map((status) => [`${status}-ink`, `${status}-tint`]),
  ...listPairs(['paper-ink', 'paper-secondary'], ['paper']),
  ...listPairs(['on-accent'], ['accent', 'white']),
  ['white', 'black'],
];

function compositeOverWhite(colour) {
  const { r, g, b, a: alpha } = colord(colour).toRgb();
  const blendChannel = (channel) => channel * alpha + 255 * (1 - alpha);
  return colord({ r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) });
}

describe.each(Object.entries(COLOURS))('the %s theme', (_scheme, colours) => {
  it.each(PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (text, background) => {
    expect(colord(colours[text]).contrast(colours[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('has a contrast of at least 4.5:1 for white on the scrim over a white photo', () => {
    expect(compositeOverWhite(colours.scrim).contrast(colours.white)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it('defines the same tokens in both themes', () => {
  expect(Object.keys(COLOURS.dark)).toEqual(Object.keys(COLOURS.light));
});
