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
} from '../shapes.js';
import { drawPlaster, drawSoot, drawSpeckles, drawTexture, drawWood } from '../surfaces.js';

const CIRCUITS = [
  ['Shower', 'B40'],
  ['Cooker', 'B32'],
  ['Kitchen', 'B32'],
  ['Sockets', 'B32'],
  ['Garage', 'B20'],
  ['Boiler', 'B16'],
  ['Lights', 'B6'],
  ['Lights', 'B6'],
  ['Alarms', 'B6'],
];
const FUSE_COLOURS = ['#c0392b', '#c0392b', '#2f6db5', '#e0b92c', '#e8e2d0', '#e8e2d0'];
const MODULE_WIDTH = 68;

function drawMeter() {
  const getRandom = createRandom(3);
  return [
    drawEnclosure([470, 1010, 270, 320], '#e4e5e0', { radius: 16, depth: 16 }),
    drawPanel([496, 1040, 218, 84], '#2d3230'),
    drawPanel([504, 1048, 202, 68], '#a4b296', 3),
    drawText([592, 1098], '04827.6', 42, '#1f2a1d'),
    drawText([686, 1108], 'kWh', 13),
    drawText([580, 1152], '230 V  50 Hz  20–100 A', 14),
    drawRepeated(30, (index) => drawRect([504 + index * 5, 1168, getRandom(1, 4), 34], '#26292c')),
    drawCircle([692, 1148], 6, '#e8402f'),
    drawPanel([674, 1168, 36, 36], '#3e78b8', 18),
    drawPanel([470, 1232, 270, 98], '#c8cac6', 12),
    drawScrew([605, 1282], 11),
  ];
}

function drawSupply() {
  const earthPath = 'M300 730V880Q300 930 330 960T350 1040';
  return [
    applyFilter('short-shadow', drawWood([170, 940, 880, 560], '#c09a68')),
    [
      [205, 975],
      [1015, 975],
      [205, 1465],
      [1015, 1465],
    ].map((point) => drawScrew(point, 9)),
    applyFilter(
      'short-shadow',
      drawTube('M640 1320V1360C640 1490 930 1500 930 1330V730', 28, 'greyCable'),
      drawTube('M695 1320V1350C695 1420 870 1430 870 1320V730', 28, 'greyCable'),
      drawTube('M520 1320V1360C520 1430 350 1440 350 1370', 28, 'greyCable'),
      drawTube('M575 1320V1370C575 1490 280 1500 280 1370', 28, 'greyCable'),
      drawTube(earthPath, 16, 'yellow'),
      drawLine(earthPath, '#23803a', 7, { dashes: '70 16' }),
      [520, 695].map((x) => drawFitting([x, 1350], [30, 26], 'brown')),
      [575, 640].map((x) => drawFitting([x, 1350], [30, 26], 'blue')),
      drawPanel([846, 860, 108, 20], '#f1f1ee'),
      drawFitting([320, 1050], [36, 130], 'brass', { angle: 90 }),
      drawRepeated(4, (index) => drawScrew([275 + index * 30, 1050], 8)),
    ),
    drawEnclosure([240, 1150, 150, 230], '#24262a', { radius: 12, depth: 14 }),
    drawPanel([256, 1172, 74, 180], '#34373c'),
    drawText([293, 1268], '100 A', 20, '#d7d9db'),
    drawScrew([360, 1264], 8),
    drawMeter(),
    drawEnclosure([830, 1050, 140, 210], '#efefeb', { radius: 10, depth: 12 }),
    drawText([900, 1096], 'ISOLATOR', 17),
    drawRect([860, 1120, 80, 76], '#3a3c3e', { radius: 4 }),
    drawFitting([900, 1138], [36, 88], 'red', { angle: 90 }),
    drawScrew([900, 1230], 7),
  ];
}

function drawBreaker([name, rating], index) {
  const x = 216 + index * MODULE_WIDTH;
  const centreX = x + MODULE_WIDTH / 2 - 1;
  return [
    drawPanel([x, 394, MODULE_WIDTH - 2, 48], '#fff', 1),
    drawText([centreX, 413], index + 1, 14, '#6a7076'),
    drawText([centreX, 433], name, 14),
    drawPanel([x, 466, MODULE_WIDTH - 2, 190], '#e7e8e6', 3),
    drawPanel([x + 19, 480, 28, 18], '#e9b824', 4),
    drawRect([x, 508, MODULE_WIDTH - 2, 4], '#2260bd'),
    drawText([centreX, 536], rating, 20),
    drawText([centreX, 552], '30 mA', 11, '#5b6066'),
    drawRect([x + 15, 566, 36, 72], '#7e8286', { radius: 4 }),
    drawRect([x + 15, 590, 36, 40], 'url(#shade)'),
    drawRect([x + 21, 622, 24, 9], '#d23a2c'),
    drawFitting([centreX, 580], [32, 48], 'blackPlastic', { angle: 90 }),
  ];
}

function drawMetalUnit() {
  return [
    drawEnclosure([510, -20, 170, 300], '#f2f2ef', { radius: 2, depth: 12 }),
    drawLine('M524 0V280M666 0V280', '#000', 2, { opacity: 0.12 }),
    [300, 870, 930].map((x) => drawFitting([x, 808], [48, 40], 'whitePlastic', { ribCount: 4 })),
    drawEnclosure([150, 320, 890, 460], '#f6f6f3', { radius: 16, depth: 24 }),
    drawRect([170, 340, 850, 60], 'url(#shade)', { opacity: 0.55 }),
    applyFilter(
      'short-shadow',
      drawShape('M168 342L118 206H1066L1022 342Z', '#d6d7d5'),
      drawPanel([116, 192, 952, 18], '#fbfbf9'),
    ),
    drawShape('M372 318L354 232H836L820 318Z', '#f7f7f2'),
    drawText([595, 254], 'CIRCUIT SCHEDULE', 15),
    drawLine('M380 268H812M383 282H809M386 296H806M389 308H803', '#7c8186', 3, { dashes: '46 9 18 12 70 14' }),
    [270, 920].map((x) => drawFitting([x, 342], [16, 80], 'steel', { angle: 90 })),
    drawRect([210, 460, 770, 202], '#2b2d30', { radius: 5 }),
    CIRCUITS.map(drawBreaker),
    drawPanel([830, 394, 144, 48], '#c42b22', 1),
    drawText([902, 425], 'MAIN SWITCH', 17, '#fff'),
    drawPanel([830, 466, 144, 190], '#e7e8e6', 3),
    drawText([902, 536], '100 A', 22),
    drawRect([850, 566, 104, 72], '#7e8286', { radius: 4 }),
    drawRect([850, 590, 104, 44], 'url(#shade)'),
    drawFitting([902, 582], [38, 120], 'red', { angle: 90 }),
    drawPanel([216, 692, 250, 58], '#f4cf27', 3),
    drawShape('M230 740L252 701L274 740Z', '#1c1c1c'),
    drawShape('M255 711L245 727H252L249 738L260 722H253Z', '#f4cf27'),
    drawText([368, 730], 'DANGER 230 V', 22),
    drawPanel([770, 692, 204, 58], '#2c8a4e', 3),
    drawText([872, 728], 'TESTED · PASS', 21, '#fff'),
    [180, 1010].map((x) => drawScrew([x, 560], 10)),
  ];
}

function drawFuseBox() {
  const getRandom = createRandom(11);
  const cableMaterials = ['greyCable', 'agedPlastic', 'blackPlastic'];
  const drawCable = (index) => {
    const path = `M${getRandom(180, 1000)} -20C${getRandom(200, 1000)} 170 ${getRandom(250, 850)} 200 ${320 + index * 62} 390`;
    return drawTube(path, getRandom(15, 25), cableMaterials[index % 3]);
  };
  const drawFuse = (colour, index) => {
    const x = 292 + index * 80;
    return [
      drawPanel([x, 480, 70, 190], colour, 4),
      drawRect([x + 12, 504, 62, 162], '#000', { radius: 8, opacity: 0.45 }),
      drawPanel([x + 6, 496, 58, 158], '#33211a', 8),
      [540, 610].map((y) => drawCircle([x + 35, y], 9, colour)),
    ];
  };

  return [
    drawSoot([560, 330], 150),
    applyFilter('short-shadow', drawWood([200, 345, 820, 470], '#7d5733')),
    applyFilter('short-shadow', drawRepeated(10, drawCable)),
    drawEnclosure([245, 385, 720, 380], '#d3c49c', { radius: 26, depth: 22 }),
    drawRect([278, 466, 498, 218], '#1b130e', { radius: 8 }),
    FUSE_COLOURS.map(drawFuse),
    drawPanel([290, 700, 470, 36], '#e9dfbf', 1),
    ['cooker', 'plugs', 'heater', 'shed', 'lights', '?'].map((name, index) =>
      drawText([327 + index * 80, 725], name, 19, '#35427a'),
    ),
    drawText([525, 440], 'SWITCH OFF BEFORE HANDLING FUSES', 21, '#5c4326'),
    drawPanel([812, 490, 110, 170], '#3a271d', 10),
    drawRect([846, 516, 42, 118], '#0e0907', { radius: 6 }),
    drawFitting([867, 606], [54, 38], 'agedPlastic', { angle: 90 }),
    drawText([867, 476], 'OFF', 20, '#5c4326'),
    drawText([867, 692], 'ON', 20, '#9b2a1d'),
    [
      [276, 418],
      [932, 418],
      [932, 734],
    ].map((point) => drawScrew(point, 10)),
    drawTexture([250, 390, 710, 370], 'grime', 0.6),
    drawSoot([415, 500], 85),
    drawSpeckles([1090, 210], [130, 230], '#3d3a2a', 500),
  ];
}

export function drawConsumerUnitBefore() {
  return drawDocument(PORTRAIT, -1.8, [drawPlaster(PORTRAIT, '#cfc2a2', 0.6), drawSupply(), drawFuseBox()]);
}

export function drawConsumerUnitAfter() {
  return drawDocument(PORTRAIT, -0.8, [drawPlaster(PORTRAIT, '#c9d0d2', 0.14), drawSupply(), drawMetalUnit()]);
}
