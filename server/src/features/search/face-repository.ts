import { and, eq, gte, inArray, isNotNull, max, or, type SQL } from 'drizzle-orm';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { faceLinks, faces } from '../../db/schema/faces.js';
import { photos } from '../../db/schema/photos.js';
import { isPhotoOnSale } from '../photos/visibility.js';

export interface IndexedFace {
  faceIndex: number;
  photoId: string;
  bib: string | null;
  embedding: Int8Array;
}

export interface LinkedFace extends IndexedFace {
  links: IndexedFace[];
}

/** Includes the faces of deleted photos, so it is also the next unused `faceIndex`. */
export async function countFaces(executor: QueryExecutor, eventId: string): Promise<number> {
  const { lastIndex } = getSingleRow(
    await executor
      .select({ lastIndex: max(faces.faceIndex) })
      .from(faces)
      .where(eq(faces.eventId, eventId)),
  );
  return (lastIndex ?? -1) + 1;
}

/** Returns the faces of the event's photos on sale that match `filter`. */
export async function listFaces(
  executor: QueryExecutor,
  eventId: string,
  filter: SQL,
): Promise<IndexedFace[]> {
  const { faceIndex, photoId, bib, embedding } = faces;
  const rows = await executor
    .select({ faceIndex, photoId, bib, embedding })
    .from(faces)
    .innerJoin(photos, eq(photos.id, photoId))
    .where(and(eq(faces.eventId, eventId), isNotNull(embedding), isPhotoOnSale(), filter));
  return rows.map((row) => ({ ...row, embedding: row.embedding! }));
}

export function isLinkOfFaces(eventId: string, faceIndexes: number[]): SQL | undefined {
  return and(
    eq(faceLinks.eventId, eventId),
    or(
      inArray(faceLinks.earlierFaceIndex, faceIndexes),
      inArray(faceLinks.laterFaceIndex, faceIndexes),
    ),
  );
}

/** Returns, for each of `sourceFaces`, the faces linked to it with at least `minSimilarity`. */
export async function findLinkedFaces(
  executor: QueryExecutor,
  eventId: string,
  sourceFaces: IndexedFace[],
  minSimilarity: number,
): Promise<LinkedFace[]> {
  if (sourceFaces.length === 0) return [];
  const sourceIndexes = sourceFaces.map(({ faceIndex }) => faceIndex);
  const links = await executor
    .select()
    .from(faceLinks)
    .where(and(isLinkOfFaces(eventId, sourceIndexes), gte(faceLinks.similarity, minSimilarity)));
  const edges = links.flatMap(({ earlierFaceIndex, laterFaceIndex }) => [
    { sourceIndex: earlierFaceIndex, targetIndex: laterFaceIndex },
    { sourceIndex: laterFaceIndex, targetIndex: earlierFaceIndex },
  ]);
  const targetIndexes = uniq(edges.map(({ targetIndex }) => targetIndex));
  const targetFaces = await listFaces(executor, eventId, inArray(faces.faceIndex, targetIndexes));
  const facesByIndex = keyBy(targetFaces, ({ faceIndex }) => faceIndex);
  const edgesBySource = groupBy(edges, ({ sourceIndex }) => sourceIndex);
  return sourceFaces.map((face) => ({
    ...face,
    links: compact(
      edgesBySource[face.faceIndex]?.map((edge) => facesByIndex[edge.targetIndex]) ?? [],
    ),
  }));
}
