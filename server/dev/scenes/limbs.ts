import type { Person } from './people.js';
import type { LimbJoints } from './poses.js';
import {
  buildSmoothOutline,
  darkenColor,
  drawGlow,
  drawGroup,
  drawLine,
  drawShape,
  drawSolid,
  type Point,
} from './svg.js';

/** A limb's joints in body coordinates, from the shoulder or hip outwards. */
export type Limb = [root: Point, ...LimbJoints];

/** Radii at even steps along each segment. */
const UPPER_ARM_RADII = [18, 19.5, 17.5, 15.5, 13];
const FOREARM_RADII = [13.5, 15, 13.5, 11, 9.5];
const THIGH_RADII = [30, 32, 30, 25.5, 20];
const CALF_RADII = [19, 22.5, 20, 13.5, 10.5];

/** Returns the point at `fraction` of the way from `from` to `to`, moved sideways by `offset`. */
function getSegmentPoint(
  [fromX, fromY]: Point,
  [toX, toY]: Point,
  fraction: number,
  offset = 0,
): Point {
  const [deltaX, deltaY] = [toX - fromX, toY - fromY];
  const sideways = offset / Math.hypot(deltaX, deltaY);
  return [
    fromX + deltaX * fraction + deltaY * sideways,
    fromY + deltaY * fraction - deltaX * sideways,
  ];
}

function buildSegment(from: Point, to: Point, radii: number[]): string {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const listHalfOutline = (start: Point, end: Point, halfRadii: number[]): Point[] => {
    const capRadius = halfRadii.at(-1)!;
    return [
      ...halfRadii.map((radius, index) =>
        getSegmentPoint(start, end, index / (radii.length - 1), radius),
      ),
      ...[0.5, -0.5].map((side) =>
        getSegmentPoint(start, end, 1 + (capRadius * 0.85) / length, capRadius * side),
      ),
    ];
  };
  return buildSmoothOutline([
    ...listHalfOutline(from, to, radii),
    ...listHalfOutline(to, from, radii.toReversed()),
  ]);
}

/** A sleeve or a leg of the shorts: round at the limb's root, and cut at `fraction` of its first segment. */
export function buildSleeve([root, middle]: Limb, fraction: number, radius: number): string {
  const formatPoint = (along: number, offset: number): string =>
    getSegmentPoint(root, middle, along, offset).join();
  return `M${formatPoint(0, radius)}L${formatPoint(fraction, radius)}Q${formatPoint(fraction + 0.08, 0)} ${formatPoint(fraction, -radius)}L${formatPoint(0, -radius)}A${radius} ${radius} 0 0 1 ${formatPoint(0, radius)}Z`;
}

export function buildArm([shoulder, elbow, wrist]: Limb): string[] {
  return [
    buildSegment(shoulder, elbow, UPPER_ARM_RADII),
    buildSegment(elbow, wrist, FOREARM_RADII),
  ];
}

/** Draws the forearm and fist, which are in front of the torso. */
export function drawForearm(
  { skinColor, kit }: Person,
  [shoulder, elbow, wrist]: Limb,
  lightColor: string,
): string {
  const angleDeg = (Math.atan2(wrist[1] - elbow[1], wrist[0] - elbow[0]) * 180) / Math.PI - 90;
  const fist = 'M-9-2C-12 6-17 12-16 22-15 34-6 37 4 36 14 35 17 28 16 18 15 10 11 6 9-2';
  const fingerLines = drawLine(
    'M-15 17h14M-14 24h14M-10 31h10M3 12q7 6 3 17',
    darkenColor(skinColor, 0.4),
    1.2,
    0.6,
  );
  const watch =
    drawLine('M-9-4H9', '#1c1c28', 7) +
    drawLine('M-2-4H2', '#1c1c28', 14) +
    drawLine('M-2-4H2', '#8ff0d0', 8);
  const isFolded = elbow[1] > shoulder[1] + 40 && wrist[1] < elbow[1];
  const forearm = buildSegment(elbow, wrist, FOREARM_RADII);
  const outlineColor = darkenColor(skinColor, 0.4);
  const forearmColor = kit.top === 'jacket' ? kit.topColor : skinColor;
  return (
    (isFolded ? drawSolid([forearm], forearmColor, lightColor) : '') +
    drawGroup(
      `translate(${wrist.join()}) rotate(${angleDeg}) scale(0.92)`,
      drawShape(fist, skinColor),
      drawLine(fist, outlineColor, 1.2, 0.4),
      drawGlow([0, 22], [16, 14], outlineColor, 0.25),
      fingerLines,
      wrist[0] > 0 ? watch : '',
    )
  );
}

function drawShoe(shoeColor: string, soleColor: string, lightColor: string): string {
  return [
    drawSolid(
      ['M-12.5-24Q0-20 12.5-24L11 8H-11Z'],
      soleColor,
      lightColor,
      drawLine('M-13-16q13 4 26 0', shoeColor, 3),
    ),
    drawSolid(['M-22 30H22Q28 48 20 53 0 61-20 53-28 48-22 30Z'], soleColor, lightColor),
    drawSolid(
      ['M-13 0Q-7 7 0-2 7 7 13 0C18 12 23 26 22 37Q0 54-22 37C-23 26-18 12-13 0Z'],
      shoeColor,
      lightColor,
    ),
    drawLine('M-6 10H6M-7 17H7M-8 24H8', soleColor, 2.4),
  ].join('');
}

export function drawLeadingLeg(
  { skinColor, kit }: Person,
  [hip, knee, ankle]: Limb,
  lightColor: string,
): string {
  const segments = [buildSegment(hip, knee, THIGH_RADII), buildSegment(knee, ankle, CALF_RADII)];
  const kneecap = drawGroup(
    `translate(${knee.join()})`,
    drawGlow([-4, -4], [15, 22], 'white', 0.2),
    drawGlow([2, 20], [20, 10], darkenColor(skinColor, 0.6), 0.3),
  );
  return (
    drawSolid(segments, skinColor, lightColor, kneecap) +
    drawGroup(`translate(${ankle.join()})`, drawShoe(kit.shoeColor, '#fafafa', lightColor))
  );
}

/** The calf points away from the camera, so it is foreshortened and in the body's shadow. */
export function drawTrailingLeg(
  { skinColor, kit }: Person,
  [hip, knee, ankle]: Limb,
  lightColor: string,
): string {
  const shoe = drawShoe(darkenColor(kit.shoeColor, 0.2), darkenColor('#fafafa', 0.25), lightColor);
  return [
    drawSolid(
      [
        buildSegment(
          knee,
          ankle,
          CALF_RADII.map((radius) => radius * 0.88),
        ),
      ],
      darkenColor(skinColor, 0.24),
      lightColor,
    ),
    drawGroup(
      `translate(${ankle.join()}) rotate(${(knee[0] - ankle[0]) / 2}) scale(0.85 1.05)`,
      shoe,
    ),
    drawSolid([buildSegment(hip, knee, THIGH_RADII)], darkenColor(skinColor, 0.12), lightColor),
  ].join('');
}
