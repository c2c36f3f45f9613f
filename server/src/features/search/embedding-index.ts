import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { exactSearch, MetricKind } from 'usearch';
import { EMBEDDING_DIMENSIONS } from '../../vision/types.js';
import { getEmbeddingAt, quantizeVector } from '../../vision/vectors.js';
import { computeCrowdBias } from './matching-rules.js';

export interface ScoredFace {
  faceIndex: number;
  similarity: number;
}

/** For each chunk, the rows that are closest to a query. */
export type Shortlist = number[][];

export interface FaceSearchResult {
  /** Most similar first. `similarity` is the cosine less `computeCrowdBias`. */
  similarFaces: ScoredFace[];
  shortlist: Shortlist;
}

interface Neighbor {
  rowIndex: number;
  cosine: number;
}

/** A chunk is scanned in about a millisecond, and the event loop runs between chunks. */
export const CHUNK_FACE_COUNT = 8192;
export const CHUNK_BYTES = CHUNK_FACE_COUNT * EMBEDDING_DIMENSIONS;
const NEIGHBOR_COUNT_PER_CHUNK = 400;
const MIN_CANDIDATE_COSINE = 0.38;
/** A shortlist holds a chunk's candidates and this many of the next closest faces. */
const SHORTLIST_MARGIN_PER_CHUNK = 128;
/** A search with a shortlist scans this many evenly spaced chunks in full, for its crowd bias. */
const SAMPLE_CHUNK_COUNT = 4;

/**
 * Returns the rows of `embeddings` that are closest to `query`, closest first. usearch ignores a
 * view's byte offset, so both arrays must start at their buffer's start.
 */
function findNeighbors(embeddings: Int8Array, query: Int8Array): Neighbor[] {
  const neighborCount = Math.min(
    embeddings.length / EMBEDDING_DIMENSIONS,
    NEIGHBOR_COUNT_PER_CHUNK,
  );
  const { keys, distances } = exactSearch(
    embeddings,
    query,
    EMBEDDING_DIMENSIONS,
    neighborCount,
    MetricKind.Cos,
    1,
  );
  return range(neighborCount).map((rank) => ({
    rowIndex: Number(keys[rank]),
    cosine: 1 - distances[rank]!,
  }));
}

function findNeighborsAmong(rowIndexes: number[], chunk: Int8Array, query: Int8Array): Neighbor[] {
  const embeddings = new Int8Array(rowIndexes.length * EMBEDDING_DIMENSIONS);
  rowIndexes.forEach((rowIndex, index) => {
    embeddings.set(getEmbeddingAt(chunk, rowIndex), index * EMBEDDING_DIMENSIONS);
  });
  return findNeighbors(embeddings, query).map(({ rowIndex, cosine }) => ({
    rowIndex: rowIndexes[rowIndex]!,
    cosine,
  }));
}

/** The int8 embeddings of one event. */
export class EmbeddingIndex {
  readonly #chunks: Int8Array[] = [];
  /** One above the highest `faceIndex`. */
  #faceCount = 0;

  get byteLength(): number {
    return this.#chunks.length * CHUNK_BYTES;
  }

  /** An `embedding` of zeros erases the face. */
  setEmbedding(faceIndex: number, embedding: Int8Array): void {
    this.#faceCount = Math.max(this.#faceCount, faceIndex + 1);
    const chunkIndex = Math.floor(faceIndex / CHUNK_FACE_COUNT);
    while (this.#chunks.length <= chunkIndex) this.#chunks.push(new Int8Array(CHUNK_BYTES));
    this.#chunks[chunkIndex]!.set(embedding, (faceIndex % CHUNK_FACE_COUNT) * EMBEDDING_DIMENSIONS);
  }

  /**
   * Finds the faces that may be the person of `query`, by an exhaustive scan. With the
   * `earlierShortlist` of a query for the same person, most chunks are scanned only in its rows.
   */
  async findSimilarFaces(
    query: Float32Array,
    earlierShortlist?: Shortlist,
  ): Promise<FaceSearchResult> {
    const quantizedQuery = quantizeVector(query);
    const sampleStep = Math.ceil(this.#chunks.length / SAMPLE_CHUNK_COUNT);
    const crowd = { faceCount: 0, neighborCosines: [] as number[] };
    const candidates: { faceIndex: number; cosine: number }[] = [];
    const shortlist: Shortlist = [];
    for (const [chunkIndex, chunk] of this.#chunks.entries()) {
      const firstFaceIndex = chunkIndex * CHUNK_FACE_COUNT;
      const rowIndexes = earlierShortlist?.[chunkIndex];
      let neighbors: Neighbor[];
      if (rowIndexes && chunkIndex % sampleStep !== 0) {
        neighbors = findNeighborsAmong(rowIndexes, chunk, quantizedQuery);
      } else {
        const rowCount = Math.min(CHUNK_FACE_COUNT, this.#faceCount - firstFaceIndex);
        neighbors = findNeighbors(
          chunk.subarray(0, rowCount * EMBEDDING_DIMENSIONS),
          quantizedQuery,
        );
        crowd.faceCount += rowCount;
        crowd.neighborCosines.push(...neighbors.map(({ cosine }) => cosine));
      }
      const closeNeighbors = neighbors.filter(({ cosine }) => cosine >= MIN_CANDIDATE_COSINE);
      for (const { rowIndex, cosine } of closeNeighbors) {
        candidates.push({ faceIndex: firstFaceIndex + rowIndex, cosine });
      }
      const shortlistLength = closeNeighbors.length + SHORTLIST_MARGIN_PER_CHUNK;
      shortlist.push(neighbors.slice(0, shortlistLength).map(({ rowIndex }) => rowIndex));
      await setImmediate();
    }

    const bias = computeCrowdBias(crowd.neighborCosines, crowd.faceCount);
    const similarFaces = candidates
      .map(({ faceIndex, cosine }) => ({ faceIndex, similarity: cosine - bias }))
      .sort((a, b) => b.similarity - a.similarity);
    return { similarFaces, shortlist };
  }
}
