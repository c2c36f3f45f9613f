import { and, eq, inArray, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { QueryExecutor } from '../../db/database.js';
import { faceLinks, faces } from '../../db/schema/faces.js';
import { photoBibs } from '../../db/schema/photos.js';
import { enqueueJob } from '../../jobs/job.js';
import type { PhotoAnalysis } from '../../vision/types.js';
import { quantizeVector } from '../../vision/vectors.js';
import type { PhotoReference } from '../photos/files.js';
import { countFaces, isLinkOfFaces } from './face-repository.js';
import { linkFacesJob } from './jobs.js';

// Each function here takes a `transaction` that has called `lockPhoto`. The lock makes the
// revisions of an event commit in order, which the face cache relies on.

export async function indexFaces(
  transaction: QueryExecutor,
  { id: photoId, eventId }: PhotoReference,
  analysis: PhotoAnalysis,
  modelId: string,
): Promise<void> {
  if (analysis.faces.length === 0) return;
  const firstFaceIndex = await countFaces(transaction, eventId);
  await transaction.insert(faces).values(
    analysis.faces.map(({ embedding, bib }, index) => ({
      eventId,
      faceIndex: firstFaceIndex + index,
      photoId,
      modelId,
      embedding: quantizeVector(embedding),
      bib,
    })),
  );
  await enqueueJob(transaction, linkFacesJob, { id: photoId, eventId });
}

export async function eraseFaces(transaction: QueryExecutor, photo: PhotoReference): Promise<void> {
  const erasedFaces = await transaction
    .update(faces)
    .set({ embedding: null, bib: null, revision: sql`default` })
    .where(eq(faces.photoId, photo.id))
    .returning({ faceIndex: faces.faceIndex });
  const faceIndexes = erasedFaces.map(({ faceIndex }) => faceIndex);
  await transaction.delete(faceLinks).where(isLinkOfFaces(photo.eventId, faceIndexes));
}

/**
 * Updates who wears which bib when a photographer types `bibs`; call it before they are stored.
 * A typed bib gets a wearer only where there is no doubt: it replaces the only bib that was
 * removed, or the photo has one face and one bib.
 */
export async function correctWornBibs(
  transaction: QueryExecutor,
  photo: PhotoReference,
  bibs: string[],
): Promise<void> {
  const isInPhoto = eq(faces.photoId, photo.id);
  if (bibs.length === 1 && (await transaction.$count(faces, isInPhoto)) === 1) {
    await transaction.update(faces).set({ bib: bibs[0] }).where(isInPhoto);
    return;
  }
  const rows = await transaction.select().from(photoBibs).where(eq(photoBibs.photoId, photo.id));
  const previousBibs = rows.map(({ bib }) => bib);
  const removedBibs = difference(previousBibs, bibs);
  const addedBibs = difference(bibs, previousBibs);
  const isReplacement = removedBibs.length === 1 && addedBibs.length === 1;
  await transaction
    .update(faces)
    .set({ bib: isReplacement ? addedBibs[0] : null })
    .where(and(isInPhoto, inArray(faces.bib, removedBibs)));
}
