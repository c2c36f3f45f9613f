/**
 * Returns a function that interpolates `values` at the moment `distancesM` first reach a distance,
 * and gives the first or last value outside their range. Successive distances must not decrease,
 * which makes a whole pass linear.
 */
export function createInterpolator(
  distancesM: number[],
  values: number[],
): (distanceM: number) => number {
  let index = 0;
  return (distanceM) => {
    while (index < distancesM.length - 1 && distancesM[index]! < distanceM) index += 1;
    const endM = distancesM[index]!;
    if (index === 0 || distanceM >= endM) return values[index]!;
    const remainingFraction = (endM - distanceM) / (endM - distancesM[index - 1]!);
    return values[index]! - remainingFraction * (values[index]! - values[index - 1]!);
  };
}
