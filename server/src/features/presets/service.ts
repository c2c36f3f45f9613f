import path from 'node:path';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { photos, type PhotoRow } from '../../db/schema/photos.js';
import { presets, type PresetRow } from '../../db/schema/presets.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { PresetError } from '../../styles/preset-error.js';
import { importPresetFile, type ImportedPreset } from '../../styles/preset-file.js';
import { isPhotoOnSale } from '../photos/visibility.js';
import { requirePro } from '../subscriptions/service.js';
import { MAX_PRESET_NAME_LENGTH, type Preset } from './schemas.js';

const MAX_PRESETS_PER_USER = 50;

const IMPORT_LIMIT_PER_USER: RateLimit = {
  name: 'import-preset',
  maxRequestCount: 200,
  windowS: 24 * 60 * 60,
};

const summaryColumns = {
  id: presets.id,
  name: presets.name,
  ignoredSettings: presets.ignoredSettings,
};

function isPresetOf(user: UserRow): SQL | undefined {
  return and(eq(presets.ownerId, user.id), isNull(presets.deletedAt));
}

async function findSamplePhoto(context: AppContext, user: UserRow): Promise<PhotoRow | undefined> {
  const [photo] = await context.database
    .select()
    .from(photos)
    .where(and(eq(photos.photographerId, user.id), isPhotoOnSale()))
    .orderBy(desc(photos.createdAt))
    .limit(1);
  return photo;
}

function mapPreset(
  context: AppContext,
  preset: Pick<PresetRow, keyof typeof summaryColumns>,
  photo: PhotoRow | undefined,
): Preset {
  if (!photo) return { ...preset, preview: null };
  const signPreviewUrl = (version: string): string =>
    signMediaUrl(context.config, `/presets/${preset.id}/previews/${photo.id}/${version}`);
  return {
    ...preset,
    preview: {
      beforeUrl: signPreviewUrl('before'),
      afterUrl: signPreviewUrl('after'),
      width: photo.width,
      height: photo.height,
    },
  };
}

function readPresetFile(filename: string, contents: Buffer): ImportedPreset {
  try {
    return importPresetFile(filename, contents);
  } catch (error) {
    throw error instanceof PresetError ? new ApiError(error.code, error.message) : error;
  }
}

export async function listPresets(context: AppContext, user: UserRow): Promise<Preset[]> {
  await requirePro(context, user.id);
  const rows = await context.database
    .select(summaryColumns)
    .from(presets)
    .where(isPresetOf(user))
    .orderBy(desc(presets.createdAt));
  const photo = await findSamplePhoto(context, user);
  return rows.map((row) => mapPreset(context, row, photo));
}

/** The preset is named after its file. */
export async function importPreset(
  context: AppContext,
  user: UserRow,
  filename: string,
  contents: Buffer,
): Promise<Preset> {
  await requirePro(context, user.id);
  await enforceRateLimit(context, IMPORT_LIMIT_PER_USER, user.id);
  if ((await context.database.$count(presets, isPresetOf(user))) >= MAX_PRESETS_PER_USER) {
    throw new ApiError('too_many_presets', `A user has at most ${MAX_PRESETS_PER_USER} presets`);
  }
  const name = path.parse(filename).name.slice(0, MAX_PRESET_NAME_LENGTH);
  const rows = await context.database
    .insert(presets)
    .values({ ...readPresetFile(filename, contents), name, ownerId: user.id })
    .returning(summaryColumns);
  return mapPreset(context, getSingleRow(rows), await findSamplePhoto(context, user));
}

export async function updatePreset(
  context: AppContext,
  user: UserRow,
  presetId: string,
  changes: Partial<Pick<PresetRow, 'name' | 'deletedAt'>>,
): Promise<void> {
  const { rowCount } = await context.database
    .update(presets)
    .set(changes)
    .where(and(eq(presets.id, presetId), isPresetOf(user)));
  if (rowCount === 0) throw new ApiError('not_found', `Preset ${presetId} does not exist`);
}

/** Checks that an upload by `user` may use a preset. One that was deleted recently still counts. */
export async function assertPresetUsable(
  context: AppContext,
  user: UserRow,
  presetId: string,
): Promise<void> {
  await requirePro(context, user.id);
  if (
    (await context.database.$count(
      presets,
      and(eq(presets.id, presetId), eq(presets.ownerId, user.id)),
    )) === 0
  ) {
    throw new ApiError('preset_not_found', `Preset ${presetId} does not exist`);
  }
}
