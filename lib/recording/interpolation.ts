/**
 * Returns a function that interpolates `getValue` at the moment `samples` first reach a distance,
 * and gives the first or last value outside their range. Successive distances must not decrease,
 * which makes a whole pass over `samples` linear.
 */
export function createInterpolator<Sample extends { distanceM: number }>(
  samples: Sample[],
  getValue: (sample: Sample) => number,
): (distanceM: number) => number {
  let index = 0;
  return (distanceM) => {
    while ((samples[index]?.distanceM ?? Infinity) < distanceM) index += 1;
    const before = samples[Math.max(0, index - 1)];
    if (!before) throw new RangeError('samples must not be empty');
    const after = samples[index] ?? before;
    if (after === before) return getValue(before);
    const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
    return getValue(before) + fraction * (getValue(after) - getValue(before));
  };
}
