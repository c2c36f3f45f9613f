import { clamp, sumBy } from 'es-toolkit';
import { EMBEDDING_DIMENSIONS } from './types.js';

/** A component of a unit embedding stays within ±0.25, which this factor maps to the int8 range. */
const QUANTIZATION_SCALE = 508;

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, component, index) => sum + component * second[index]!, 0);
}

export function normalizeVector(vector: Float32Array | Int8Array): Float32Array {
  const components = new Float32Array(vector);
  const length = Math.sqrt(computeDotProduct(components, components));
  return components.map((component) => component / length);
}

/** The unit vector in the mean direction of `vectors`. */
export function averageVectors(vectors: [Float32Array, ...Float32Array[]]): Float32Array {
  return normalizeVector(vectors[0].map((_, index) => sumBy(vectors, (vector) => vector[index]!)));
}

/** `normalizeVector` reverses it. */
export function quantizeVector(unitVector: Float32Array): Int8Array {
  return new Int8Array(
    unitVector.map((component) => clamp(Math.round(component * QUANTIZATION_SCALE), -127, 127)),
  );
}

/** Returns a view of one of the consecutive `embeddings`. */
export function getEmbeddingAt(embeddings: Int8Array, index: number): Int8Array {
  return embeddings.subarray(index * EMBEDDING_DIMENSIONS, (index + 1) * EMBEDDING_DIMENSIONS);
}
