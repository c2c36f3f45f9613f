import {
  applyHaze,
  buildGroundStrip,
  buildWall,
  drawOnGround,
  drawRow,
  GROUND_PATH,
  SKY_PATH,
} from '../perspective.js';
import type { SeededRandom } from '../random.js';
import { drawGlow, drawGradient, drawGroup, drawLine, drawRepeated, drawShape } from '../svg.js';
import { drawClouds, drawRidge, drawSun, drawTree } from './nature.js';
import { drawBuildings, drawLamp } from './street.js';

const HAZE_COLOR = '#ffcfae';
const IRON_COLOR = '#33305c';

function drawBridge(): string {
  const color = '#d2566a';
  const drawSpan = (index: number): string =>
    drawGroup(
      `translate(${index * 480 - 1220})`,
      drawLine('M0-270Q240 70 480-270', color, 3.5),
      drawRepeated(20, (step) =>
        drawLine(`M${step * 24} -78V${-100 - 170 * (step / 10 - 1) ** 2}`, color, 1.2),
      ),
      drawLine('M-9 0V-276M9 0V-276M-9-262H9M-9-210H9M-9-150H9M-9-40H9', color, 6),
      drawLine('M0-76H480', color, 9),
    );
  const approach =
    drawLine('M-260-270Q-100-90 200-76H-260', color, 3.5) + drawLine('M-260-76H300', color, 9);
  return (
    drawRepeated(2, drawSpan) +
    approach +
    drawLine('M-269 0V-276M-251 0V-276m0 14h-18m0 52h18m0 60h-18', color, 6)
  );
}

function drawSailboat(): string {
  return [
    drawShape('M-220-70H240L170 0H-180Z', IRON_COLOR),
    drawShape('M0-100V-760Q-150-420-210-100Z', '#fff6ea'),
    drawShape('M24-100V-680Q190-380 220-100Z', '#ffd9c4'),
    drawGlow([0, 20], [280, 30], IRON_COLOR, 0.4),
  ].join('');
}

function drawWater(random: SeededRandom): string {
  const ripples = drawRepeated(150, (index) => {
    const y = random.getNumber(2, 20) ** 2;
    const x =
      index % 2 ? random.getNumber(-900, 0) : -520 + random.getNumber(-1, 1) * (50 + y * 0.5);
    return drawLine(
      `M${x} ${y}h${random.getNumber(14, 40 + y / 3)}`,
      '#fff0cf',
      1.5 + y / 70,
      index % 2 ? 0.25 : 0.7,
    );
  });
  return (
    drawGradient(GROUND_PATH, ['#ffc9a0', '#6fa3c4', '#2f6fa3', '#24548c', '#24548c', '#24548c']) +
    ripples
  );
}

function drawPromenade(): string {
  return [
    drawGradient(buildGroundStrip([-2, 300]), ['#ffd9b4', '#e9ac9a', '#b98590', '#85658a']),
    drawRepeated(14, (index) =>
      drawShape(buildGroundStrip([index * 0.7 - 1.7, index * 0.7 - 1.688]), IRON_COLOR, 0.14),
    ),
    drawRow({ count: 22, nearM: 1.9, spacingM: 1.2 }, (depthM) =>
      drawShape(buildGroundStrip([-2, 12], [depthM, depthM + 0.6]), '#fff0dc', 0.1),
    ),
    drawRow({ count: 60, nearM: 3.5, spacingM: 0.9 }, (depthM) =>
      drawOnGround(-2, depthM, drawLine('M0 0V-62', IRON_COLOR, 3.5)),
    ),
    ...[0.3, 0.58].map((heightM) =>
      drawShape(buildWall(-2, [heightM, heightM + 0.025]), IRON_COLOR),
    ),
  ].join('');
}

export function drawHarbour(random: SeededRandom): string {
  return [
    drawGradient(SKY_PATH, ['#4f63b8', '#9585cc', '#f2a0ac', '#ffc596', '#ffe6ac']),
    drawClouds(random, ['#f7b8c8', '#ffe0b8']),
    drawSun([-500, -170], 62, '#ffe9a8'),
    drawRidge(random, 90, ['#d99aae', '#fac4a8']),
    drawBridge(),
    drawWater(random),
    drawOnGround(-22, 90, drawSailboat()),
    drawOnGround(-23, 48, drawSailboat()),
    drawPromenade(),
    drawBuildings(random, 12, {
      wallColors: ['#ffd27d', '#f58f84', '#fff0dc', '#7fc4c9', '#f7b28a'],
      windowColors: ['#4a4a7c', '#4a4a7c', '#fff3c4'],
      roofColor: '#c2513f',
      hazeColor: HAZE_COLOR,
      floorCounts: [2, 3, 3, 4],
    }),
    drawRow({ count: 8, nearM: 17, spacingM: 13 }, (depthM) =>
      drawOnGround(
        9,
        depthM,
        drawTree(random, applyHaze('#a583e0', HAZE_COLOR, depthM), IRON_COLOR),
      ),
    ),
    drawRow({ count: 9, nearM: 10, spacingM: 7 }, (depthM) =>
      drawOnGround(4.2, depthM, drawLamp(applyHaze(IRON_COLOR, HAZE_COLOR, depthM * 2))),
    ),
    drawGlow([-300, -20], [900, 260], '#ffe2b0', 0.35),
  ].join('');
}
