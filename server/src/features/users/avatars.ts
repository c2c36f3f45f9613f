import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { getUserDirectoryKey, normalizeUserImage } from '../../media/user-images.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';

const AVATAR_SIZE = { width: 400, height: 400 };
const UPLOAD_LIMIT_PER_USER: RateLimit = { name: 'avatar', maxRequestCount: 60, windowS: 60 * 60 };

export function getAvatarKey(userId: string, avatarId: string): string {
  return `${getUserDirectoryKey(userId)}/avatars/${avatarId}.jpg`;
}

export function getAvatarUrl(
  config: Config,
  { id, avatarId }: Pick<UserRow, 'id' | 'avatarId'>,
): string | null {
  return avatarId && signMediaUrl(config, `/people/${id}/avatars/${avatarId}`);
}

/** Sets the user's `avatarId`, and deletes the file of the previous one. */
export function replaceAvatarId(
  context: AppContext,
  user: UserRow,
  avatarId: string | null,
): Promise<UserRow> {
  return context.database.transaction(async (transaction) => {
    const isUser = eq(users.id, user.id);
    const previous = getSingleRow(
      await transaction.select().from(users).where(isUser).for('no key update'),
    );
    if (previous.avatarId) {
      await enqueueMediaDeletion(transaction, [getAvatarKey(user.id, previous.avatarId)]);
    }
    return getSingleRow(
      await transaction.update(users).set({ avatarId }).where(isUser).returning(),
    );
  });
}

export async function setAvatar(
  context: AppContext,
  user: UserRow,
  image: Buffer,
): Promise<UserRow> {
  await enforceRateLimit(context, UPLOAD_LIMIT_PER_USER, user.id);
  const avatar = await normalizeUserImage(image, { ...AVATAR_SIZE, fit: 'cover' });
  const avatarId = randomUUID();
  await context.mediaStore.writeFile(getAvatarKey(user.id, avatarId), avatar);
  return replaceAvatarId(context, user, avatarId);
}
