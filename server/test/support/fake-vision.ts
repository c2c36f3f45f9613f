import { createHash } from 'node:crypto';
import { EMBEDDING_DIMENSIONS } from '../../src/vision/types.js';
import { computeDotProduct, normalizeVector } from '../../src/vision/vectors.js';

let variationCount = 0;

/** Returns the same unit vector for the same `personName`, nearly orthogonal to everyone else's. */
export function createEmbedding(personName) {
  const bytes = createHash('shake256', { outputLength: EMBEDDING_DIMENSIONS })
    .update(personName)
    .digest();
  return normalizeVector(Float32Array.from(bytes, (byte) => byte - 127.5));
}

/** A face of `PhotoAnalysis.faces`. */
export function createFace(personName, bib = null) {
  return { embedding: createEmbedding(personName), bib };
}

/** A face whose cosine with `createEmbedding(personName)` is `cosine`, different on each call. */
export function createSimilarFace(personName, cosine, bib = null) {
  const person = createEmbedding(personName);
  const noise = createEmbedding(`variation ${variationCount++}`);
  const overlap = computeDotProduct(noise, person);
  const orthogonal = normalizeVector(noise.map((value, index) => value - overlap * person[index]));
  const sine = Math.sqrt(1 - cosine ** 2);
  return {
    embedding: person.map((value, index) => value * cosine + orthogonal[index] * sine),
    bib,
  };
}

/** The fake matcher. It returns the results that a test queues, and keeps no image. */
export class FakeVision {
  faceModelId = 'fake';
  /** Weak references to each selfie's pixels and embedding, which show whether anything keeps them. */
  selfieReferences = [];
  #photoResults = [];
  #selfieResults = [];

  /** Sets the result of the next photo: `{ bibs, faces }` (each empty by default) or an Error. */
  queuePhotoAnalysis(result) {
    this.#photoResults.push(result);
  }

  /** Sets the result of the next selfie: a `SelfieAnalysis` or an Error. */
  queueSelfieAnalysis(result) {
    this.#selfieResults.push(result);
  }

  async analyzePhoto() {
    const result = this.#photoResults.shift();
    if (result instanceof Error) throw result;
    return { bibs: [], faces: [], ...result };
  }

  async analyzeSelfie(image) {
    const result = this.#selfieResults.shift() ?? { outcome: 'no_face' };
    if (result instanceof Error) throw result;
    const analysis = structuredClone(result);
    this.selfieReferences.push(new WeakRef(image.data));
    if (analysis.embedding) this.selfieReferences.push(new WeakRef(analysis.embedding));
    return analysis;
  }

  async close() {}
}
