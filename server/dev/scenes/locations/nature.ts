import { range } from 'es-toolkit';
import type { SeededRandom } from '../random.js';
import {
  buildPolygon,
  darkenColor,
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  mixColors,
  type Point,
} from '../svg.js';

const CLOUD_PATH = 'M-190 0q10-22 52-20 12-34 58-26 26-44 78-26 34 8 44 38 44-12 62 14 60-4 86 20Z';

export function drawSun(center: Point, radius: number, glowColor: string): string {
  return [
    drawGlow(center, [radius * 9, radius * 6], glowColor, 0.7),
    drawCircle(center, radius * 1.5, '#fffbe8', 0.22),
    drawCircle(center, radius, '#fffbe8'),
  ].join('');
}

export function drawClouds(random: SeededRandom, colors: string[]): string {
  return drawRepeated(7, (index) => {
    const y = random.getNumber(-620, -220);
    const scale = -y / 420;
    return drawGroup(
      `translate(${index * 270 - 820} ${y}) scale(${scale * random.pickItem([-1, 1])} ${scale * 0.7})`,
      drawGradient(CLOUD_PATH, colors, 0.7),
    );
  });
}

/** A mountain range across the horizon, up to `height` high. */
export function drawRidge(random: SeededRandom, height: number, colors: string[]): string {
  const phase = random.getNumber(0, 6);
  const crest = range(-900, 901, 45).map((x): Point => {
    const elevation =
      0.85 - 0.4 * Math.abs(Math.sin(x / 230 + phase)) + 0.13 * Math.sin(x / 410 + phase * 2);
    return [x, -height * (elevation + random.getNumber(-0.025, 0.025))];
  });
  return drawGradient(buildPolygon([[-900, 2], ...crest, [900, 2]]), colors);
}

/** A broadleaf tree about 6 m high, for `drawOnGround`. */
export function drawTree(random: SeededRandom, leafColor: string, trunkColor: string): string {
  const drawFoliage = (color: string, [x, y]: Point, spread: number): string =>
    drawRepeated(16, (index) => {
      const distance = spread * Math.sqrt(index / 16);
      const center: Point = [
        x + Math.cos(index * 2.4) * distance,
        y + Math.sin(index * 2.4) * distance * 0.85,
      ];
      return drawCircle(center, spread * random.getNumber(0.26, 0.44), color);
    });
  return [
    drawLine('M0 0V-380M0-220-70-340M0-260 70-370', trunkColor, 18),
    drawFoliage(darkenColor(leafColor, 0.2), [0, -430], 150),
    drawFoliage(leafColor, [-20, -460], 120),
    drawFoliage(mixColors(leafColor, '#fff6d0', 0.3), [-55, -495], 70),
  ].join('');
}

/** A conifer about 10 m high, for `drawOnGround`. */
export function drawPine(color: string, lightColor: string): string {
  const tiers = drawRepeated(7, (index) => {
    const [x, y] = [200 - index * 25, -150 - index * 110];
    const leftSide = `M0 ${y - 220}Q${-x * 0.35} ${y - 70} ${-x} ${y}`;
    return (
      drawShape(`${leftSide}Q0 ${y + 40} ${x} ${y}Q${x * 0.35} ${y - 70} 0 ${y - 220}Z`, color) +
      drawShape(`${leftSide}Q${-x * 0.1} ${y} 0 ${y - 220}Z`, lightColor, 0.2)
    );
  });
  return drawShape('M-18 0-12-200H12L18 0Z', darkenColor(color, 0.3)) + tiers;
}

/** A tuft of long leaves about 50 cm high, for `drawOnGround`. */
export function drawTuft(color: string): string {
  return drawRepeated(7, (index) =>
    drawGroup(
      `rotate(${index * 20 - 60})`,
      drawShape('M0 0Q-9-26 0-48 7-26 0 0Z', darkenColor(color, (index % 3) * 0.1)),
    ),
  );
}
