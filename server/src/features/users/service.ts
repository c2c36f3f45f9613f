import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { normalizeSearchText } from '../../text/search-text.js';
import { getSubscription } from '../subscriptions/service.js';
import { getAvatarUrl } from './avatars.js';
import type { User, UserChanges } from './schemas.js';

export async function getUser(context: AppContext, user: UserRow): Promise<User> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    avatarUrl: getAvatarUrl(context.config, user),
    roles: user.roles,
    units: user.units,
    subscription: await getSubscription(context, user.id),
    createdAt: user.createdAt.toISOString(),
  };
}

/** `verifiedEmail` has passed `emailSchema`, and the caller has proved that they own it. */
export async function findOrCreateUser(
  context: AppContext,
  verifiedEmail: string,
): Promise<UserRow> {
  const rows = await context.database
    .insert(users)
    .values({ email: verifiedEmail })
    // The update changes nothing; it makes RETURNING yield the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email: verifiedEmail } })
    .returning();
  return getSingleRow(rows);
}

export async function updateUser(
  context: AppContext,
  user: UserRow,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getUser(context, user);
  const rows = await context.database
    .update(users)
    .set({
      ...changes,
      normalizedName: changes.displayName && normalizeSearchText(changes.displayName),
    })
    .where(eq(users.id, user.id))
    .returning();
  return getUser(context, getSingleRow(rows));
}
