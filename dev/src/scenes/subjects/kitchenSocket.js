import { drawDocument, LANDSCAPE } from '../drawDocument.js';
import {
  applyFilter,
  drawEnclosure,
  drawLine,
  drawPanel,
  drawRect,
  drawScrew,
  drawShape,
  drawText,
  drawTube,
  drawCircle,
} from '../shapes.js';
import { drawSoot, drawTexture, drawWallTiles, drawWood } from '../surfaces.js';

const PLATE_BOX = [400, 290, 800, 470];

function drawSplashback(groutColour) {
  return [
    drawWallTiles(LANDSCAPE, { tileWidth: 500, colour: '#2f6473', groutColour }),
    applyFilter('defocus', drawShape('M120 0H330L210 980H60ZM370 0H430L300 980H250Z', '#fff', 0.1)),
    drawWood([0, 1000, 1600, 200], '#d2a56b'),
    drawRect([0, 1000, 1600, 80], 'url(#shade)', { opacity: 0.6 }),
    drawTube('M0 998H1600', 16, 'whitePlastic'),
  ];
}

function drawPinHoles(x) {
  return [
    [x - 13, 470, 26, 54],
    [x - 88, 610, 52, 26],
    [x + 36, 610, 52, 26],
  ].map((box) => drawPanel(box, '#0f0f10', 3));
}

function drawFaceplate(plateColour, switchColour) {
  return [
    drawEnclosure(PLATE_BOX, plateColour, { radius: 30, depth: 14 }),
    drawPanel([424, 314, 752, 422], plateColour, 20),
    [716, 816].map((x) => [
      drawRect([x - 4, 346, 76, 128], '#000', { radius: 9, opacity: 0.45 }),
      drawPanel([x, 350, 68, 120], switchColour, 7),
      drawRect([x, 410, 68, 60], 'url(#shade)', { opacity: 0.3 }),
      drawRect([x + 14, 354, 40, 12], '#d23a2c', { radius: 3 }),
    ]),
    [600, 1000].map(drawPinHoles),
    [458, 1142].map((x) => drawScrew([x, 525], 17)),
  ];
}

export function drawKitchenSocketBefore() {
  return drawDocument(LANDSCAPE, 2, [
    drawSplashback('#a39a82'),
    drawFaceplate('#e6dcc0', '#ddd2b2'),
    drawTexture(LANDSCAPE, 'grime', 0.45),
    drawSoot([1050, 560], 190),
    drawSoot([1062, 622], 80),
    drawPinHoles(1000),
    drawLine('M1080 636l22 30l-8 22l30 34l6 38M1142 542l18 40l-6 20l44 36', '#17100a', 4),
  ]);
}

export function drawKitchenSocketAfter() {
  return drawDocument(LANDSCAPE, 0.8, [
    drawSplashback('#e9e8e0'),
    drawFaceplate('#f7f7f5', '#fff'),
    drawEnclosure([880, 440, 240, 280], '#f0c020', { radius: 56, depth: 26 }),
    drawPanel([904, 474, 192, 200], '#1f2226', 30),
    [945, 1000, 1055].map((x) => [
      drawCircle([x, 530], 24, '#3dff84', 0.2),
      drawCircle([x, 530], 15, '#3be27a'),
      drawCircle([x - 3, 526], 6, '#e4ffee'),
    ]),
    drawText([1000, 600], 'CORRECT', 28, '#fff'),
    drawText([1000, 640], 'SOCKET TESTER', 17, '#aab0b6'),
  ]);
}
