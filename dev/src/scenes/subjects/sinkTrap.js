import { drawDocument, LANDSCAPE } from '../drawDocument.js';
import {
  applyFilter,
  drawCircle,
  drawEllipse,
  drawFitting,
  drawLine,
  drawPanel,
  drawRect,
  drawRepeated,
  drawScrew,
  drawShape,
  drawTube,
  drawValve,
} from '../shapes.js';
import { drawSpeckles, drawTexture, drawWaterStain } from '../surfaces.js';

function drawCabinet(colour, grimeOpacity) {
  return [
    drawRect(LANDSCAPE, colour),
    drawShape('M0 0H190V900L0 1130Z', '#1c1710', 0.3),
    drawShape('M1600 0H1420V900L1600 1130Z', '#1c1710', 0.1),
    drawShape('M190 0H1420V900H190Z', '#1c1710', 0.18),
    applyFilter(
      'defocus',
      drawLine('M190 0V900H1420V0M190 900L0 1130M1420 900L1600 1130', '#1c1710', 14, { opacity: 0.4 }),
    ),
    drawLine('M190 0V900H1420V0M190 900L0 1130M1420 900L1600 1130', '#1c1710', 2, { opacity: 0.5 }),
    drawRepeated(6, (index) => drawEllipse([1470, 380 + index * 70], [4, 7], '#3a3024')),
    applyFilter(
      'short-shadow',
      drawPanel([70, 520, 52, 150], '#aeb3b7'),
      drawFitting([60, 595], [48, 150], 'steel', { angle: 90 }),
      drawScrew([96, 542], 9),
      drawScrew([96, 650], 9),
    ),
    drawTexture(LANDSCAPE, 'grime', grimeOpacity),
    drawRect([0, 0, 1600, 520], 'url(#shade)'),
  ];
}

function drawSupplyPipes(pipeMaterial) {
  const drawSupply = (x, leverMaterial) => {
    const hosePath = `M${x} 560C${x} 400 ${x - 90} 330 ${x - 40} 180S${x + 40} 40 ${x + 40} 0`;
    return [
      drawEllipse([x, 940], [30, 11], '#1a140d'),
      drawTube(`M${x} 640V944`, 30, pipeMaterial),
      drawTube(hosePath, 28, 'steel'),
      drawLine(hosePath, '#1d2023', 27, { opacity: 0.35, dashes: '2 4' }),
      drawFitting([x, 560], [36, 56], 'steel'),
      drawValve([x, 640], 'steel', leverMaterial),
      drawFitting([x, 820], [50, 22], 'whitePlastic'),
    ];
  };
  return applyFilter('long-shadow', drawSupply(320, 'red'), drawSupply(440, 'blue'));
}

function drawWaste(material) {
  const nutOptions = { ribCount: 13 };
  return applyFilter(
    'long-shadow',
    drawEllipse([1462, 500], [34, 74], '#1a140d'),
    drawTube('M720 280V650A125 125 0 0 0 970 650V590Q970 490 1070 490L1470 500', 104, material),
    drawTube('M740 410Q880 400 1000 330T1130 120', 40, material),
    drawLine('M830 398Q920 378 1000 330T1130 120', '#000', 40, { opacity: 0.2, dashes: '4 8' }),
    drawFitting([720, 410], [112, 90], material),
    drawShape('M370 -20H1120L1090 130Q1070 226 950 232L720 246L540 232Q420 226 400 130Z', 'url(#steel)'),
    drawShape('M370 -20H1120L1090 130Q1070 226 950 232L720 246L540 232Q420 226 400 130Z', 'url(#shade)'),
    drawShape('M760 40H980L968 150H756Z', '#1e2022', 0.85),
    drawFitting([720, 250], [220, 22], 'blackPlastic'),
    drawFitting([720, 278], [190, 38], material),
    drawFitting([720, 330], [140, 54], material, nutOptions),
    drawFitting([720, 570], [140, 60], material, nutOptions),
    drawFitting([970, 630], [140, 60], material, nutOptions),
    drawFitting([1130, 492], [140, 60], material, { ...nutOptions, angle: 91 }),
  );
}

function drawDrip([x, y]) {
  return [
    drawShape(`M${x} ${y}c4 16 12 22 12 31a12 12 0 0 1 -24 0c0 -9 8 -15 12 -31`, '#cfe6ee', 0.75),
    drawCircle([x - 4, y + 29], 3.5, '#fff'),
  ];
}

function drawDripBowl() {
  return [
    applyFilter(
      'long-shadow',
      drawShape('M620 960L660 1080Q845 1150 1030 1080L1070 960Z', 'url(#red)'),
      drawEllipse([845, 960], [236, 62], '#d8564a'),
    ),
    drawEllipse([845, 961], [220, 52], '#6d1712'),
    drawEllipse([845, 978], [186, 35], '#6b5a48'),
    [130, 80, 34].map((radius) =>
      drawLine(`M${845 - radius} 978a${radius} ${radius / 5.5} 0 1 0 0 -0.1`, '#e8f1f2', 2, { opacity: 0.4 }),
    ),
  ];
}

export function drawSinkTrapBefore() {
  return drawDocument(LANDSCAPE, -1.7, [
    drawCabinet('#e2d9c2', 0.6),
    drawWaterStain([860, 1050], [560, 130], '#5d3a14'),
    drawWaterStain([1130, 780], [230, 130], '#5d3a14'),
    drawSpeckles([1370, 860], [190, 170], '#23261a', 1100),
    drawSpeckles([240, 890], [130, 80], '#23261a', 350),
    drawSupplyPipes('oldCopper'),
    drawSpeckles([440, 706], [22, 40], '#7cc7ad', 90),
    drawWaste('agedPlastic'),
    [0, 1, 2].map((index) =>
      drawFitting([722 + index * 3, 622 + index * 22], [114, 30], 'blackPlastic', { angle: 4 - index * 9 }),
    ),
    drawSpeckles([850, 796], [90, 26], '#4d3a17', 380),
    drawSpeckles([970, 672], [52, 20], '#f2efdf', 200),
    drawLine('M812 738l14 22l-6 14l18 20l4 32', '#20160a', 4),
    drawDripBowl(),
    [
      [843, 818],
      [845, 890],
    ].map(drawDrip),
  ]);
}

export function drawSinkTrapAfter() {
  return drawDocument(LANDSCAPE, -0.6, [
    drawCabinet('#ece7dc', 0.08),
    drawSupplyPipes('copper'),
    drawWaste('whitePlastic'),
  ]);
}
