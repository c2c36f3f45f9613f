import { eq, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { signInCodes } from '../../db/schema/auth.js';
import { events } from '../../db/schema/events.js';
import { photos } from '../../db/schema/photos.js';
import { accountDeletions, users, type UserRow } from '../../db/schema/users.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { getUserDirectoryKey } from '../../media/user-images.js';
import { hashToken } from '../../security/tokens.js';
import { lockUser } from '../users/locks.js';
import { requestFinalWithdrawals } from '../withdrawals/service.js';
import { eraseSettledDestinations } from '../withdrawals/settlement.js';
import { transferClubs } from './clubs.js';
import { transferEvents } from './events.js';
import { releasePurchasedFiles, takePhotosOffSale } from './photos.js';
import type { AccountDeletion, DeletionStatus } from './schemas.js';

/** The credit that buyers see on a deleted photographer's photos. */
const ANONYMOUS_NAME = 'a Splitframe photographer';

/**
 * Deletes the user's row, which applies every foreign key's `on delete` action. Photos and their
 * ledger entries must keep a row to refer to, so a photographer's id is inserted again, anonymous,
 * in the same statement: PostgreSQL checks `no action` keys only when the statement ends.
 */
async function deleteUserRow(transaction: QueryExecutor, userId: string): Promise<void> {
  const photoCount = await transaction.$count(
    photos,
    or(eq(photos.photographerId, userId), eq(photos.hiddenById, userId)),
  );
  const eventCount = await transaction.$count(events, eq(events.ownerId, userId));
  const deletion = transaction
    .delete(users)
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  if (photoCount === 0 && eventCount === 0) {
    await deletion;
    return;
  }
  const deletedUser = transaction.$with('deleted_user').as(deletion);
  await transaction
    .with(deletedUser)
    .insert(users)
    .values({
      // Reading the id from the deletion makes it run before the insertion.
      id: sql`(select id from ${deletedUser})`,
      email: `deleted-${userId}`,
      displayName: ANONYMOUS_NAME,
      deletedAt: new Date(),
    });
}

/** Deletes the account in one transaction. Jobs delete its files once that commits. */
export function deleteAccount(
  context: AppContext,
  user: UserRow,
  { destination }: AccountDeletion,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await takePhotosOffSale(transaction, user.id);
    await requestFinalWithdrawals(transaction, context.config, user, destination);
    await eraseSettledDestinations(transaction, user.id);
    await transferEvents(transaction, user.id);
    await transferClubs(transaction, user.id);
    await releasePurchasedFiles(transaction, user.id);
    await enqueueMediaDeletion(transaction, [getUserDirectoryKey(user.id)]);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await deleteUserRow(transaction, user.id);
    await transaction
      .insert(accountDeletions)
      .values({ userIdHash: hashToken(user.id) })
      .onConflictDoNothing();
  });
}

export async function getDeletionStatus(
  context: AppContext,
  userId: string,
): Promise<DeletionStatus> {
  const rowCount = await context.database.$count(
    accountDeletions,
    eq(accountDeletions.userIdHash, hashToken(userId)),
  );
  return { isDeleted: rowCount > 0 };
}
