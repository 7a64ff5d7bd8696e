import { drawDocument, LANDSCAPE } from '../drawDocument.js';
import { createRandom } from '../random.js';
import { applyFilter, drawEllipse, drawLine, drawPanel, drawRect, drawRepeated, drawShape } from '../shapes.js';
import { drawSpeckles, drawTexture } from '../surfaces.js';

const ROOF_BOX = [0, 230, 1600, 970];
const ROW_COUNT = 9;
const COLUMN_COUNT = 18;
const DAMAGED_TILES = new Set(['3,8', '3,9', '4,8', '4,9', '4,7', '5,9']);

// Rows grow, and columns spread, towards the viewer.
const getRowTop = (row) => 280 + row * 66 + row * row * 4.6;
const getColumnLeft = (column, y) => 800 + (column - COLUMN_COUNT / 2) * (76 + y * 0.105);

function getTilePath(row, column) {
  const top = getRowTop(row) - 12;
  const bottom = getRowTop(row + 1);
  const left = column - (row % 2) / 2;
  const right = left + 0.965;
  return `M${getColumnLeft(left, top)} ${top}H${getColumnLeft(right, top)}L${getColumnLeft(right, bottom)} ${bottom}
    Q${getColumnLeft(left + 0.5, bottom)} ${bottom - 12} ${getColumnLeft(left, bottom)} ${bottom}Z`;
}

function drawTile(path, colour) {
  const drawBelow = (offset, fill, opacity) =>
    `<g transform="translate(${offset / 4} ${offset})">${drawShape(path, fill, opacity)}</g>`;
  return (
    drawBelow(26, '#000', 0.16) +
    drawBelow(17, '#000', 0.4) +
    drawBelow(9, '#56291a', 1) +
    drawShape(path, colour) +
    drawShape(path, 'url(#sheen)')
  );
}

function drawRoof(drawDamagedTile) {
  const getRandom = createRandom(21);
  const getClayColour = () => `hsl(${getRandom(12, 21)}, ${getRandom(36, 50)}%, ${getRandom(38, 50)}%)`;
  const drawCloud = () =>
    drawEllipse([getRandom(0, 1600), getRandom(70, 200)], [getRandom(60, 190), getRandom(10, 28)], '#fff', 0.4);
  const drawRow = (row) =>
    drawRepeated(COLUMN_COUNT + 1, (column) => {
      const path = getTilePath(row, column);
      const intactTile = `<g transform="translate(0 ${getRandom(-3, 3)})">${drawTile(path, getClayColour())}</g>`;
      return DAMAGED_TILES.has(`${row},${column}`) ? drawDamagedTile(path) : intactTile;
    });

  return [
    drawRect([0, 0, 1600, 280], 'url(#sky)'),
    applyFilter('defocus', applyFilter('ragged', drawRepeated(16, drawCloud))),
    drawRect(ROOF_BOX, '#1a1715'),
    drawRepeated(ROW_COUNT, (row) => drawPanel([0, getRowTop(row) + 44, 1600, 26], '#96784c', 0)),
    drawRepeated(ROW_COUNT, (index) => drawRow(ROW_COUNT - 1 - index)),
    applyFilter(
      'short-shadow',
      drawRect([0, 226, 1600, 70], '#a59c8a'),
      drawRepeated(8, (index) => drawPanel([index * 210 - 30, 216, 202, 70], getClayColour(), 12)),
    ),
    drawTexture(ROOF_BOX, 'plaster', 1),
    drawTexture(ROOF_BOX, 'grime', 0.5),
  ];
}

function drawMoss() {
  const getRandom = createRandom(6);
  return drawRepeated(46, (index) => {
    const centre = [index % 2 ? getRandom(0, 520) : getRandom(1000, 1600), getRowTop(1 + (index % 9)) - 6];
    const radius = getRandom(20, 64);
    return drawSpeckles(centre, [radius, 15], '#3f4d1c', 150) + drawSpeckles(centre, [radius, 12], '#93a23d', 70);
  });
}

export function drawRoofTilesBefore() {
  return drawDocument(LANDSCAPE, -2.2, [
    drawRoof(() => ''),
    drawMoss(),
    applyFilter(
      'short-shadow',
      drawTile('M640 770L770 730L820 880L760 872L730 912L690 900Z', '#a2583a'),
      drawTile('M900 850L950 836L975 866L1030 880L990 980L868 940Z', '#8f4d34'),
    ),
    drawLine('M1010 622l14 30l-12 22l20 26l-4 24', '#1a0f0a', 4),
  ]);
}

export function drawRoofTilesAfter() {
  return drawDocument(
    LANDSCAPE,
    -1.4,
    drawRoof((path) => drawTile(path, '#d27a4c')),
  );
}
