import { setImmediate } from 'node:timers/promises';
import { exactSearch, MetricKind } from 'usearch';
import { EMBEDDING_DIMENSIONS } from '../../vision/types.js';
import { quantizeVector } from '../../vision/vectors.js';
import { computeCrowdBias } from './matching-rules.js';

export interface ScoredFace {
  faceIndex: number;
  similarity: number;
}

/** A chunk is scanned in about a millisecond, and the event loop runs between chunks. */
export const CHUNK_FACE_COUNT = 8192;
export const CHUNK_BYTES = CHUNK_FACE_COUNT * EMBEDDING_DIMENSIONS;
const NEIGHBOR_COUNT_PER_CHUNK = 400;
const MIN_CANDIDATE_COSINE = 0.38;

/** The int8 embeddings of one event, searched exhaustively. */
export class EmbeddingIndex {
  readonly #chunks: Int8Array[] = [];
  /** One above the highest `faceIndex`. */
  #faceCount = 0;

  get byteLength(): number {
    return this.#chunks.length * CHUNK_BYTES;
  }

  /** A null `embedding` erases the face. */
  setEmbedding(faceIndex: number, embedding: Int8Array | null): void {
    this.#faceCount = Math.max(this.#faceCount, faceIndex + 1);
    const chunkIndex = Math.floor(faceIndex / CHUNK_FACE_COUNT);
    while (this.#chunks.length <= chunkIndex) this.#chunks.push(new Int8Array(CHUNK_BYTES));
    this.#chunks[chunkIndex]!.set(
      embedding ?? new Int8Array(EMBEDDING_DIMENSIONS),
      (faceIndex % CHUNK_FACE_COUNT) * EMBEDDING_DIMENSIONS,
    );
  }

  /**
   * Returns the faces that may be the person of `query`, most similar first. `similarity` is the
   * cosine less `computeCrowdBias`.
   */
  async findSimilarFaces(query: Float32Array): Promise<ScoredFace[]> {
    const quantizedQuery = quantizeVector(query);
    const neighborCosines: number[] = [];
    const candidates: { faceIndex: number; cosine: number }[] = [];
    for (const [chunkIndex, chunk] of this.#chunks.entries()) {
      const firstFaceIndex = chunkIndex * CHUNK_FACE_COUNT;
      const rowCount = Math.min(CHUNK_FACE_COUNT, this.#faceCount - firstFaceIndex);
      // usearch ignores a view's byte offset, so both arrays must start at their buffer's start.
      const { keys, distances } = exactSearch(
        chunk.subarray(0, rowCount * EMBEDDING_DIMENSIONS),
        quantizedQuery,
        EMBEDDING_DIMENSIONS,
        Math.min(rowCount, NEIGHBOR_COUNT_PER_CHUNK),
        MetricKind.Cos,
        1,
      );
      distances.forEach((distance, rank) => {
        const cosine = 1 - distance;
        neighborCosines.push(cosine);
        if (cosine < MIN_CANDIDATE_COSINE) return;
        candidates.push({ faceIndex: firstFaceIndex + Number(keys[rank]), cosine });
      });
      await setImmediate();
    }

    const bias = computeCrowdBias(neighborCosines, this.#faceCount);
    return candidates
      .map(({ faceIndex, cosine }) => ({ faceIndex, similarity: cosine - bias }))
      .sort((a, b) => b.similarity - a.similarity);
  }
}
