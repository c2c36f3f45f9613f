import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { faces } from '../../db/schema/faces.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Page } from '../../http/pagination.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { requireVisibleEvent } from '../events/access.js';
import {
  countFaces,
  findLinkedFaces,
  listFaces,
  type IndexedFace,
  type LinkedFace,
} from './face-repository.js';
import { getFaceThresholds, wearsOtherBib } from './matching-rules.js';
import { listMatches, listPhotoIdsWithBib } from './results.js';
import type { BibSearchQuery, PhotoMatch } from './schemas.js';

/** At this rate, trying every bib of a marathon takes weeks. */
export const BIB_SEARCH_LIMIT_PER_USER: RateLimit = {
  name: 'search-bib',
  maxRequestCount: 2000,
  windowS: 24 * 60 * 60,
};

/** Whether this person wears `bib` in more photos than they wear another one. */
function mostlyWearsBib(face: LinkedFace, bib: string): boolean {
  const appearances = [face, ...face.links];
  const agreeingCount = appearances.filter((other) => other.bib === bib).length;
  return agreeingCount > appearances.filter((other) => wearsOtherBib(other, bib)).length;
}

/** Omits each wearer who may be a misread: one who matches none of the other wearers. */
function selectConfirmedWearers(wearers: LinkedFace[], bib: string): LinkedFace[] {
  const likelyWearers = wearers.filter((face) => mostlyWearsBib(face, bib));
  if (likelyWearers.length === 1) return likelyWearers;
  return likelyWearers.filter(({ links }) => links.some((other) => other.bib === bib));
}

/** Finds the face of the runner with `bib` in photos where the bib is covered. */
async function findFacesWithCoveredBib(
  executor: QueryExecutor,
  eventId: string,
  bib: string,
): Promise<IndexedFace[]> {
  const { strong } = getFaceThresholds(await countFaces(executor, eventId));
  const wearers = await listFaces(executor, eventId, eq(faces.bib, bib));
  const linkedWearers = await findLinkedFaces(executor, eventId, wearers, strong);
  const candidates = selectConfirmedWearers(linkedWearers, bib)
    .flatMap(({ links }) => links)
    .filter((face) => face.bib !== bib && !wearsOtherBib(face, bib));
  const distinctCandidates = uniqBy(candidates, ({ faceIndex }) => faceIndex);
  const linkedCandidates = await findLinkedFaces(executor, eventId, distinctCandidates, strong);
  return linkedCandidates.filter((face) => mostlyWearsBib(face, bib));
}

export async function searchByBib(
  context: AppContext,
  user: UserRow,
  eventId: string,
  { bib, ...pageQuery }: BibSearchQuery,
): Promise<Page<PhotoMatch>> {
  await requireVisibleEvent(context.database, user, eventId);
  await enforceRateLimit(context, BIB_SEARCH_LIMIT_PER_USER, user.id);
  const directPhotoIds = await listPhotoIdsWithBib(context, eventId, bib);
  const suggestedFaces = await findFacesWithCoveredBib(context.database, eventId, bib);
  const suggestedPhotoIds = suggestedFaces.map(({ photoId }) => photoId);
  return listMatches(
    context,
    user,
    { directMatchType: 'bib', directPhotoIds, suggestedPhotoIds },
    pageQuery,
  );
}
