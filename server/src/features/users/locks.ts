import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { users } from '../../db/schema/users.js';

/** Serialises the transactions of one user. Take this lock before any order's or event's. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}
