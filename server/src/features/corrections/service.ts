import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { removalRequests, type PhotoRow } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { recordAlertMatches } from '../alerts/matches.js';
import { requireEventPhotographer } from '../events/access.js';
import { lockPhoto, replacePhotoBibs, updatePhoto } from '../photos/changes.js';
import { enqueueFileDeletion, type PhotoReference } from '../photos/files.js';
import type { Photo } from '../photos/schemas.js';
import { getPhoto } from '../photos/service.js';
import { correctWornBibs, eraseFaces } from '../search/indexing.js';
import type { PhotoChanges } from './schemas.js';

export const REMOVAL_REQUEST_LIMIT_PER_USER: RateLimit = {
  name: 'request-removal',
  maxRequestCount: 100,
  windowS: 24 * 60 * 60,
};

/** A correction of a repeated upload applies to its first copy. */
function getFirstCopy(photo: Photo): PhotoReference {
  return { id: photo.duplicateOfPhotoId ?? photo.id, eventId: photo.eventId };
}

function assertOwnPhoto(photo: Photo): void {
  if (!photo.isOwn) throw new ApiError('forbidden', `The caller did not take photo ${photo.id}`);
}

async function setPhotoHidden(
  transaction: QueryExecutor,
  user: UserRow,
  photo: PhotoRow,
  isHidden: boolean,
): Promise<void> {
  if (isHidden === (photo.hiddenById !== null)) return;
  if (!isHidden && photo.hiddenById !== user.id) {
    throw new ApiError('forbidden', `Only the user who hid photo ${photo.id} may unhide it`);
  }
  await updatePhoto(transaction, photo, { hiddenById: isHidden ? user.id : null });
}

/** A photographer corrects their own photos; the event's owner may also hide any other. */
export async function correctPhoto(
  context: AppContext,
  user: UserRow,
  photoId: string,
  { bibs, isHidden }: PhotoChanges,
): Promise<Photo> {
  const photo = await getPhoto(context, user, photoId);
  const { membership } = await requireEventPhotographer(context.database, user, photo.eventId);
  if (bibs || membership !== 'owner') assertOwnPhoto(photo);
  if (photo.status !== 'onSale') {
    throw new ApiError(
      'invalid_request',
      `Photo ${photoId} has status ${photo.status}, not onSale`,
    );
  }

  await context.database.transaction(async (transaction) => {
    const lockedPhoto = await lockPhoto(transaction, getFirstCopy(photo));
    if (bibs) {
      await correctWornBibs(transaction, lockedPhoto, bibs);
      await replacePhotoBibs(transaction, lockedPhoto, bibs, 'typed');
    }
    if (isHidden !== undefined) await setPhotoHidden(transaction, user, lockedPhoto, isHidden);
    await recordAlertMatches(transaction, lockedPhoto.id);
  });
  return getPhoto(context, user, photoId);
}

/** Takes a photo off sale for good, and deletes its bibs, faces and files. The row remains. */
export async function removePhoto(
  transaction: QueryExecutor,
  photo: PhotoReference,
): Promise<void> {
  await lockPhoto(transaction, photo);
  await updatePhoto(transaction, photo, { deletedAt: new Date() });
  await replacePhotoBibs(transaction, photo, [], 'typed');
  await eraseFaces(transaction, photo);
  await enqueueFileDeletion(transaction, photo);
}

export async function deletePhoto(
  context: AppContext,
  user: UserRow,
  photoId: string,
): Promise<void> {
  const photo = await getPhoto(context, user, photoId);
  assertOwnPhoto(photo);
  await context.database.transaction((transaction) =>
    removePhoto(transaction, getFirstCopy(photo)),
  );
}

export async function requestPhotoRemoval(
  context: AppContext,
  user: UserRow,
  photoId: string,
  reason: string,
): Promise<void> {
  const earlierRequestCount = await context.database.$count(
    removalRequests,
    and(eq(removalRequests.requesterId, user.id), eq(removalRequests.photoId, photoId)),
  );
  if (earlierRequestCount > 0) return;
  const photo = await getPhoto(context, user, photoId);
  await enforceRateLimit(context, REMOVAL_REQUEST_LIMIT_PER_USER, user.id);
  await context.database
    .insert(removalRequests)
    .values({ photoId: getFirstCopy(photo).id, requesterId: user.id, reason })
    .onConflictDoNothing();
}
