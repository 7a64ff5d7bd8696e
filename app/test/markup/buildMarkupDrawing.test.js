import { MARKUP_LIMITS } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { buildMarkupDrawing } from '../../src/markup/buildMarkupDrawing.js';
import { renderMarkupSvg } from '../../src/markup/renderMarkupSvg.js';

const SQUARE_IMAGE = { widthPx: 3000, heightPx: 3000 };
const WIDE_IMAGE = { widthPx: 4000, heightPx: 1000 };
const TALL_IMAGE = { widthPx: 1000, heightPx: 4000 };

function buildShape({ start = [100, 100], end = [250, 800], ...overrides } = {}) {
  return { type: 'arrow', colour: '#FF3B30', points: [start, end], ...overrides };
}

function buildTextShape(text, point = [500, 500]) {
  return buildShape({ type: 'text', text, points: [point] });
}

function getTopAttributes(shape, imageSize = SQUARE_IMAGE) {
  return buildMarkupDrawing([shape], imageSize).primitives.at(-1).attributes;
}

describe('buildMarkupDrawing', () => {
  it('gives the view box the aspect ratio of the image', () => {
    expect(buildMarkupDrawing([], WIDE_IMAGE).viewBox).toBe('0 0 2000 500');
  });

  it.each([
    ['landscape', WIDE_IMAGE, 'M200 50L500 400'],
    ['portrait', TALL_IMAGE, 'M50 200L125 1600'],
  ])('scales each axis of an arrow to a %s image', (_, imageSize, expectedShaft) => {
    expect(getTopAttributes(buildShape(), imageSize).d).toContain(expectedShaft);
  });

  it('builds the same drawing for a rendition as for its original', () => {
    const shapes = [buildShape(), buildTextShape('Leak')];

    const renditionDrawing = buildMarkupDrawing(shapes, { widthPx: 720, heightPx: 540 });

    expect(renditionDrawing).toEqual(buildMarkupDrawing(shapes, { widthPx: 4000, heightPx: 3000 }));
  });

  it('puts the tip of the arrowhead on the second point', () => {
    const { d } = getTopAttributes(buildShape({ start: [0, 500], end: [500, 500] }));

    expect(d).toBe('M0 500L500 500M444.57 532L500 500L444.57 468');
  });

  it('fits an ellipse that was dragged up and to the left inside its two corners', () => {
    const { d } = getTopAttributes(buildShape({ type: 'ellipse', start: [600, 400], end: [200, 200] }));

    expect(d).toBe('M600 300A200 100 0 0 0 200 300A200 100 0 0 0 600 300Z');
  });

  it('joins the points of a freehand stroke in order', () => {
    const points = [10, 30, 20].map((x) => [x, x * 2]);

    expect(getTopAttributes(buildShape({ type: 'freehand', points })).d).toBe('M10 20L30 60L20 40');
  });

  it.each([
    ['#0A6CFF', '#FFFFFF'],
    ['#FFD60A', '#000000'],
  ])('outlines %s in %s', (colour, expectedOutline) => {
    const [outline] = buildMarkupDrawing([buildShape({ colour })], SQUARE_IMAGE).primitives;

    expect(outline.attributes.stroke).toBe(expectedOutline);
  });

  it('centres text on its point', () => {
    expect(getTopAttributes(buildTextShape('Leak', [300, 500]))).toMatchObject({ x: 300, textAnchor: 'middle' });
  });

  it('shifts text at a corner into the image', () => {
    expect(getTopAttributes(buildTextShape('Leak', [0, 0]))).toMatchObject({ x: 101.8, y: 67 });
  });

  it('shrinks the longest text to the width of the image', () => {
    const { fontSize } = getTopAttributes(buildTextShape('W'.repeat(MARKUP_LIMITS.textLength)));

    expect(fontSize * MARKUP_LIMITS.textLength).toBeLessThan(1000);
  });
});

describe('renderMarkupSvg', () => {
  it.each([[null], [[]]])('returns an empty string for markup %j', (markup) => {
    expect(renderMarkupSvg(markup, SQUARE_IMAGE)).toBe('');
  });

  it('writes attribute names in kebab case', () => {
    expect(renderMarkupSvg([buildShape()], SQUARE_IMAGE)).toContain('stroke="#FF3B30" stroke-width="13"');
  });

  it('escapes text', () => {
    const svg = renderMarkupSvg([buildTextShape('</text><b>5 & 6')], SQUARE_IMAGE);

    expect(svg).toContain('>&lt;/text&gt;&lt;b&gt;5 &amp; 6</text>');
  });
});
