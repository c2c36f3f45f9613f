import { applyHaze, drawOnGround, drawRow, GROUND_PATH, SKY_PATH } from '../perspective.js';
import type { SeededRandom } from '../random.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawRepeated,
} from '../svg.js';
import { drawClouds, drawPine, drawRidge, drawSun, drawTuft } from './nature.js';

const TRAIL_PATH =
  'M60 0C-160 30 10 60-190 130-460 230-700 420-900 760V900H900V760C720 420 420 260 260 150 150 70-40 40 76 0Z';
const MIST_COLOR = '#d8efd0';

/** Draws a winding trail with pebbles on it and plants beside it. */
function drawTrail(
  random: SeededRandom,
  soilColors: string[],
  plantColors: string[],
  flowerColor: string,
): string {
  const pebbles = drawRow({ count: 70, nearM: 1.9, spacingM: 0.09 }, (depthM) =>
    drawOnGround(
      random.getNumber(-1.1, 1.1),
      depthM,
      drawEllipse([0, 0], [random.getNumber(1, 4), 0.8], random.pickItem(soilColors)),
      drawGlow([20, 0], [30, 3], '#fff2c0', 0.2),
    ),
  );
  const plants = drawRow({ count: 130, nearM: 2.4, spacingM: 0.11 }, (depthM, index) => {
    const flowers = drawRepeated(3, () =>
      drawCircle([random.getNumber(-30, 30), random.getNumber(-54, -30)], 3, flowerColor),
    );
    const plant = drawGroup(
      `scale(${random.getNumber(0.45, 0.9)})`,
      drawTuft(random.pickItem(plantColors)),
      index % 3 ? '' : flowers,
    );
    return drawOnGround(
      (index % 2 ? 1 : -1) * random.getNumber(1.5, 0.6 + depthM * 0.55),
      depthM,
      plant,
    );
  });
  return drawGradient(TRAIL_PATH, soilColors) + pebbles + plants;
}

export function drawForest(random: SeededRandom): string {
  const pines = drawRow({ count: 70, nearM: 13, spacingM: 2.4 }, (depthM, index) =>
    drawOnGround(
      (index % 2 ? 1 : -1) * (6 + depthM * random.getNumber(0.05, index < 6 ? 0.12 : 0.45)),
      depthM,
      drawPine(
        applyHaze(random.pickItem(['#0b4a44', '#12604a']), '#a5d8c4', depthM * 1.3),
        '#e8f7a0',
      ),
    ),
  );
  const sunbeams = drawRepeated(5, (index) =>
    drawGroup(
      `translate(-250 -430) rotate(${14 - index * 17})`,
      drawGradient('M0 0-60 1000H60Z', ['#fff8d0', '#fff8d000'], 0.3),
    ),
  );
  return [
    drawGradient(SKY_PATH, ['#58b4cf', '#b4e2dc', '#fff3c8', '#fff3c8']),
    drawClouds(random, ['#ffffff', '#fdf6dc']),
    drawSun([-250, -430], 46, '#fff6c4'),
    drawRidge(random, 420, ['#f6fbff', '#8fb8d0', '#a9d0d2', MIST_COLOR]),
    drawRidge(random, 220, ['#5fa3a4', MIST_COLOR]),
    drawGradient(GROUND_PATH, ['#c4e09a', '#5fa85a', '#2b7a4c', '#14503e']),
    pines,
    drawTrail(
      random,
      ['#f7e2b0', '#d9a873', '#a8744f', '#7a5040'],
      ['#2f8f55', '#6cbb55', '#1c6b4a'],
      '#fff3b8',
    ),
    sunbeams,
  ].join('');
}

export function drawCanyon(random: SeededRandom): string {
  return [
    drawGradient(SKY_PATH, ['#2f7f9e', '#8fc0b8', '#ffd59a', '#ffab6b']),
    drawClouds(random, ['#fff0d8', '#ffc99a']),
    drawSun([-360, -300], 70, '#ffe2a0'),
    drawRidge(random, 340, ['#d9808a', '#ffbf94']),
    drawRidge(random, 220, ['#c2565c', '#f7a070']),
    drawRidge(random, 100, ['#96394c', '#e0805c']),
    drawGradient(GROUND_PATH, ['#f0a068', '#c9603f', '#8c3a3c']),
    drawTrail(
      random,
      ['#ffdcae', '#f0ac78', '#c97a58'],
      ['#4f8f7c', '#7fae84', '#356b66'],
      '#ffd24a',
    ),
  ].join('');
}
