import {
  applyHaze,
  buildGroundStrip,
  buildWall,
  drawOnGround,
  drawRow,
  GROUND_PATH,
} from '../perspective.js';
import type { SeededRandom } from '../random.js';
import {
  darkenColor,
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  type Point,
} from '../svg.js';

export const FESTIVE_COLORS = ['#ff5a5f', '#ffc93c', '#19c39a', '#3d8bfd', '#fff6e8', '#b57bff'];

const SKIN_COLORS = ['#f2c2a2', '#e3a57c', '#b87850', '#7d4a30'];
const SPECTATOR_ARMS = [
  'M-18-128-34-156-38-188M18-128 34-156 40-186',
  'M-18-128-28-98-6-112M18-128 36-150 30-184',
  'M-18-128-26-98 0-116 26-98 18-128',
];

interface BuildingStyle {
  wallColors: string[];
  windowColors: string[];
  roofColor: string;
  hazeColor: string;
  floorCounts: number[];
}

/** Draws the buildings along one side of the course, with their facades at `xM`. */
export function drawBuildings(random: SeededRandom, xM: number, style: BuildingStyle): string {
  return drawRow({ count: 16, nearM: 18, spacingM: 9 }, (depthM, index) => {
    const floorCount = random.pickItem(style.floorCounts);
    const heightM = floorCount * 3 + 1;
    const wallColor = style.wallColors[index % style.wallColors.length]!;
    const drawPart = (path: string, color: string): string =>
      drawShape(path, applyHaze(color, style.hazeColor, depthM));
    const windows = drawRepeated(floorCount * 3, (windowIndex) => {
      const bottomM = Math.floor(windowIndex / 3) * 3 + 1.3;
      const nearM = depthM + 1 + (windowIndex % 3) * 2.7;
      return drawPart(
        buildWall(xM, [bottomM, bottomM + 1.7], [nearM, nearM + 1.5]),
        random.pickItem(style.windowColors),
      );
    });
    return [
      drawOnGround(
        xM,
        depthM,
        drawPart(`M0 0V${-heightM * 100}h${Math.sign(xM) * 1200}V0Z`, darkenColor(wallColor, 0.16)),
      ),
      drawPart(buildWall(xM, [0, heightM], [depthM, depthM + 9]), wallColor),
      drawPart(buildWall(xM, [heightM - 0.5, heightM], [depthM, depthM + 9]), style.roofColor),
      windows,
    ].join('');
  });
}

/** Distant towers across the horizon, up to `maxHeight` high. */
export function drawSkyline(
  random: SeededRandom,
  maxHeight: number,
  colors: string[],
  windowColor: string,
): string {
  return drawRepeated(26, (index) => {
    const height = random.getNumber(0.35, 1) * maxHeight;
    const roof = random.pickItem(['h60', 'h12v-20h36v20h12', 'h20l10-60 10 60h20', 'l60-22']);
    const windows = drawRepeated(Math.floor(height / 20) * 4, (windowIndex) =>
      drawShape(
        `M${8 + (windowIndex % 4) * 12} ${10 - height + Math.floor(windowIndex / 4) * 20}h7v10h-7Z`,
        windowColor,
        random.pickItem([0.05, 0.1, 0.3, 0.8]),
      ),
    );
    return drawGroup(
      `translate(${index * 70 - 910 + random.getNumber(-14, 14)})`,
      drawGradient(`M0 2V${-height}${roof}V2Z`, colors),
      windows,
    );
  });
}

export function drawRoad(colors: string[], markingColor: string): string {
  const dashes = drawRow({ count: 24, nearM: 1.6, spacingM: 2 }, (depthM) =>
    [-1, 1]
      .map((xM) =>
        drawShape(
          buildGroundStrip([xM - 0.04, xM + 0.04], [depthM, depthM + 1]),
          markingColor,
          0.7,
        ),
      )
      .join(''),
  );
  return drawGradient(GROUND_PATH, colors) + dashes;
}

function drawSpectator(random: SeededRandom): string {
  const coatColor = random.pickItem(FESTIVE_COLORS);
  const skinColor = random.pickItem(SKIN_COLORS);
  return drawGroup(
    `scale(${random.getNumber(0.88, 1.04)})`,
    drawLine('M-9 0V-80H9V0', '#2b3150', 15),
    drawLine(random.pickItem(SPECTATOR_ARMS), skinColor, 9),
    drawShape('M-19-76-24-126Q-22-138 0-140 22-138 24-126L19-76Z', coatColor),
    drawCircle([0, -158], 13, random.pickItem(['#20141a', '#5a2c1a', '#c98f45'])),
    drawCircle([0, -152], 11, skinColor),
  );
}

/** Draws cheering spectators behind a barrier at `xM`. */
export function drawCrowd(
  random: SeededRandom,
  xM: number,
  barrierColors: [string, string],
): string {
  const spectators = drawRow({ count: 70, nearM: 6.5, spacingM: 0.5 }, (depthM) =>
    drawOnGround(xM + Math.sign(xM) * random.getNumber(0.3, 1.6), depthM, drawSpectator(random)),
  );
  const barrier = drawRow({ count: 50, nearM: 4, spacingM: 1.6 }, (depthM, index) =>
    drawShape(buildWall(xM, [0.03, 0.95], [depthM, depthM + 1.55]), barrierColors[index % 2]!),
  );
  return spectators + barrier;
}

/** Hangs a cable across the course, with an ornament drawn at the origin every 40 cm. */
export function drawGarland(depthM: number, drawOrnament: (index: number) => string): string {
  const ornaments = drawRepeated(31, (index) => {
    const x = index * 40 - 600;
    return drawGroup(`translate(${x} ${-340 - (x / 600) ** 2 * 100})`, drawOrnament(index));
  });
  return drawOnGround(
    0,
    depthM,
    drawLine('M-600-440Q0-240 600-440', '#2b2848', 1.5, 0.6),
    ornaments,
  );
}

/** A street lamp about 4 m high, for `drawOnGround`. */
export function drawLamp(postColor: string): string {
  const center: Point = [0, -372];
  return [
    drawShape('M-9 0-4-70-3-350H3L4-70 9 0ZM-19-390 0-410 19-390Z', postColor),
    drawGlow(center, [70, 70], '#ffe2a0', 0.7),
    drawShape('M-9-350-15-390H15L9-350Z', '#fff6d6'),
  ].join('');
}
