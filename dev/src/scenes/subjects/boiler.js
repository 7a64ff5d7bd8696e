import { drawDocument, PORTRAIT } from '../drawDocument.js';
import { createRandom } from '../random.js';
import {
  applyFilter,
  drawCircle,
  drawEnclosure,
  drawFitting,
  drawLine,
  drawPanel,
  drawRect,
  drawRepeated,
  drawScrew,
  drawShape,
  drawText,
  drawTube,
  drawValve,
} from '../shapes.js';
import { drawSoot, drawSpeckles, drawTexture, drawWallTiles, drawWaterStain, drawWood } from '../surfaces.js';

const PIPES = [
  [390, 'red'],
  [490, 'red'],
  [590, 'yellow'],
  [690, 'blue'],
  [790, 'blue'],
];

function drawPipework(pipeMaterial) {
  return applyFilter(
    'long-shadow',
    drawTube('M320 980V1200Q320 1250 270 1254L-20 1275', 36, 'whitePlastic'),
    drawFitting([320, 1180], [46, 40], 'whitePlastic'),
    PIPES.flatMap(([x, leverMaterial]) => [
      drawTube(`M${x} 980V1500`, 30, pipeMaterial),
      drawValve([x, 1110], 'brass', leverMaterial),
      drawFitting([x, 1270], [37, 48], pipeMaterial),
      drawFitting([x, 1296], [33, 5], 'steel'),
      drawFitting([x, 1390], [50, 22], 'whitePlastic'),
    ]),
  );
}

function drawCase(colour, flueMaterial, radius) {
  return [
    applyFilter(
      'long-shadow',
      drawTube('M580 -20V220', 150, flueMaterial),
      drawFitting([580, 190], [186, 56], flueMaterial),
      drawFitting([580, 96], [160, 20], 'steel'),
    ),
    drawEnclosure([270, 210, 620, 800], colour, { radius, depth: 40 }),
  ];
}

function drawDial([x, y], material) {
  return [
    drawCircle([x + 4, y + 6], 36, '#000', 0.4),
    drawCircle([x, y], 35, `url(#${material})`),
    drawPanel([x - 27, y - 27, 54, 54], '#2a2d31', 27),
    drawLine(`M${x + 5} ${y - 8}l10 -15`, '#fff', 4),
  ];
}

function drawGauge([x, y], needleDegrees) {
  const rotate = (degrees, fragment) => `<g transform="rotate(${degrees} ${x} ${y})">${fragment}</g>`;
  return [
    drawCircle([x, y], 46, 'url(#steel)'),
    drawCircle([x, y], 39, '#f6f4ec'),
    drawLine(`M${x - 20} ${y - 18}A27 27 0 0 1 ${x + 4} ${y - 27}`, '#37a05a', 8),
    drawLine(`M${x + 23} ${y - 14}A27 27 0 0 1 ${x + 24} ${y + 12}`, '#d23a2c', 8),
    drawRepeated(9, (index) => rotate(index * 30 - 120, drawLine(`M${x} ${y - 37}v7`, '#222', 2))),
    drawText([x, y + 28], 'bar', 12),
    rotate(needleDegrees, drawLine(`M${x} ${y + 6}v-37`, '#111', 3)),
    drawCircle([x, y], 5, '#111'),
  ];
}

function drawWorktop(colour) {
  return [drawWood([0, 1462, 1200, 140], colour), drawRect([0, 1462, 1200, 50], 'url(#shade)', { opacity: 0.6 })];
}

function drawRustStreaks() {
  const getRandom = createRandom(5);
  return drawRepeated(60, () => {
    const width = getRandom(3, 14);
    return drawShape(
      `M${getRandom(640, 830)} 404h${width}l${-width / 2} ${getRandom(40, 380)}Z`,
      '#8a4513',
      getRandom(0.05, 0.25),
    );
  });
}

export function drawBoilerBefore() {
  return drawDocument(PORTRAIT, 1.6, [
    drawWallTiles(PORTRAIT, { tileWidth: 220, colour: '#a9b9b2', groutColour: '#77705e' }),
    drawSoot([700, 170], 130),
    drawWaterStain([660, 1230], [230, 300], '#6e4318'),
    drawPipework('oldCopper'),
    PIPES.map(([x]) => [
      drawSpeckles([x, 1160], [24, 34], '#69b8a0', x / 8),
      drawSpeckles([x, 1300], [17, 46], '#8fd0b8', 50),
    ]),
    drawCase('#e3d8b8', 'agedPlastic', 10),
    drawRepeated(7, (index) => drawPanel([330, 280 + index * 19, 500, 9], '#3b3427', 4)),
    drawRustStreaks(),
    drawPanel([530, 600, 100, 70], '#8e9092', 30),
    drawRect([540, 609, 80, 52], '#120d0a', { radius: 24 }),
    drawShape('M580 616Q600 650 580 656Q562 650 580 616', '#f2a02c'),
    drawPanel([320, 500, 160, 190], '#f6f1e2', 2),
    drawRect([320, 500, 160, 52], '#c42b22'),
    drawText([400, 535], 'DO NOT USE', 22, '#fff'),
    drawLine('M336 580H464M336 604H464M336 628H464M336 660H420', '#55524a', 4, { dashes: '26 6 12 6 40 6' }),
    drawPanel([270, 820, 620, 190], '#4a3a2c', 8),
    [370, 490].map((x) => drawDial([x, 910], 'agedPlastic')),
    drawText([370, 980], 'HEATING', 17, '#d9cfb4'),
    drawText([490, 980], 'WATER', 17, '#d9cfb4'),
    drawCircle([620, 905], 11, '#ff4a33'),
    drawText([620, 945], 'LOCKOUT', 15, '#d9cfb4'),
    drawGauge([780, 912], -115),
    drawSpeckles([810, 800], [80, 24], '#7a3a10', 320),
    [296, 864].map((x) => drawScrew([x, 240], 8)),
    drawWorktop('#8f6f4a'),
    drawTexture(PORTRAIT, 'grime', 0.55),
  ]);
}

export function drawBoilerAfter() {
  return drawDocument(PORTRAIT, 0.7, [
    drawWallTiles(PORTRAIT, { tileWidth: 220, colour: '#a9c4c0', groutColour: '#e6e6df' }),
    drawPipework('copper'),
    applyFilter(
      'long-shadow',
      drawTube('M800 1270H900', 30, 'copper'),
      drawFitting([850, 1270], [52, 30], 'brass', { angle: 90, ribCount: 2 }),
      drawFitting([930, 1170], [24, 26], 'brass'),
      drawFitting([930, 1396], [34, 30], 'brass', { ribCount: 2 }),
      drawFitting([930, 1300], [112, 170], 'blackPlastic'),
      drawFitting([930, 1202], [128, 44], 'blackPlastic', { ribCount: 9 }),
      drawFitting([930, 1296], [113, 52], 'yellow'),
      drawText([930, 1304], 'FILTER', 21),
    ),
    drawCase('#f8f8f6', 'whitePlastic', 34),
    applyFilter('defocus', drawShape('M320 240H440L380 790H320Z', '#fff', 0.7)),
    drawText([580, 340], 'COMBI 30', 30, '#8b9298'),
    drawPanel([740, 590, 110, 180], '#fff', 3),
    drawRect([740, 590, 110, 28], '#2260bd'),
    drawText([795, 610], 'ENERGY', 16, '#fff'),
    ['#1d9648', '#5db545', '#c3d432', '#f6d523', '#f29a22', '#dd3327'].map((colour, index) =>
      drawShape(`M748 ${630 + index * 22}h${30 + index * 9}l9 8l-9 8H748Z`, colour),
    ),
    drawText([828, 648], 'A', 26),
    drawPanel([300, 820, 560, 160], '#1d2024', 20),
    drawRect([488, 856, 168, 88], '#0a2c46', { radius: 8 }),
    drawText([572, 918], '62°C', 50, '#9fe0ff'),
    drawDial([400, 900], 'steel'),
    drawCircle([686, 900], 6, '#4be07f'),
    drawGauge([775, 900], -20),
    drawShape('M320 822H600L520 978H320Z', '#fff', 0.05),
    drawWorktop('#d2a56b'),
  ]);
}
