import { convertToBoxOffset, convertToImagePoint, type Box } from './geometry.js';

// Every length here is in heights of the wearer's face.

/** Where a bib's number is, from a bib on the chest to one on a race belt, and how tall. */
const NUMBER_POSITION = {
  sideways: { typical: 0, deviation: 0.45 },
  downwards: { typical: 2.8, deviation: 0.65 },
  logHeight: { typical: Math.log(0.52), deviation: 0.26 },
};
const MAX_DEVIATION_COUNT = 3;
/** Below this, a number is print on a shirt. */
export const MIN_NUMBER_HEIGHT = 0.24;
/** Nearly every bib number is taller than this, and no small print is. */
export const FULL_NUMBER_HEIGHT = 0.36;
const TORSO_SIZE = { width: 3.3, height: 4.4 };

/** The area below `face` in which its bib can be. */
export function getTorsoBox(face: Box): Box {
  return {
    center: convertToImagePoint(face, { x: 0, y: NUMBER_POSITION.downwards.typical * face.height }),
    width: TORSO_SIZE.width * face.height,
    height: TORSO_SIZE.height * face.height,
    angleRad: face.angleRad,
  };
}

/** How unusual `number` is as the bib of `face`, or Infinity if it cannot be. */
function computePlacementCost(number: Box, face: Box): number {
  const { sideways, downwards, logHeight } = NUMBER_POSITION;
  const offset = convertToBoxOffset(face, number.center);
  const deviationCounts = [
    (offset.x / face.height - sideways.typical) / sideways.deviation,
    (offset.y / face.height - downwards.typical) / downwards.deviation,
    (Math.log(number.height / face.height) - logHeight.typical) / logHeight.deviation,
  ];
  const isPossible = deviationCounts.every((count) => Math.abs(count) <= MAX_DEVIATION_COUNT);
  return isPossible ? Math.hypot(...deviationCounts) : Infinity;
}

/** Returns the face that wears each of `numbers`, pairing the most plausible first, each once. */
export function assignWearers(numbers: Box[], faces: Box[]): Map<Box, Box> {
  const pairs = numbers
    .flatMap((number) =>
      faces.map((face) => ({ number, face, cost: computePlacementCost(number, face) })),
    )
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  const wearers = new Map<Box, Box>();
  for (const { number, face } of pairs) {
    if (!wearers.has(number) && ![...wearers.values()].includes(face)) wearers.set(number, face);
  }
  return wearers;
}
