import { applyHaze, buildGroundStrip, drawOnGround, drawRow, SKY_PATH } from '../perspective.js';
import type { SeededRandom } from '../random.js';
import {
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawMirrored,
  drawRepeated,
  drawShape,
} from '../svg.js';
import { drawClouds, drawSun, drawTree } from './nature.js';
import {
  drawBuildings,
  drawCrowd,
  drawGarland,
  drawRoad,
  drawSkyline,
  FESTIVE_COLORS,
} from './street.js';

const SIDES = [-1, 1];
const DAY_HAZE_COLOR = '#e6f0f4';
const NEON_COLORS = ['#ff4fa3', '#39d8ff', '#ffc861', '#a06bff'];

function drawDayStreet(random: SeededRandom, leafColors: string[], barrierColor: string): string {
  const drawSide = (side: number): string =>
    drawBuildings(random, side * 13, {
      wallColors: ['#e8b796', '#f7e6cf', '#c9806b', '#dfe5ee'],
      windowColors: ['#55759e', '#7fa6cc'],
      roofColor: '#fff8ec',
      hazeColor: DAY_HAZE_COLOR,
      floorCounts: [3, 4, 5],
    }) +
    drawRow({ count: 10, nearM: 14, spacingM: 7 }, (depthM) =>
      drawOnGround(
        side * 8,
        depthM,
        drawTree(random, applyHaze(random.pickItem(leafColors), DAY_HAZE_COLOR, depthM), '#5c4450'),
      ),
    );
  return [
    drawGradient(SKY_PATH, ['#2f8be0', '#7cc2f2', '#cfeaf7', '#fff4dc']),
    drawClouds(random, ['#ffffff', '#eaf4fc']),
    drawSkyline(random, 400, ['#8fb6dc', DAY_HAZE_COLOR], '#f2f9ff'),
    drawRoad(['#e4dcd8', '#9598ae', '#6a708f', '#4b5173'], '#fff8e6'),
    ...SIDES.map(drawSide),
    ...SIDES.map((side) => drawCrowd(random, side * 3.8, [barrierColor, '#f7f5ee'])),
    drawGlow([-100, -40], [620, 300], '#fff6dc', 0.5),
  ].join('');
}

export function drawAvenue(random: SeededRandom): string {
  const drawFlag = (index: number): string =>
    drawShape('M-15 0H15L0 36Z', FESTIVE_COLORS[index % FESTIVE_COLORS.length]!);
  return (
    drawDayStreet(random, ['#ffb42e', '#f5822e', '#e8c93c'], '#2563d8') +
    drawRow({ count: 3, nearM: 8, spacingM: 6 }, (depthM) => drawGarland(depthM, drawFlag))
  );
}

function drawFinishArch(): string {
  const checkers = drawRepeated(56, (index) => {
    const [column, row] = [Math.floor(index / 2), index % 2];
    return drawShape(
      `M${column * 16 - 224} ${row * 16 - 326}h16v16h-16Z`,
      (column + row) % 2 ? '#0a2a1c' : 'white',
    );
  });
  const outline = 'M-290-20V-250Q-290-310-230-310H230Q290-310 290-250V-20';
  return [
    drawLine(outline, '#00884c', 62),
    drawGroup('translate(-5 -4)', drawLine(outline, '#0cc070', 46)),
    drawMirrored(
      drawShape('M259-190h62v14h-62ZM259-166h62v6h-62Z', 'white', 0.9),
      drawShape('M254-30h72V12h-72Z', '#0a2a1c'),
    ),
    checkers,
  ].join('');
}

export function drawFinish(random: SeededRandom): string {
  const confetti = drawRepeated(260, () =>
    drawGroup(
      `translate(${random.getNumber(-900, 900)} ${random.getNumber(-760, 420)}) rotate(${random.getNumber(0, 180)}) scale(${random.getNumber(0.4, 1.3)})`,
      drawShape('M-9-4H9L7 4H-11Z', random.pickItem(FESTIVE_COLORS)),
    ),
  );
  return [
    drawDayStreet(random, ['#a583e0', '#c79af0', '#f3a6cf'], '#00a85e'),
    drawGradient(buildGroundStrip([-2.3, 2.3], [1.3, 14]), ['#6db4f2', '#2a6fd6', '#1c479e']),
    drawShape(buildGroundStrip([-2.6, 2.6], [7, 7.8]), 'white', 0.9),
    drawOnGround(0, 7.5, drawFinishArch()),
    confetti,
  ].join('');
}

export function drawNightCity(random: SeededRandom): string {
  const drawBulb = (): string =>
    drawGlow([0, 6], [24, 24], '#ffb84d', 0.6) + drawCircle([0, 6], 5, '#fff3cf');
  const reflections = drawRepeated(30, (index) =>
    drawGlow(
      [index * 62 - 900, random.getNumber(120, 300)],
      [random.getNumber(14, 44), random.getNumber(140, 300)],
      random.pickItem(NEON_COLORS),
      0.34,
    ),
  );
  const drawLight = (maxY: number, radius: number, color: string, opacity: number): string =>
    drawCircle(
      [random.getNumber(-900, 900), random.getNumber(maxY - 400, maxY)],
      radius * random.getNumber(0.4, 1),
      color,
      opacity,
    );
  return [
    drawGradient(SKY_PATH, ['#0a0d33', '#1f1a5e', '#5b2a8c', '#f0609a']),
    drawRepeated(90, () => drawLight(-360, 2.4, 'white', 0.8)),
    drawSun([-560, -480], 36, '#5a55c4'),
    drawSkyline(random, 460, ['#33277a', '#a0479c'], '#ffb8e0'),
    drawSkyline(random, 300, ['#15144a', '#3d2272'], '#ffd88a'),
    drawRoad(['#7a3a92', '#261c5c', '#141238', '#0c0c28'], '#c8b8ff'),
    reflections,
    ...SIDES.map((side) => drawCrowd(random, side * 4.4, ['#d6338a', '#2a1f6e'])),
    drawShape('M-900-760H900V900H-900Z', '#1a1060', 0.25),
    drawGlow([0, -10], [520, 200], '#ff7ab8', 0.5),
    drawRow({ count: 4, nearM: 8, spacingM: 5 }, (depthM) => drawGarland(depthM, drawBulb)),
    drawRepeated(36, () => drawLight(60, 34, random.pickItem(NEON_COLORS), 0.22)),
  ].join('');
}
