import { and, eq, gt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { sessions } from '../../db/schema/auth.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { getUser } from '../users/service.js';
import type { SignInResult } from './schemas.js';

export interface Session {
  sessionId: string;
  user: UserRow;
}

/** A session ends after this long without a request. */
const SESSION_IDLE_TIMEOUT = { days: 90 };
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

function computeSessionExpiry(): Date {
  return DateTime.utc().plus(SESSION_IDLE_TIMEOUT).toJSDate();
}

export async function createSession(context: AppContext, user: UserRow): Promise<SignInResult> {
  const token = generateToken();
  await context.database
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), expiresAt: computeSessionExpiry() });
  return { token, user: await getUser(context, user) };
}

/** Returns the live session of `token`, and extends its expiry at most once a day. */
export async function findSession(context: AppContext, token: string): Promise<Session | null> {
  const [row] = await context.database
    .select({ sessionId: sessions.id, expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, new Date())));
  if (!row) return null;

  const expiresAt = computeSessionExpiry();
  if (expiresAt.getTime() - row.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await context.database
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.id, row.sessionId));
  }
  return { sessionId: row.sessionId, user: row.user };
}

export async function deleteSession(context: AppContext, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
}
