/** A purchase outlives its photo's hiding or deletion and its event's closing. */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { and, count, desc, eq, max, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { events } from '../../db/schema/events.js';
import { purchases } from '../../db/schema/orders.js';
import { photos, type PhotoRow } from '../../db/schema/photos.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import type { Download } from '../../http/responses.js';
import { removePrivateMetadata } from '../../media/private-metadata.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { selectMembership } from '../events/access.js';
import { mapEvent } from '../events/service.js';
import {
  getDownloadKey,
  getOriginalKey,
  getStyledKey,
  getUnwatermarkedKey,
  type Rendition,
} from '../photos/files.js';
import { mapPhotoPreview, photoPreviewColumns } from '../photos/previews.js';
import { renderUnwatermarkedCopy } from './rendering.js';
import type { Purchase, PurchasedEvent } from './schemas.js';

function signRenditionUrl(context: AppContext, purchaseId: string, rendition: Rendition): string {
  return signMediaUrl(context.config, `/purchases/${purchaseId}/renditions/${rendition}`);
}

/** Holds none of the photographer's own file name but its format. */
function getDownloadFilename(photo: Pick<PhotoRow, 'id' | 'filename' | 'isStyled'>): string {
  const isPng = !photo.isStyled && /\.png$/i.test(photo.filename);
  return `splitframe-${photo.id.slice(0, 8)}.${isPng ? 'png' : 'jpg'}`;
}

/** Returns the events in which `user` owns photos, the latest purchase first. */
export async function listPurchasedEvents(
  context: AppContext,
  user: UserRow,
): Promise<PurchasedEvent[]> {
  const rows = await context.database
    .select({
      event: events,
      membership: selectMembership(context.database, user),
      purchaseCount: count(),
      purchaseIds: sql<string[]>`(array_agg(${purchases.id} order by ${photos.takenAt}))[1:3]`,
    })
    .from(purchases)
    .innerJoin(photos, eq(photos.id, purchases.photoId))
    .innerJoin(events, eq(events.id, photos.eventId))
    .where(eq(purchases.userId, user.id))
    .groupBy(events.id)
    .orderBy(desc(max(purchases.createdAt)));
  return rows.map((row) => ({
    event: mapEvent(context, row),
    purchaseCount: row.purchaseCount,
    thumbnailUrls: row.purchaseIds.map((id) => signRenditionUrl(context, id, 'thumbnail')),
  }));
}

export async function listEventPurchases(
  context: AppContext,
  user: UserRow,
  eventId: string,
): Promise<Purchase[]> {
  const rows = await context.database
    .select({
      ...photoPreviewColumns,
      filename: photos.filename,
      isStyled: photos.isStyled,
      purchaseId: purchases.id,
    })
    .from(purchases)
    .innerJoin(photos, eq(photos.id, purchases.photoId))
    .innerJoin(users, eq(users.id, photos.photographerId))
    .where(and(eq(purchases.userId, user.id), eq(photos.eventId, eventId)))
    .orderBy(photos.takenAt, photos.id);
  return rows.map(({ purchaseId, ...photo }) => ({
    id: purchaseId,
    photo: {
      ...mapPhotoPreview(context, photo),
      thumbnailUrl: signRenditionUrl(context, purchaseId, 'thumbnail'),
      previewUrl: signRenditionUrl(context, purchaseId, 'preview'),
    },
    originalUrl: signMediaUrl(context.config, `/purchases/${purchaseId}/original`),
    filename: getDownloadFilename(photo),
  }));
}

/** Runs for signed URLs too (`user` is null), so that a refund revokes them at once. */
async function requirePurchasedPhoto(
  context: AppContext,
  user: UserRow | null,
  purchaseId: string,
): Promise<PhotoRow> {
  const [row] = await context.database
    .select({ photo: photos })
    .from(purchases)
    .innerJoin(photos, eq(photos.id, purchases.photoId))
    .where(and(eq(purchases.id, purchaseId), user ? eq(purchases.userId, user.id) : undefined));
  if (!row) throw new ApiError('not_found', `Purchase ${purchaseId} does not exist`);
  return row.photo;
}

/** Most photos are never bought, so a buyer's copy is stored at `key` on its first request. */
async function findOrCreateCopy(
  { mediaStore }: AppContext,
  photo: PhotoRow,
  key: string,
  createCopy: (fullSizeFile: Buffer) => Buffer | Promise<Buffer>,
): Promise<string> {
  const copyPath = mediaStore.getPath(key);
  if (existsSync(copyPath)) return copyPath;

  const fullSizeKey = photo.isStyled ? getStyledKey(photo) : getOriginalKey(photo);
  const fullSizeFile = await readFile(mediaStore.getPath(fullSizeKey));
  await mediaStore.writeFile(key, await createCopy(fullSizeFile));
  return copyPath;
}

export async function getPurchaseDownload(
  context: AppContext,
  user: UserRow | null,
  purchaseId: string,
): Promise<Download> {
  const photo = await requirePurchasedPhoto(context, user, purchaseId);
  return {
    filePath: await findOrCreateCopy(context, photo, getDownloadKey(photo), removePrivateMetadata),
    filename: getDownloadFilename(photo),
  };
}

export async function getPurchaseRenditionPath(
  context: AppContext,
  user: UserRow | null,
  purchaseId: string,
  rendition: Rendition,
): Promise<string> {
  const photo = await requirePurchasedPhoto(context, user, purchaseId);
  return findOrCreateCopy(context, photo, getUnwatermarkedKey(photo, rendition), (file) =>
    renderUnwatermarkedCopy(file, rendition),
  );
}
