import { setImmediate } from 'node:timers/promises';
import { exactSearch, MetricKind } from 'usearch';
import { EMBEDDING_DIMENSIONS } from '../../vision/types.js';
import {
  addScaledVector,
  computeDotProduct,
  normalizeVector,
  QUANTIZATION_SCALE,
  quantizeVector,
} from '../../vision/vectors.js';

export interface ScoredFace {
  faceIndex: number;
  similarity: number;
}

/** A chunk is scanned in under a millisecond, and the event loop runs between chunks. */
export const CHUNK_FACE_COUNT = 8192;
export const CHUNK_BYTES = CHUNK_FACE_COUNT * EMBEDDING_DIMENSIONS;
const MAX_CANDIDATE_COUNT = 500;
const MIN_CANDIDATE_COSINE = 0.35;
/** The crowd's mean is weighed against this many zero vectors, since a few faces say little. */
const CROWD_PRIOR_FACE_COUNT = 30;

/** The int8 embeddings of one event, searched exhaustively. */
export class EmbeddingIndex {
  /** One above the highest `faceIndex`. */
  faceCount = 0;
  readonly #chunks: Int8Array[] = [];
  readonly #embeddingSum = new Float32Array(EMBEDDING_DIMENSIONS);

  get byteLength(): number {
    return this.#chunks.length * CHUNK_BYTES;
  }

  /** A null `embedding` erases the face. */
  setEmbedding(faceIndex: number, embedding: Int8Array | null): void {
    this.faceCount = Math.max(this.faceCount, faceIndex + 1);
    while (this.#chunks.length * CHUNK_FACE_COUNT < this.faceCount) {
      this.#chunks.push(new Int8Array(CHUNK_BYTES));
    }
    const slot = this.#getSlot(faceIndex);
    addScaledVector(this.#embeddingSum, slot, -1);
    slot.set(embedding ?? new Int8Array(EMBEDDING_DIMENSIONS));
    addScaledVector(this.#embeddingSum, slot, 1);
  }

  /**
   * Returns the faces that may be the person of `query`, most similar first. `similarity` is the
   * cosine after subtracting the mean of all other faces, which removes what a whole race has in
   * common, such as caps, sunglasses and hard light.
   */
  async findSimilarFaces(query: Float32Array): Promise<ScoredFace[]> {
    const faceIndexes = await this.#findCandidates(quantizeVector(query));
    const crowdSum = this.#embeddingSum.slice();
    for (const faceIndex of faceIndexes) addScaledVector(crowdSum, this.#getSlot(faceIndex), -1);
    const crowdCount = this.faceCount - faceIndexes.length + CROWD_PRIOR_FACE_COUNT;
    const subtractCrowdMean = (unitVector: Float32Array): Float32Array =>
      normalizeVector(
        addScaledVector(unitVector.slice(), crowdSum, -1 / (crowdCount * QUANTIZATION_SCALE)),
      );

    const centeredQuery = subtractCrowdMean(query);
    return faceIndexes
      .map((faceIndex) => {
        const centeredFace = subtractCrowdMean(normalizeVector(this.#getSlot(faceIndex)));
        return { faceIndex, similarity: computeDotProduct(centeredQuery, centeredFace) };
      })
      .sort((a, b) => b.similarity - a.similarity);
  }

  async #findCandidates(query: Int8Array): Promise<number[]> {
    const candidates: ScoredFace[] = [];
    for (const [chunkIndex, chunk] of this.#chunks.entries()) {
      const firstFaceIndex = chunkIndex * CHUNK_FACE_COUNT;
      const rowCount = Math.min(CHUNK_FACE_COUNT, this.faceCount - firstFaceIndex);
      // usearch ignores a view's byte offset, so both arrays must start at their buffer's start.
      const { keys, distances } = exactSearch(
        chunk.subarray(0, rowCount * EMBEDDING_DIMENSIONS),
        query,
        EMBEDDING_DIMENSIONS,
        Math.min(rowCount, MAX_CANDIDATE_COUNT),
        MetricKind.Cos,
        1,
      );
      for (const [rank, distance] of distances.entries()) {
        if (1 - distance < MIN_CANDIDATE_COSINE) continue;
        candidates.push({
          faceIndex: firstFaceIndex + Number(keys[rank]),
          similarity: 1 - distance,
        });
      }
      await setImmediate();
    }
    return candidates
      .sort((a, b) => b.similarity - a.similarity)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ faceIndex }) => faceIndex);
  }

  #getSlot(faceIndex: number): Int8Array {
    const chunk = this.#chunks[Math.floor(faceIndex / CHUNK_FACE_COUNT)]!;
    const offset = (faceIndex % CHUNK_FACE_COUNT) * EMBEDDING_DIMENSIONS;
    return chunk.subarray(offset, offset + EMBEDDING_DIMENSIONS);
  }
}
