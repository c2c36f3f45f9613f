export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.hypot(...vector);
  return vector.map((component) => component / length);
}

/** The unit vector in the mean direction of `vectors`. */
export function averageVectors(vectors: Float32Array[]): Float32Array {
  return normalizeVector(
    vectors.reduce((sum, vector) => sum.map((component, index) => component + vector[index]!)),
  );
}
