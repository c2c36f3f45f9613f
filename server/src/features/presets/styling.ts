import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { photos, type PhotoRow } from '../../db/schema/photos.js';
import { presets } from '../../db/schema/presets.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { applyStyle, encodeJpeg } from '../../styles/rendering.js';
import type { Style } from '../../styles/style.js';
import { getOriginalKey } from '../photos/files.js';
import { isPhotoOnSale } from '../photos/visibility.js';
import { decodePhoto } from '../processing/decoding.js';
import { requirePro } from '../subscriptions/service.js';
import type { PreviewParams } from './schemas.js';

/** The longest side that a JPEG encoder accepts. */
const FULL_SIZE_LONG_SIDE_PX = 65_500;
const PREVIEW_LONG_SIDE_PX = 1080;

/** Returns `original` as an upright sRGB JPEG, with `style` applied if there is one. */
export async function renderStyledCopy(
  original: Buffer,
  style: Style | null,
  longSidePx = FULL_SIZE_LONG_SIDE_PX,
): Promise<Buffer> {
  const { image } = await decodePhoto(original, longSidePx);
  if (style) await applyStyle(image, style);
  return encodeJpeg(image);
}

/** Returns the full-size copy that buyers get, or null for a photo without a preset. */
export async function stylePhoto(
  context: AppContext,
  { presetId }: PhotoRow,
  original: Buffer,
): Promise<Buffer | null> {
  if (!presetId) return null;
  const [preset] = await context.database.select().from(presets).where(eq(presets.id, presetId));
  return preset ? renderStyledCopy(original, preset) : null;
}

/** A preview has no watermark, so it is only ever of a photo by the preset's owner. */
export async function renderPresetPreview(
  context: AppContext,
  user: UserRow | null,
  { id, photoId, version }: PreviewParams,
): Promise<Buffer> {
  const [row] = await context.database
    .select({ preset: presets, photo: photos })
    .from(presets)
    .innerJoin(photos, eq(photos.photographerId, presets.ownerId))
    .where(
      and(
        eq(presets.id, id),
        eq(photos.id, photoId),
        isPhotoOnSale(),
        user ? eq(presets.ownerId, user.id) : undefined,
      ),
    );
  if (!row) throw new ApiError('not_found', `Preset ${id} has no preview on photo ${photoId}`);
  await requirePro(context, row.preset.ownerId);
  const original = await readFile(context.mediaStore.getPath(getOriginalKey(row.photo)));
  return renderStyledCopy(original, version === 'after' ? row.preset : null, PREVIEW_LONG_SIDE_PX);
}
