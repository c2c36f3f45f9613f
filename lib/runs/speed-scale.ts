import { scaleLinear } from 'd3-scale';

/** The scale spans at least this share of the top speed, so that an even run looks even. */
const MIN_SPEED_RANGE_RATIO = 0.15;

/** Returns a function from a split's speed to the length of its bar. The top speed is the longest. */
export function createSpeedScale(
  speeds: number[],
  lengths: [shortest: number, longest: number],
): (speed: number) => number {
  const maxSpeed = Math.max(...speeds);
  const minSpeed = Math.min(...speeds, maxSpeed * (1 - MIN_SPEED_RANGE_RATIO));
  return scaleLinear([minSpeed, maxSpeed], lengths).clamp(true);
}
