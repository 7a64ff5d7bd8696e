// Wraps a scene in an SVG document with the shared gradients and filters, and the tilt and light of a hand-held photo.
import { getSurfaceColour, MATERIALS } from './materials.js';
import { drawRect } from './shapes.js';

export const PORTRAIT = [0, 0, 1200, 1600];
export const LANDSCAPE = [0, 0, 1600, 1200];

// Pairs of gradient offset and surface position across a cylinder.
const CYLINDER_STOPS = [
  [0, 0.08],
  [0.1, 0.4],
  [0.24, 0.8],
  [0.33, 1],
  [0.46, 0.75],
  [0.7, 0.35],
  [1, 0],
];

const defineStop = (offset, colour, opacity = 1) =>
  `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`;

function defineCylinderGradient(material) {
  const stops = CYLINDER_STOPS.map(([offset, position]) => defineStop(offset, getSurfaceColour(material, position)));
  return `<linearGradient id="${material}">${stops.join('')}</linearGradient>`;
}

const defineTexture = (id, primitives) =>
  `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">${primitives}</filter>`;

const defineEffect = (id, primitives) =>
  `<filter id="${id}" x="-0.3" y="-0.3" width="1.8" height="1.8" color-interpolation-filters="sRGB">${primitives}</filter>`;

const DEFINITIONS = [
  ...Object.keys(MATERIALS).map(defineCylinderGradient),
  `<linearGradient id="sheen" x2="0.7" y2="1">${defineStop(0, '#fff', 0.2)}${defineStop(0.45, '#fff', 0)}${defineStop(0.46, '#000', 0)}${defineStop(1, '#000', 0.14)}</linearGradient>`,
  `<linearGradient id="shade" x2="0" y2="1">${defineStop(0, '#0d0a06', 0.65)}${defineStop(0.4, '#0d0a06', 0.22)}${defineStop(1, '#0d0a06', 0)}</linearGradient>`,
  `<linearGradient id="sky" x2="0" y2="1">${defineStop(0, '#5f9bd8')}${defineStop(1, '#dcebf5')}</linearGradient>`,
  `<radialGradient id="soot">${defineStop(0, '#0b0705', 0.96)}${defineStop(0.35, '#2a170a', 0.75)}${defineStop(0.7, '#7a4c18', 0.28)}${defineStop(1, '#a87a35', 0)}</radialGradient>`,
  `<radialGradient id="daylight" cx="0.2" cy="0.15" r="0.7">${defineStop(0, '#fff3d9', 0.16)}${defineStop(1, '#fff3d9', 0)}</radialGradient>`,
  `<radialGradient id="vignette" cx="0.42" cy="0.4" r="0.85">${defineStop(0.4, '#0b0d14', 0)}${defineStop(0.7, '#0b0d14', 0.16)}${defineStop(1, '#0b0d14', 0.5)}</radialGradient>`,
  defineTexture(
    'plaster',
    `<feTurbulence type="fractalNoise" baseFrequency="0.07" numOctaves="3"/>
     <feDiffuseLighting surfaceScale="1.4" diffuseConstant="1.12"><feDistantLight azimuth="225" elevation="56"/></feDiffuseLighting>`,
  ),
  defineTexture(
    'grime',
    `<feTurbulence type="fractalNoise" baseFrequency="0.005 0.003" numOctaves="5" seed="4"/>
     <feColorMatrix values="0 0 0 0 0.42  0 0 0 0 0.34  0 0 0 0 0.22  1.7 0 0 0 -0.6"/>`,
  ),
  defineTexture(
    'wood',
    `<feTurbulence type="fractalNoise" baseFrequency="0.002 0.09" numOctaves="4" seed="9"/>
     <feColorMatrix values="0 0 0 0 0.42  0 0 0 0 0.25  0 0 0 0 0.12  2.2 0 0 0 -0.8"/>`,
  ),
  defineEffect(
    'short-shadow',
    '<feDropShadow dx="5" dy="8" stdDeviation="5" flood-color="#120d08" flood-opacity="0.5"/>',
  ),
  defineEffect(
    'long-shadow',
    '<feDropShadow dx="22" dy="26" stdDeviation="16" flood-color="#120d08" flood-opacity="0.5"/>',
  ),
  defineEffect('defocus', '<feGaussianBlur stdDeviation="9"/>'),
  defineEffect(
    'ragged',
    `<feTurbulence type="fractalNoise" baseFrequency="0.018" numOctaves="4" seed="2"/>
     <feDisplacementMap in="SourceGraphic" scale="46" xChannelSelector="R" yChannelSelector="G"/>`,
  ),
].join('');

export function drawDocument(frame, tiltDegrees, fragments) {
  const [, , width, height] = frame;
  const transform = `translate(${width / 2} ${height / 2}) rotate(${tiltDegrees}) scale(1.06) translate(${-width / 2} ${-height / 2})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>${DEFINITIONS}</defs>
    <g transform="${transform}">${fragments.flat(Infinity).join('')}</g>
    ${drawRect(frame, 'url(#daylight)')}${drawRect(frame, 'url(#vignette)')}
  </svg>`;
}
