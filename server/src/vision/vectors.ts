import { clamp } from 'es-toolkit';

/** A component of a unit embedding stays within ±0.25, which this factor maps to the int8 range. */
export const QUANTIZATION_SCALE = 508;

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}

/** Adds `vector` times `factor` to `target`, and returns `target`. */
export function addScaledVector(
  target: Float32Array,
  vector: Float32Array | Int8Array,
  factor: number,
): Float32Array {
  for (let index = 0; index < target.length; index++) target[index]! += vector[index]! * factor;
  return target;
}

export function normalizeVector(vector: Float32Array | Int8Array): Float32Array {
  const components = new Float32Array(vector);
  const length = Math.sqrt(computeDotProduct(components, components));
  return addScaledVector(new Float32Array(vector.length), components, 1 / length);
}

/** The unit vector in the mean direction of `vectors`. */
export function averageVectors(vectors: [Float32Array, ...Float32Array[]]): Float32Array {
  const sum = new Float32Array(vectors[0].length);
  for (const vector of vectors) addScaledVector(sum, vector, 1);
  return normalizeVector(sum);
}

/** `normalizeVector` reverses it. */
export function quantizeVector(unitVector: Float32Array): Int8Array {
  return Int8Array.from(unitVector, (component) =>
    clamp(Math.round(component * QUANTIZATION_SCALE), -127, 127),
  );
}
