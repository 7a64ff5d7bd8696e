// Walls, boards and the marks of age on them.
import { createRandom } from './random.js';
import { applyFilter, drawCircle, drawEllipse, drawLine, drawPanel, drawRect, drawRepeated } from './shapes.js';

/** Darkens what lies beneath with the texture filter `plaster`, `grime` or `wood`. */
export function drawTexture(box, filterId, opacity) {
  return `<g style="mix-blend-mode:multiply" opacity="${opacity}">${applyFilter(filterId, drawRect(box, '#fff'))}</g>`;
}

export function drawPlaster(box, colour, grimeOpacity) {
  return drawRect(box, colour) + drawTexture(box, 'plaster', 0.4) + drawTexture(box, 'grime', grimeOpacity);
}

export function drawWood(box, colour) {
  return drawPanel(box, colour, 2) + drawTexture(box, 'wood', 0.75);
}

export function drawWallTiles([x, y, width, height], { tileWidth, colour, groutColour }) {
  const getRandom = createRandom(tileWidth);
  const tileHeight = tileWidth / 2;
  const gap = tileWidth / 36;

  function drawTile(row, column) {
    const left = x + (column - (row % 2) / 2) * tileWidth;
    const top = y + row * tileHeight;
    const box = [left, top, tileWidth - gap, tileHeight - gap];
    const glintPath = `M${left + gap * 1.5} ${top + tileHeight * 0.7}V${top + gap * 1.5}h${getRandom(0.3, 0.85) * tileWidth}`;
    return [
      drawPanel(box, colour, gap),
      drawRect(box, '#0c1a1c', { radius: gap, opacity: getRandom(0, 0.13) }),
      drawLine(glintPath, '#fff', gap * 0.7, { opacity: getRandom(0.08, 0.3) }),
    ].join('');
  }

  const drawRow = (row) => drawRepeated(Math.ceil(width / tileWidth) + 1, (column) => drawTile(row, column));
  return drawRect([x, y, width, height], groutColour) + drawRepeated(Math.ceil(height / tileHeight), drawRow);
}

/** A dried water mark, darker at its edges. */
export function drawWaterStain([x, y], [radiusX, radiusY], colour) {
  const drawRing = (scale) =>
    `<ellipse cx="${x}" cy="${y}" rx="${radiusX * scale}" ry="${radiusY * scale}" fill="${colour}" fill-opacity="0.16" stroke="${colour}" stroke-opacity="0.3" stroke-width="4"/>`;
  return applyFilter('ragged', [1, 0.78, 0.45].map(drawRing));
}

export function drawSoot([x, y], radius) {
  return applyFilter(
    'ragged',
    drawEllipse([x + radius * 0.1, y - radius], [radius, radius * 2.1], 'url(#soot)', 0.6),
    drawEllipse([x, y], [radius, radius * 1.1], 'url(#soot)'),
  );
}

/** Spots of mould, moss or corrosion, densest at the centre. */
export function drawSpeckles([x, y], [radiusX, radiusY], colour, count) {
  const getRandom = createRandom(Math.round(Math.abs(x + y)) + count);
  return drawRepeated(count, () => {
    const angle = getRandom(0, 2 * Math.PI);
    const distance = getRandom(0, 1);
    const centre = [x + Math.cos(angle) * distance * radiusX, y + Math.sin(angle) * distance * radiusY];
    return drawCircle(centre, getRandom(0.8, 5.5 - 3.5 * distance), colour, getRandom(0.15, 0.7));
  });
}
