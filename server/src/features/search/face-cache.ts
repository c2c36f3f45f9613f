import { and, eq, gt } from 'drizzle-orm';
import { Mutex } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database.js';
import { faces } from '../../db/schema/faces.js';
import { EmbeddingIndex, type ScoredFace } from './embedding-index.js';

interface CachedEvent {
  index: EmbeddingIndex;
  /** The highest `faces.revision` in `index`. */
  revision: number;
  updateMutex: Mutex;
}

/** Small enough that parsing a batch does not delay other requests. */
const BATCH_ROW_COUNT = 1000;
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
  async findSimilarFaces(eventId: string, query: Float32Array): Promise<ScoredFace[]> {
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
    return event.index.findSimilarFaces(query);
  }

  #storeEvent(eventId: string, event: CachedEvent): void {
    this.#entries.set(eventId, { event }, { size: Math.max(1, event.index.byteLength) });
  }

  async #loadChanges(eventId: string, event: CachedEvent): Promise<void> {
    const { faceIndex, revision, modelId, embedding } = faces;
    const rows = await this.database
      .select({ faceIndex, revision, modelId, embedding })
      .from(faces)
      .where(and(eq(faces.eventId, eventId), gt(revision, event.revision)))
      .orderBy(revision)
      .limit(BATCH_ROW_COUNT);
    for (const row of rows) {
      event.index.setEmbedding(row.faceIndex, row.modelId === this.modelId ? row.embedding : null);
      event.revision = row.revision;
    }
    if (rows.length === BATCH_ROW_COUNT) return this.#loadChanges(eventId, event);
  }
}
