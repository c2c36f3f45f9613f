import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { photoBibs, photos } from '../../db/schema/photos.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { mapPhotoPreview, photoPreviewColumns } from '../photos/previews.js';
import { isPhotoVisibleTo } from '../photos/visibility.js';
import type { PhotoMatch } from './schemas.js';

export interface FoundPhotos {
  directMatchType: 'bib' | 'face';
  directPhotoIds: string[];
  /** May repeat ids, also of `directPhotoIds`. */
  suggestedPhotoIds: string[];
}

const sortKeySchema = z.tuple([z.boolean(), z.int(), z.uuid()]);

function isPhotoAmong(photoIds: string[]): SQL {
  return sql`${photos.id} = any(${sql.param(photoIds)}::uuid[])`;
}

export async function listPhotoIdsWithBib(
  context: AppContext,
  eventId: string,
  bib: string,
): Promise<string[]> {
  const rows = await context.database
    .select({ photoId: photoBibs.photoId })
    .from(photoBibs)
    .where(and(eq(photoBibs.eventId, eventId), eq(photoBibs.bib, bib)));
  return rows.map(({ photoId }) => photoId);
}

/**
 * Lists the found photos that `user` may see: direct matches, then suggestions, each in race order.
 * Without `pageQuery`, one page holds them all.
 */
export async function listMatches(
  context: AppContext,
  user: UserRow,
  { directMatchType, directPhotoIds, suggestedPhotoIds }: FoundPhotos,
  pageQuery?: PageQuery,
): Promise<Page<PhotoMatch>> {
  const photoIds = [...directPhotoIds, ...suggestedPhotoIds];
  const limit = pageQuery?.limit ?? photoIds.length;
  const cursorKey = decodeCursor(pageQuery?.cursor, sortKeySchema);
  const isSuggested = sql<boolean>`not (${isPhotoAmong(directPhotoIds)})`;
  const sortKey = sql`(${isSuggested}, extract(epoch from ${photos.takenAt}) * 1000, ${photos.id})`;
  const isAfterCursor = cursorKey && sql`${sortKey} > ${cursorKey}`;
  const rows = await context.database
    .select({ ...photoPreviewColumns, isSuggested })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.photographerId))
    .where(and(isPhotoAmong(photoIds), isPhotoVisibleTo(user), isAfterCursor))
    .orderBy(sortKey)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.isSuggested, row.takenAt.getTime(), row.id],
    mapRow: (row) => ({
      ...mapPhotoPreview(context, row),
      matchType: row.isSuggested ? 'suggested' : directMatchType,
    }),
  });
}
