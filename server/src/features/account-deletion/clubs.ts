import { and, eq, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { clubMembers, clubs } from '../../db/schema/clubs.js';
import { notifyUser } from '../notifications/service.js';

/** Gives each club of `ownerId` to its earliest other member, or deletes it if there is none. */
export async function transferClubs(transaction: QueryExecutor, ownerId: string): Promise<void> {
  const ownedClubs = await transaction
    .select()
    .from(clubs)
    .where(eq(clubs.ownerId, ownerId))
    .for('no key update');
  for (const club of ownedClubs) {
    const [successor] = await transaction
      .select()
      .from(clubMembers)
      .where(and(eq(clubMembers.clubId, club.id), ne(clubMembers.userId, ownerId)))
      .orderBy(clubMembers.createdAt)
      .limit(1);
    if (!successor) {
      await transaction.delete(clubs).where(eq(clubs.id, club.id));
      continue;
    }
    await transaction.update(clubs).set({ ownerId: successor.userId }).where(eq(clubs.id, club.id));
    await notifyUser(transaction, successor.userId, {
      type: 'ownership',
      title: `You now own ${club.name}`,
      body: 'Its owner has left Splitframe, and you have been a member the longest.',
      path: `/clubs/${club.id}`,
    });
  }
}
