import { drawBib } from './bib.js';
import { drawHead } from './head.js';
import {
  buildArm,
  buildSleeve,
  drawForearm,
  drawLeadingLeg,
  drawTrailingLeg,
  type Limb,
} from './limbs.js';
import type { Kit, Person } from './people.js';
import { POSES, type LimbJoints } from './poses.js';
import {
  darkenColor,
  drawGlow,
  drawGroup,
  drawLine,
  drawMirrored,
  drawShape,
  drawSolid,
  type Point,
} from './svg.js';

export interface Runner {
  person: Person;
  bib: string;
  pose: keyof typeof POSES;
  /** Swaps the leading and trailing sides. */
  isMirrored?: boolean;
}

/** Half widths. */
const BUILDS = {
  slim: { neck: 15, shoulder: 58, waist: 46, hip: 57 },
  broad: { neck: 18, shoulder: 66, waist: 54, hip: 58 },
};

const BIB_BAND_COLOR = '#00a85e';

const PATTERNS: Record<Kit['pattern'], (color: string) => string> = {
  chevron: (color) =>
    drawLine('M-120 14 0 66 120 14', color, 13) + drawLine('M-120 30 0 82 120 30', color, 4),
  band: (color) =>
    drawLine('M-120 50Q0 78 120 50', color, 17) + drawLine('M-120 67Q0 95 120 67', color, 4),
  panels: (color) => drawMirrored(drawLine('M54 80Q36 150 54 226', color, 7)),
};

function buildTop({ build, kit }: Person): string {
  const { neck, shoulder, waist, hip } = BUILDS[build];
  const chest = shoulder - 4;
  const body = `C${chest + 2} 110 ${waist} 130 ${waist} 160S${hip} 200 ${hip + 2} 214Q0 236 ${-hip - 2} 208C${-hip} 196 ${-waist} 186 ${-waist} 160S${-chest - 2} 110 ${-chest} 72`;
  if (kit.top === 'singlet') {
    const [inner, outer] = [neck + 11, neck + 27];
    return `M${-inner}-4C${-inner} 44 ${inner} 44 ${inner}-4L${outer} 1Q${outer - 2} 54 ${chest} 72${body}Q${2 - outer} 54 ${-outer} 1Z`;
  }
  const collar = neck + 4;
  return `M${-collar}-11C${-collar} 20 ${collar} 20 ${collar}-11Q40 1 ${shoulder + 4} 6L${chest} 72${body}L${-shoulder - 4} 6Q-40 1 ${-collar}-11Z`;
}

function drawSkin({ build, skinColor }: Person, arms: Limb[], lightColor: string): string {
  const { neck, shoulder } = BUILDS[build];
  const chest = `M${neck}-50V-20Q${neck} -2 ${shoulder} 9L${shoulder - 6} 90H${6 - shoulder}L${-shoulder} 9Q${-neck} -2 ${-neck}-20V-50Z`;
  const shadowColor = darkenColor(skinColor, 0.5);
  return drawSolid(
    [chest, ...arms.flatMap(buildArm)],
    skinColor,
    lightColor,
    drawShape('M-20-40V-20Q0 4 22-10V-40Z', shadowColor, 0.4),
    drawMirrored(drawLine('M6 13Q16 8 32 9', shadowColor, 1.6, 0.3)),
  );
}

function drawTop(person: Person, arms: Limb[], lightColor: string): string {
  const { top, pattern, topColor, accentColor } = person.kit;
  const sleeves = {
    singlet: [],
    shirt: arms.map((arm) => buildSleeve(arm, 0.5, 22)),
    jacket: arms.flatMap((arm) => [buildSleeve(arm, 0.3, 21), ...buildArm(arm)]),
  };
  const folds = 'M-52 176Q-10 196 40 184-6 204-52 176ZM-30 204Q14 212 56 196 20 220-30 204Z';
  return drawSolid(
    [buildTop(person), ...sleeves[top]],
    topColor,
    lightColor,
    top === 'jacket'
      ? drawLine('M0 10V230M-56 52 0 78 56 52', accentColor, 4)
      : PATTERNS[pattern](accentColor),
    drawGlow([-24, 60], [40, 40], 'white', 0.18),
    drawGlow([56, 140], [46, 120], darkenColor(topColor, 0.7), 0.3),
    drawShape(folds, darkenColor(topColor, 0.6), 0.22),
  );
}

function drawShorts({ build, kit }: Person, legs: Limb[], lightColor: string): string {
  const { hip } = BUILDS[build];
  const waistband = `M${4 - hip} 196H${hip - 4}L${hip + 2} 240 0 266 ${-hip - 2} 240Z`;
  const length = build === 'slim' ? 0.4 : 0.5;
  return drawSolid(
    [waistband, ...legs.map((leg) => buildSleeve(leg, length, 34))],
    kit.shortsColor,
    lightColor,
    drawGlow([-30, 250], [26, 44], 'white', 0.12),
    drawMirrored(drawLine('M50 200Q60 250 54 320', kit.topColor, 3)),
  );
}

function placeLimb(root: Point, joints: LimbJoints, side: number): Limb {
  return [root, ...joints].map(([x, y]) => [x * side, y]) as Limb;
}

/** Draws a runner who faces the camera, in body coordinates. */
export function drawRunner(
  { person, bib, pose: poseName, isMirrored }: Runner,
  lightColor: string,
): string {
  const pose = POSES[poseName];
  const side = isMirrored ? -1 : 1;
  const shoulder: Point = [BUILDS[person.build].shoulder, 27];
  const hip: Point = [27, 234];
  const arms = [
    placeLimb(shoulder, pose.leadingArm, -side),
    placeLimb(shoulder, pose.trailingArm, side),
  ];
  const leadingLeg = placeLimb(hip, pose.leadingLeg, side);
  const trailingLeg = placeLimb(hip, pose.trailingLeg, -side);
  return drawGroup(
    `rotate(${pose.leanDeg * side} 0 400)`,
    drawTrailingLeg(person, trailingLeg, lightColor),
    drawLeadingLeg(person, leadingLeg, lightColor),
    drawShorts(person, [leadingLeg, trailingLeg], lightColor),
    drawGroup(
      `rotate(${pose.leanDeg * side * 0.6} 0 210)`,
      drawSkin(person, arms, lightColor),
      drawTop(person, arms, lightColor),
      person.kit.top === 'jacket'
        ? ''
        : drawGroup('translate(0 132)', drawBib(bib, BIB_BAND_COLOR)),
      drawGroup(
        `translate(0 -72) scale(1.04) rotate(${pose.headTiltDeg * side} 0 40)`,
        drawHead(person, lightColor),
      ),
      ...arms.map((arm) => drawForearm(person, arm, lightColor)),
    ),
  );
}
