import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { photoBibs, photos, type PhotoRow } from '../../db/schema/photos.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { requireEventPhotographer } from '../events/access.js';
import { mapGalleryPreview, mapPhotoPreview } from './previews.js';
import type { GalleryQuery, Photo } from './schemas.js';
import { isPhotoEventPublished, isPhotoInGalleryOf, isPhotoVisibleTo } from './visibility.js';

interface PhotoDetailsRow {
  photo: PhotoRow;
  /** `photo` itself, unless that is a repeated upload. */
  firstCopy: PhotoRow;
  photographerName: string;
  bibs: string[];
  isInGallery: boolean;
}

const firstCopies = alias(photos, 'first_copies');

const GALLERY_FILTERS = {
  all: inArray(photos.status, ['processing', 'onSale', 'failed']),
  noBib: and(
    eq(photos.status, 'onSale'),
    sql`not exists (select from ${photoBibs} where ${photoBibs.photoId} = ${photos.id})`,
  ),
  hidden: isNotNull(photos.hiddenById),
  failed: eq(photos.status, 'failed'),
};

/** Returns the photos that match `filter` and that `user` may see, newest first. */
function selectPhotos(
  context: AppContext,
  user: UserRow,
  filter: SQL | undefined,
  limit: number,
): Promise<PhotoDetailsRow[]> {
  const isInGallery = isPhotoInGalleryOf(user);
  const isPublic = and(isPhotoVisibleTo(user), isPhotoEventPublished());
  const bibs = sql<string[]>`array(
    select ${photoBibs.bib} from ${photoBibs}
    where ${photoBibs.photoId} = ${firstCopies.id} order by ${photoBibs.bib}::integer
  )`;
  return context.database
    .select({
      photo: photos,
      firstCopy: firstCopies,
      photographerName: users.displayName,
      bibs,
      isInGallery,
    })
    .from(photos)
    .innerJoin(
      firstCopies,
      eq(firstCopies.id, sql`coalesce(${photos.duplicateOfPhotoId}, ${photos.id})`),
    )
    .innerJoin(users, eq(users.id, firstCopies.photographerId))
    .where(and(filter, isNull(firstCopies.deletedAt), or(isInGallery, isPublic)))
    .orderBy(...orderNewestFirst(photos))
    .limit(limit);
}

function mapPhoto(context: AppContext, user: UserRow, row: PhotoDetailsRow): Photo {
  const { photo, firstCopy, photographerName, isInGallery } = row;
  const { status } = firstCopy;
  if (status === 'duplicate') throw new TypeError(`First copy ${firstCopy.id} is a duplicate`);
  const mapPreview = isInGallery ? mapGalleryPreview : mapPhotoPreview;
  return {
    id: photo.id,
    eventId: photo.eventId,
    status,
    failureReason: firstCopy.failureReason,
    duplicateOfPhotoId: photo.duplicateOfPhotoId,
    preview: status === 'onSale' ? mapPreview(context, { ...firstCopy, photographerName }) : null,
    bibs: isInGallery ? row.bibs : [],
    filename: isInGallery ? photo.filename : '',
    isOwn: firstCopy.photographerId === user.id,
    isHidden: firstCopy.hiddenById !== null,
    isHiddenByCaller: firstCopy.hiddenById === user.id,
  };
}

/** Omits the ids of photos that are unknown, deleted or invisible to `user`. */
export async function listPhotos(
  context: AppContext,
  user: UserRow,
  photoIds: string[],
): Promise<Photo[]> {
  const rows = await selectPhotos(context, user, inArray(photos.id, photoIds), photoIds.length);
  return rows.map((row) => mapPhoto(context, user, row));
}

export async function getPhoto(
  context: AppContext,
  user: UserRow,
  photoId: string,
): Promise<Photo> {
  const [photo] = await listPhotos(context, user, [photoId]);
  if (!photo) throw new ApiError('not_found', `Photo ${photoId} does not exist`);
  return photo;
}

export async function listGalleryPhotos(
  context: AppContext,
  user: UserRow,
  eventId: string,
  { cursor, limit, filter }: GalleryQuery,
): Promise<Page<Photo>> {
  await requireEventPhotographer(context.database, user, eventId);
  const pageFilter = and(
    eq(photos.eventId, eventId),
    GALLERY_FILTERS[filter],
    isOlderThanCursor(photos, cursor),
  );
  return buildPage(await selectPhotos(context, user, pageFilter, limit + 1), {
    limit,
    getSortKey: ({ photo }) => getCreationSortKey(photo),
    mapRow: (row) => mapPhoto(context, user, row),
  });
}
