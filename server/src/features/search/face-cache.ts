import { and, eq, gt, max, sql } from 'drizzle-orm';
import { Mutex } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { getSingleRow, type Database } from '../../db/database.js';
import { faces } from '../../db/schema/faces.js';
import { EMBEDDING_DIMENSIONS } from '../../vision/types.js';
import { getEmbeddingAt } from '../../vision/vectors.js';
import { EmbeddingIndex, type FaceSearchResult, type Shortlist } from './embedding-index.js';

interface CachedEvent {
  index: EmbeddingIndex;
  /** The highest `faces.revision` in `index`. */
  revision: number;
  updateMutex: Mutex;
}

/** Small enough that parsing a batch does not delay other requests. */
const BATCH_ROW_COUNT = 2000;
const IDLE_TIMEOUT_MS = 60 * 60 * 1000;

/** One process's copy of the embeddings of recently searched events, one index per event. */
export class FaceCache {
  /** Each entry is a new wrapper, because LRUCache re-reads `size` only for a changed value. */
  readonly #entries: LRUCache<string, { event: CachedEvent }>;

  constructor(
    private readonly database: Database,
    private readonly modelId: string,
    maxBytes: number,
  ) {
    this.#entries = new LRUCache({ maxSize: maxBytes, ttl: IDLE_TIMEOUT_MS, ttlAutopurge: true });
  }

  get byteLength(): number {
    return this.#entries.calculatedSize;
  }

  /** Compares `query` with the faces of one event, including all that were committed by now. */
  async findSimilarFaces(
    eventId: string,
    query: Float32Array,
    earlierShortlist?: Shortlist,
  ): Promise<FaceSearchResult> {
    const event = this.#entries.get(eventId)?.event ?? {
      index: new EmbeddingIndex(),
      revision: 0,
      updateMutex: new Mutex(),
    };
    // Stored before the update too, so that concurrent searches share one load.
    this.#storeEvent(eventId, event);
    await event.updateMutex.acquire();
    await this.#loadChanges(eventId, event).finally(() => event.updateMutex.release());
    this.#storeEvent(eventId, event);
    return event.index.findSimilarFaces(query, earlierShortlist);
  }

  #storeEvent(eventId: string, event: CachedEvent): void {
    this.#entries.set(eventId, { event }, { size: Math.max(1, event.index.byteLength) });
  }

  /** A batch is aggregated into one row, because parsing a row for each face is far slower. */
  async #loadChanges(eventId: string, event: CachedEvent): Promise<void> {
    const batch = this.database
      .select()
      .from(faces)
      .where(and(eq(faces.eventId, eventId), gt(faces.revision, event.revision)))
      .orderBy(faces.revision)
      .limit(BATCH_ROW_COUNT)
      .as('batch');
    const embeddingOrZeros = sql`coalesce(
      case when ${batch.modelId} = ${this.modelId} then ${batch.embedding} end,
      ${Buffer.alloc(EMBEDDING_DIMENSIONS)}
    )`;
    const { revision, faceIndexes, embeddings } = getSingleRow(
      await this.database
        .select({
          revision: max(batch.revision),
          faceIndexes: sql<number[]>`json_agg(${batch.faceIndex})`,
          embeddings: sql`string_agg(${embeddingOrZeros}, '')`.mapWith(faces.embedding),
        })
        .from(batch),
    );
    if (revision === null) return;

    for (const [rowIndex, faceIndex] of faceIndexes.entries()) {
      event.index.setEmbedding(faceIndex, getEmbeddingAt(embeddings, rowIndex));
    }
    event.revision = revision;
    if (faceIndexes.length === BATCH_ROW_COUNT) return this.#loadChanges(eventId, event);
  }
}
