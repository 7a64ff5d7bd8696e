import { drawDocument, LANDSCAPE } from '../drawDocument.js';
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
  drawShape,
  drawText,
  drawTube,
} from '../shapes.js';
import { drawPlaster, drawSpeckles, drawTexture, drawWallTiles, drawWaterStain, drawWood } from '../surfaces.js';

const SPALL_PATH = 'M900 560L1010 520L1130 570L1230 640L1250 760L1160 820L1030 790L930 700Z';

function drawWindow() {
  const getRandom = createRandom(8);
  const leafColours = ['#4f7a36', '#7fa548', '#33582c', '#b3c96c'];
  const drawFoliage = (index) =>
    drawCircle([getRandom(0, 540), getRandom(230, 430)], getRandom(14, 44), leafColours[index % 4], 0.85);
  return [
    drawRect([0, 0, 600, 450], 'url(#sky)'),
    applyFilter('defocus', drawRepeated(120, drawFoliage)),
    applyFilter(
      'short-shadow',
      drawPanel([240, -10, 54, 440], '#f4f4f1', 2),
      drawPanel([548, -10, 62, 480], '#f4f4f1', 2),
      drawPanel([-10, 410, 620, 60], '#f4f4f1', 2),
    ),
    drawLine('M0 409H239V0M295 0V409H547V0', '#24272a', 4),
    applyFilter(
      'short-shadow',
      drawFitting([267, 230], [24, 54], 'steel'),
      drawFitting([267, 285], [15, 100], 'steel'),
    ),
    drawShape('M610 0H660V486L610 466Z', '#f6f1e4'),
    drawEnclosure([-10, 470, 710, 32], '#fafaf7', { radius: 10, depth: 8 }),
  ];
}

function drawRoomFittings() {
  return [
    drawWood([0, 1090, 1600, 50], '#b98a55'),
    drawWood([0, 1141, 1600, 60], '#c79a62'),
    drawRect([0, 1090, 1600, 40], 'url(#shade)', { opacity: 0.6 }),
    drawPanel([0, 990, 1600, 100], '#f1f0ea', 0),
    drawRect([0, 1008, 1600, 14], 'url(#shade)', { opacity: 0.4 }),
    drawWindow(),
    applyFilter(
      'short-shadow',
      drawTube('M570 890H640V1112', 18, 'copper'),
      drawFitting([640, 890], [32, 54], 'steel'),
      drawFitting([640, 836], [46, 70], 'whitePlastic', { ribCount: 6 }),
    ),
    drawEnclosure([-10, 600, 590, 320], '#f3f3ef', { radius: 12, depth: 16 }),
    drawRepeated(15, (index) =>
      drawRect([4 + index * 38, 628, 22, 264], 'url(#whitePlastic)', { radius: 11, opacity: 0.75 }),
    ),
    applyFilter(
      'short-shadow',
      drawPanel([1330, 250, 110, 110], '#f6f6f2', 9),
      drawPanel([1371, 283, 28, 44], '#fff', 3),
    ),
  ];
}

function drawCrack([startX, startY], [endX, endY], startWidth) {
  const getRandom = createRandom(startX + endY);
  const segmentCount = 46;
  const angle = Math.atan2(endY - startY, endX - startX);
  let previousPoint = [startX, startY];
  let drift = 0;
  return drawRepeated(segmentCount, (index) => {
    const progress = (index + 1) / segmentCount;
    drift = drift * 0.85 + getRandom(-1, 1) * (4 + startWidth);
    const point = [
      startX + (endX - startX) * progress + drift * Math.sin(angle),
      startY + (endY - startY) * progress - drift * Math.cos(angle),
    ];
    const path = `M${previousPoint}L${point}Z`;
    const width = startWidth * (1.1 - progress) * getRandom(0.6, 1.3);
    previousPoint = point;
    return `<g transform="translate(-1 3)">${drawLine(path, '#fffaf0', width + 1, { opacity: 0.6 })}</g>${drawLine(path, '#2a2018', width)}`;
  });
}

function drawExposedBrick() {
  const box = [860, 480, 440, 380];
  return [
    applyFilter('ragged', drawLine(SPALL_PATH, '#6f6350', 50), drawLine(SPALL_PATH, '#cdb49c', 45)),
    `<mask id="spall">${applyFilter('ragged', drawShape(SPALL_PATH, '#fff'))}</mask><g mask="url(#spall)">`,
    drawWallTiles(box, { tileWidth: 130, colour: '#a85a3a', groutColour: '#b3a48c' }),
    drawRepeated(3, () => drawTexture(box, 'plaster', 1)),
    drawSpeckles([1080, 670], [220, 170], '#d8c9b0', 700),
    applyFilter('defocus', drawLine('M930 700L900 560L1010 520L1130 570L1230 640', '#140c06', 40, { opacity: 0.7 })),
    '</g>',
  ];
}

function drawRuler() {
  const ticks = drawRepeated(41, (index) => drawLine(`M${12 + index * 6} 0v${index % 5 ? 10 : 19}`, '#1c1c1c', 1.4));
  const numbers = drawRepeated(5, (index) => drawText([12 + index * 60, 38], index * 10, 14));
  return applyFilter(
    'short-shadow',
    `<g transform="translate(740 610) rotate(-68)">${drawPanel([0, 0, 266, 48], '#f2cb2a', 3)}${ticks}${numbers}</g>`,
  );
}

export function drawCrackedWallBefore() {
  return drawDocument(LANDSCAPE, 1.2, [
    drawPlaster(LANDSCAPE, '#e6dac0', 0.4),
    drawWaterStain([1380, 960], [300, 190], '#7a5a28'),
    drawCrack([900, 560], [1240, 60], 6),
    drawCrack([1020, 760], [880, 990], 4),
    drawCrack([1220, 680], [1560, 560], 4),
    drawExposedBrick(),
    drawCrack([680, 480], [1480, 990], 14),
    drawRoomFittings(),
    drawRuler(),
    drawSpeckles([1100, 1116], [240, 22], '#efe6d2', 600),
  ]);
}

export function drawCrackedWallAfter() {
  return drawDocument(LANDSCAPE, 0.5, [
    drawPlaster(LANDSCAPE, '#b4c4b0', 0.05),
    applyFilter(
      'defocus',
      drawShape('M820 250L1010 330V800L820 690ZM1045 345L1250 430V940L1045 820Z', '#fff4d0', 0.42),
    ),
    drawRoomFittings(),
    applyFilter(
      'long-shadow',
      drawFitting([1300, 1030], [190, 200], 'steel'),
      drawFitting([1300, 1036], [191, 136], 'whitePlastic'),
      drawRect([1205, 1056, 190, 40], '#8fa88b', { opacity: 0.85 }),
      drawFitting([1300, 930], [200, 14], 'steel'),
      drawText([1300, 1030], 'MATT', 36),
      drawShape('M1230 937h60v14q-8 4 -10 30q-6 10 -11 0q-2 -26 -16 -24t-23 -8Z', '#a3b89f'),
      drawFitting([1390, 912], [20, 150], 'brown', { angle: 90 }),
      drawFitting([1300, 908], [30, 44], 'steel', { angle: 90 }),
      drawFitting([1246, 908], [30, 66], 'blackPlastic', { angle: 90, ribCount: 5 }),
    ),
  ]);
}
