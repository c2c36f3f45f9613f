/** Head coordinates: the origin is between the eyes, and the head is about 105 units high. */
import type { Person } from './people.js';
import {
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawMirrored,
  drawShape,
  mixColors,
} from './svg.js';

const PROPORTION_RANGES = {
  jawWidth: [26, 32],
  chinY: [52, 58],
  eyeX: [14, 17],
  eyeWidth: [6.8, 8.4],
  eyeHeight: [4, 6],
  eyeTiltDeg: [-6, 4],
  browY: [-12, -7.5],
  browArch: [1, 5],
  browThickness: [1.8, 4.4],
  noseY: [15, 21],
  noseWidth: [5.5, 9.5],
  mouthWidth: [11, 16],
  smileHeight: [1.8, 4],
  mouthOpening: [0, 8],
  lipThickness: [1.6, 4.2],
  lipTint: [0.25, 0.7],
  upperLipLength: [10.5, 14],
  browSlope: [-2.5, 3],
  lashThickness: [0.8, 2],
  eyeShadow: [0.08, 0.45],
  noseShadow: [0.05, 0.4],
  creaseShadow: [0, 0.26],
} as const;

type Proportions = Record<keyof typeof PROPORTION_RANGES, number>;

const SKIN_SHADOW_COLOR = '#4a1610';
const LASH_COLOR = '#22120f';

function parseProportions(faceShape: string): Proportions {
  const entries = Object.entries(PROPORTION_RANGES).map(([name, [min, max]], index) => [
    name,
    min + ((max - min) * Number(faceShape[index])) / 9,
  ]);
  return Object.fromEntries(entries) as Proportions;
}

export function buildFaceOutline(person: Person): string {
  const { jawWidth: x, chinY: y } = parseProportions(person.faceShape);
  return `M-36-12C-38-62 38-62 36-12C37 8 ${x + 6} 22 ${x} 33C${x - 6} 44 12 ${y} 0 ${y}S${6 - x} 44 ${-x} 33C${-x - 6} 22-37 8-36-12Z`;
}

function drawEye(
  { eyeColor }: Person,
  {
    eyeX,
    eyeWidth: x,
    eyeHeight: y,
    eyeTiltDeg,
    eyeShadow,
    lashThickness,
    creaseShadow,
  }: Proportions,
): string {
  const upperLid = `M${-x} 1C${-x / 2} ${-y} ${x / 2} ${-y} ${x} 0.5`;
  const outline = `${upperLid}C${x / 2} ${y * 0.7} ${-x / 2} ${y * 0.65} ${-x} 1Z`;
  return drawGroup(
    `translate(${eyeX} 0) rotate(${eyeTiltDeg})`,
    drawGlow([-1, -2], [15, 10], SKIN_SHADOW_COLOR, eyeShadow),
    drawLine('M-6 5q7 4 14-1', SKIN_SHADOW_COLOR, 1.2, creaseShadow),
    drawClipped(
      [outline],
      drawShape(outline, '#f6eeea'),
      drawCircle([0, -0.3], 3.6, eyeColor),
      drawCircle([0, -0.3], 1.8, LASH_COLOR),
      drawLine(upperLid, LASH_COLOR, 3.4, 0.25),
    ),
    drawLine(upperLid, LASH_COLOR, lashThickness),
    drawGroup('translate(0 -2.4)', drawLine(upperLid, SKIN_SHADOW_COLOR, 0.6, 0.35)),
  );
}

function drawBrow(
  { hairColor }: Person,
  { eyeX, browY, browArch, browThickness, browSlope }: Proportions,
): string {
  const path = `M${eyeX - 10} ${browY + 1.5}q12 ${-browArch - 1} 21 ${browSlope}q-6 ${-browArch - browThickness - 2} -20.5 ${-browThickness - browSlope}Z`;
  return drawShape(path, mixColors(hairColor, LASH_COLOR, 0.35), 0.92);
}

function drawNose({ noseY: y, noseWidth: x, noseShadow }: Proportions): string {
  return [
    drawGlow([5, y / 2], [5, y * 0.8], SKIN_SHADOW_COLOR, noseShadow),
    drawGlow([1, y + 2.5], [x + 3, 4], SKIN_SHADOW_COLOR, noseShadow + 0.12),
    drawGlow([-0.8, y / 2], [3.4, y * 0.7], 'white', 0.2),
    drawGlow([-0.6, y - 3], [4.5, 3.6], 'white', 0.22),
    drawMirrored(
      drawLine(`M${x - 1.2} ${y - 4}q3 4 0 5.6`, SKIN_SHADOW_COLOR, 0.9, 0.4),
      drawEllipse([x * 0.55, y + 1.2], [x * 0.27, 1], SKIN_SHADOW_COLOR, noseShadow + 0.5),
    ),
  ].join('');
}

function drawMouth({ skinColor }: Person, proportions: Proportions): string {
  const { noseY, mouthWidth: x, smileHeight, mouthOpening, lipThickness } = proportions;
  const cornerY = -smileHeight;
  const buildLowerEdge = (y: number): string =>
    `C${x * 0.55} ${y} ${-x * 0.55} ${y} ${-x} ${cornerY}Z`;
  const upperLip = `M${-x} ${cornerY}Q-7 ${-lipThickness} -3 ${-lipThickness - 0.8}l3 0.8l3-0.8Q7 ${-lipThickness} ${x} ${cornerY}`;
  const lipLine = `M${-x} ${cornerY}Q0 ${smileHeight - 1} ${x} ${cornerY}`;
  const openingY = mouthOpening * 1.3 + 0.6;
  return drawGroup(
    `translate(0 ${noseY + proportions.upperLipLength})`,
    drawGlow([0, mouthOpening + lipThickness + 3], [11, 3.5], SKIN_SHADOW_COLOR, 0.28),
    drawMirrored(
      drawLine(`M${x - 3} -12q5 4 5.5 10`, SKIN_SHADOW_COLOR, 1.4, proportions.creaseShadow),
    ),
    drawShape(
      upperLip + buildLowerEdge(openingY + lipThickness * 1.7),
      mixColors(skinColor, '#a82f3f', proportions.lipTint),
    ),
    drawShape(lipLine + buildLowerEdge(openingY), '#45121a'),
    drawShape(lipLine + buildLowerEdge(Math.min(openingY, 5.8)), '#fbf6f0'),
    drawLine(lipLine, '#45121a', 0.8, 0.8),
  );
}

function drawBeard({ hairColor }: Person, { noseY }: Proportions): string {
  const path = `M-40 0h6C-32 20-24 ${noseY + 10} -15 ${noseY + 7}Q0 ${noseY + 1} 15 ${noseY + 7}C24 ${noseY + 10} 32 20 34 0h6V70H-40Z`;
  return drawShape(path, hairColor, 0.85);
}

export function drawFacialFeatures(person: Person): string {
  const proportions = parseProportions(person.faceShape);
  const { eyeX, chinY } = proportions;
  return drawClipped(
    [buildFaceOutline(person)],
    drawGlow([42, 12], [30, 70], SKIN_SHADOW_COLOR, 0.42),
    drawGlow([-42, 24], [16, 46], SKIN_SHADOW_COLOR, 0.2),
    drawGlow([-8, -24], [26, 15], 'white', 0.18),
    drawGlow([-19, 11], [12, 8], 'white', 0.16),
    drawGlow([-1, chinY - 7], [10, 6], 'white', 0.14),
    drawMirrored(drawGlow([22, 17], [14, 11], '#e2483f', 0.22)),
    person.hasBeard ? drawBeard(person, proportions) : '',
    drawMirrored(drawEye(person, proportions), drawBrow(person, proportions)),
    ...[-eyeX, eyeX].map((x) => drawCircle([x - 1.2, -1.3], 0.8, 'white')),
    drawNose(proportions),
    drawMouth(person, proportions),
  );
}
