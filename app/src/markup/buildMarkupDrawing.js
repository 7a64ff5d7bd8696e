// The only markup geometry: stored shapes to SVG primitives. The screen overlay and the PDF both draw its output.
import { MARKUP_COORDINATE_RANGE } from '@workmark/domain';
import { colord } from 'colord';

// Lengths are in view box units. Every view box has the same area, so a line has the same weight on any photo.
const VIEW_BOX_AREA = 1000 * 1000;
const LINE_WIDTH = 13;
const OUTLINE_WIDTH = 3.5;
const ARROWHEAD_LENGTH = 64;
const ARROWHEAD_ANGLE_RAD = Math.PI / 6;
const MAX_FONT_SIZE = 60;
const TEXT_MARGIN = 16;

const TEXT_OUTLINE_WIDTH_EM = 0.22;
const BASELINE_OFFSET_EM = 0.35;
// Upper estimates, because the screen and the PDF use different fonts and neither is measured here.
const CHARACTER_WIDTHS_EM = [
  { pattern: /[ijlft .,:;'!|]/, widthEm: 0.42 },
  { pattern: /[mwMW]/, widthEm: 1.15 },
  { pattern: /[a-z\d]/, widthEm: 0.68 },
  { pattern: /[A-Z]/, widthEm: 0.82 },
];
const DEFAULT_CHARACTER_WIDTH_EM = 1.15;

const PATH_BUILDERS = { arrow: buildArrowPath, ellipse: buildEllipsePath, freehand: buildPolylinePath };

/**
 * @param {object[]} shapes An annotation's `markup`.
 * @param {{ widthPx: number, heightPx: number }} imageSize The upright image; only its aspect ratio is used.
 * @returns {{ viewBox: string, primitives: { element: 'path' | 'text', attributes: object, text?: string }[] }}
 *   Primitives are in paint order, with SVG attribute names in camelCase.
 */
export function buildMarkupDrawing(shapes, { widthPx, heightPx }) {
  const scale = Math.sqrt(VIEW_BOX_AREA / (widthPx * heightPx));
  const bounds = { width: widthPx * scale, height: heightPx * scale };
  return {
    viewBox: `0 0 ${roundLength(bounds.width)} ${roundLength(bounds.height)}`,
    primitives: shapes.flatMap((shape) => buildShapePrimitives(shape, bounds)),
  };
}

/** Black or white, whichever separates `colour` from a photo of the same tone. */
function getOutlineColour(colour) {
  return colord(colour).isDark() ? '#FFFFFF' : '#000000';
}

function buildShapePrimitives(shape, bounds) {
  const points = shape.points.map(([x, y]) => ({
    x: (x / MARKUP_COORDINATE_RANGE) * bounds.width,
    y: (y / MARKUP_COORDINATE_RANGE) * bounds.height,
  }));
  if (shape.type === 'text') return buildTextPrimitives(shape, points[0], bounds);

  const path = { d: PATH_BUILDERS[shape.type](points), fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  const outline = { stroke: getOutlineColour(shape.colour), strokeWidth: LINE_WIDTH + 2 * OUTLINE_WIDTH };
  return [
    { element: 'path', attributes: { ...path, ...outline } },
    { element: 'path', attributes: { ...path, stroke: shape.colour, strokeWidth: LINE_WIDTH } },
  ];
}

function buildPolylinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

function buildArrowPath([tail, head]) {
  const shaftAngle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const barbLength = Math.min(ARROWHEAD_LENGTH, Math.hypot(tail.x - head.x, tail.y - head.y) / 2);
  const [firstBarb, secondBarb] = [shaftAngle - ARROWHEAD_ANGLE_RAD, shaftAngle + ARROWHEAD_ANGLE_RAD].map((angle) => ({
    x: head.x + barbLength * Math.cos(angle),
    y: head.y + barbLength * Math.sin(angle),
  }));
  return buildPolylinePath([tail, head]) + buildPolylinePath([firstBarb, head, secondBarb]);
}

function buildEllipsePath([corner, oppositeCorner]) {
  const centreY = (corner.y + oppositeCorner.y) / 2;
  const radii = formatPoint({ x: Math.abs(corner.x - oppositeCorner.x) / 2, y: Math.abs(corner.y - centreY) });
  const start = formatPoint({ x: corner.x, y: centreY });
  const end = formatPoint({ x: oppositeCorner.x, y: centreY });
  return `M${start}A${radii} 0 0 0 ${end}A${radii} 0 0 0 ${start}Z`;
}

// The text is centred on `anchor`, then shrunk and shifted as far as needed to stay inside the image.
function buildTextPrimitives({ text, colour }, anchor, bounds) {
  const widthEm = estimateTextWidthEm(text);
  const fontSize = Math.min(MAX_FONT_SIZE, (bounds.width - 2 * TEXT_MARGIN) / widthEm);
  const layout = {
    x: roundLength(clampCentre(anchor.x, widthEm * fontSize, bounds.width)),
    y: roundLength(clampCentre(anchor.y, fontSize, bounds.height) + BASELINE_OFFSET_EM * fontSize),
    fontSize: roundLength(fontSize),
    textAnchor: 'middle',
  };
  const outline = {
    fill: 'none',
    stroke: getOutlineColour(colour),
    strokeWidth: roundLength(TEXT_OUTLINE_WIDTH_EM * fontSize),
    strokeLinejoin: 'round',
  };
  // Two elements, because react-native-svg has no `paint-order`.
  return [
    { element: 'text', attributes: { ...layout, ...outline }, text },
    { element: 'text', attributes: { ...layout, fill: colour }, text },
  ];
}

function estimateTextWidthEm(text) {
  let widthEm = 0;
  for (const character of text) {
    const characterClass = CHARACTER_WIDTHS_EM.find(({ pattern }) => pattern.test(character));
    widthEm += characterClass?.widthEm ?? DEFAULT_CHARACTER_WIDTH_EM;
  }
  return widthEm;
}

function clampCentre(centre, length, containerLength) {
  const inset = length / 2 + TEXT_MARGIN;
  return Math.min(Math.max(centre, inset), containerLength - inset);
}

function formatPoint({ x, y }) {
  return `${roundLength(x)} ${roundLength(y)}`;
}

function roundLength(length) {
  return Math.round(length * 100) / 100;
}
