import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { faceLinks, faces } from '../../db/schema/faces.js';
import type { Job } from '../../jobs/job.js';
import { normalizeVector } from '../../vision/vectors.js';
import type { PhotoReference } from '../photos/files.js';
import { countFaces, listFaces } from './face-repository.js';
import { getFaceThresholds } from './matching-rules.js';

const MAX_LINK_COUNT_PER_FACE = 12;

/** Links each face of a new photo to the earlier faces of its event that match it strongly. */
export const linkFacesJob: Job<PhotoReference> = {
  name: 'link_faces',
  payloadSchema: z.object({ id: z.uuid(), eventId: z.uuid() }),
  // It takes milliseconds, so it goes ahead of a backlog of photos.
  priority: -1,
  async runJob({ database, faceCache }, { id: photoId, eventId }) {
    const { strong } = getFaceThresholds(await countFaces(database, eventId));
    for (const face of await listFaces(database, eventId, eq(faces.photoId, photoId))) {
      const query = normalizeVector(face.embedding);
      const { similarFaces } = await faceCache.findSimilarFaces(eventId, query);
      const links = similarFaces
        .filter(({ faceIndex, similarity }) => faceIndex < face.faceIndex && similarity >= strong)
        .slice(0, MAX_LINK_COUNT_PER_FACE)
        .map(({ faceIndex, similarity }) => ({
          eventId,
          laterFaceIndex: face.faceIndex,
          earlierFaceIndex: faceIndex,
          similarity,
        }));
      if (links.length > 0) await database.insert(faceLinks).values(links).onConflictDoNothing();
    }
  },
};
