import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { events } from '../../db/schema/events.js';
import type { PhotoRow } from '../../db/schema/photos.js';
import { recordAlertMatches } from '../alerts/matches.js';
import { lockPhoto, replacePhotoBibs, updatePhoto } from '../photos/changes.js';
import {
  enqueueFileDeletion,
  getOriginalKey,
  getRenditionKey,
  getStyledKey,
  RENDITIONS,
} from '../photos/files.js';
import { stylePhoto } from '../presets/styling.js';
import { indexFaces } from '../search/indexing.js';
import { readCaptureTime } from './capture-time.js';
import { decodePhoto, type FailureReason } from './decoding.js';
import { renderRenditions } from './rendering.js';

/** Writes the renditions of `photo`, then puts it on sale with its bibs and faces in one commit. */
export async function processPhoto(context: AppContext, photo: PhotoRow): Promise<void> {
  const { database, mediaStore, vision } = context;
  const event = getSingleRow(
    await database.select().from(events).where(eq(events.id, photo.eventId)),
  );
  const original = await readFile(mediaStore.getPath(getOriginalKey(photo)));
  const { image, originalSize, exif } = await decodePhoto(original);
  const styledCopy = await stylePhoto(context, photo, original);
  if (styledCopy) await mediaStore.writeFile(getStyledKey(photo), styledCopy);
  // Bibs and faces are read from the untouched upload; buyers see the styled copy.
  const displayImage = styledCopy ? (await decodePhoto(styledCopy)).image : image;
  const [analysis, renditions] = await Promise.all([
    vision.analyzePhoto(image),
    renderRenditions(displayImage),
  ]);
  for (const rendition of RENDITIONS) {
    await mediaStore.writeFile(getRenditionKey(photo, rendition), renditions[rendition]);
  }

  await database.transaction(async (transaction) => {
    const { status, deletedAt } = await lockPhoto(transaction, photo);
    // A deletion during processing may have run before the renditions were written.
    if (deletedAt) return enqueueFileDeletion(transaction, photo);
    if (status !== 'processing') return;
    await updatePhoto(transaction, photo, {
      ...originalSize,
      status: 'onSale',
      isStyled: styledCopy !== null,
      thumbhash: renditions.thumbhash,
      takenAt: readCaptureTime(exif, event.timeZone),
    });
    await replacePhotoBibs(transaction, photo, analysis.bibs, 'read');
    await indexFaces(transaction, photo, analysis, vision.faceModelId);
    await recordAlertMatches(transaction, photo.id);
  });
}

export function markPhotoFailed(
  context: AppContext,
  photo: PhotoRow,
  failureReason: FailureReason,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const { status } = await lockPhoto(transaction, photo);
    if (status !== 'processing') return;
    await updatePhoto(transaction, photo, { status: 'failed', failureReason });
    await enqueueFileDeletion(transaction, photo);
  });
}
