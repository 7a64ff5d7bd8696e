// SVG fragments that the scenes share. A box is [x, y, width, height], a point is [x, y], and light comes from the top left.
import { getSurfaceColour } from './materials.js';

export function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function applyFilter(filterId, ...fragments) {
  return `<g filter="url(#${filterId})">${fragments.flat().join('')}</g>`;
}

export function drawRect([x, y, width, height], fill, { radius = 0, opacity = 1 } = {}) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawEllipse([x, y], [radiusX, radiusY], fill, opacity = 1) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawCircle(centre, radius, fill, opacity) {
  return drawEllipse(centre, [radius, radius], fill, opacity);
}

export function drawShape(path, fill, opacity = 1) {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path, colour, width, { opacity = 1, dashes = 'none' } = {}) {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-dasharray="${dashes}" stroke-linejoin="round"/>`;
}

export function drawText([x, y], text, size, fill = '#26292c') {
  return `<text x="${x}" y="${y}" font-family="Liberation Sans, Arial, sans-serif" font-weight="bold" font-size="${size}" text-anchor="middle" fill="${fill}">${text}</text>`;
}

/** A moulded face with a lit top edge, a shaded bottom edge and a sheen. */
export function drawPanel([x, y, width, height], fill, radius = 6) {
  return [
    drawRect([x + 1, y + 2, width + 1, height + 1], '#000', { radius, opacity: 0.4 }),
    drawRect([x - 1, y - 1.5, width, height], '#fff', { radius, opacity: 0.5 }),
    drawRect([x, y, width, height], fill, { radius }),
    drawRect([x, y, width, height], 'url(#sheen)', { radius }),
  ].join('');
}

/** A panel that stands `depth` off the wall, with its right and bottom sides visible. */
export function drawEnclosure([x, y, width, height], fill, { radius, depth }) {
  const sides = drawRepeated(depth, (index) => {
    const offset = depth - index;
    const box = [x + offset, y + offset * 0.6, width, height];
    return (
      drawRect(box, fill, { radius }) + drawRect(box, '#14110c', { radius, opacity: 0.42 - (index / depth) * 0.2 })
    );
  });
  return applyFilter('long-shadow', sides, drawPanel([x, y, width, height], fill, radius));
}

/** A pipe or cable along `path`, shaded by ever narrower strokes that shift towards the light. */
export function drawTube(path, diameter, material) {
  const strokeCount = Math.ceil(diameter / 2);
  return drawRepeated(strokeCount, (index) => {
    const position = index / strokeCount;
    const offset = -position * diameter * 0.17;
    const stroke = drawLine(path, getSurfaceColour(material, position), diameter * (1 - position));
    return `<g transform="translate(${offset} ${offset})">${stroke}</g>`;
  });
}

/** A sleeve or nut around a vertical pipe, or around a horizontal one with `angle` 90. */
export function drawFitting([x, y], [diameter, length], material, { angle = 0, ribCount = 0 } = {}) {
  const ribs = drawRepeated(ribCount, (index) => {
    const ribX = (Math.cos((Math.PI * (index + 1)) / (ribCount + 1)) * diameter) / 2;
    const drawRib = (offset, colour) =>
      drawLine(`M${ribX + offset} ${3 - length / 2}v${length - 6}`, colour, 2.5, { opacity: 0.28 });
    return drawRib(0, '#000') + drawRib(-2.5, '#fff');
  });
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    ${drawRect([-diameter / 2 + 2, -length / 2, diameter - 4, length + 4], '#000', { radius: 6, opacity: 0.35 })}
    ${drawRect([-diameter / 2, -length / 2, diameter, length], `url(#${material})`, { radius: 5 })}
    ${drawLine(`M${4 - diameter / 2} ${1.5 - length / 2}h${diameter - 8}`, '#fff', 2, { opacity: 0.35 })}${ribs}</g>`;
}

export function drawScrew([x, y], radius) {
  const slot = drawLine(`M${x - radius * 0.85} ${y}h${radius * 1.7}`, '#23262a', radius / 3.5);
  return `${drawCircle([x, y + 1], radius + 2, '#000', 0.35)}${drawCircle([x, y], radius, 'url(#steel)')}
    <g transform="rotate(${(x * 7 + y * 3) % 180} ${x} ${y})">${slot}</g>`;
}

/** A lever valve on a vertical pipe. */
export function drawValve([x, y], bodyMaterial, leverMaterial) {
  return [
    drawFitting([x, y], [44, 76], bodyMaterial),
    drawFitting([x, y - 44], [54, 26], bodyMaterial, { ribCount: 2 }),
    drawFitting([x, y + 44], [54, 26], bodyMaterial, { ribCount: 2 }),
    drawRect([x - 7, y - 10, 26, 92], '#000', { radius: 12, opacity: 0.3 }),
    drawRect([x - 13, y - 16, 26, 92], `url(#${leverMaterial})`, { radius: 12 }),
    drawScrew([x, y], 7),
  ].join('');
}
