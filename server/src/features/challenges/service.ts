import { and, count, desc, eq, sql, sum } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { runs } from '../../db/schema/runs.js';
import { challengeEntries } from '../../db/schema/training.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { CHALLENGE_DEFINITIONS, type ChallengeDefinition } from './definitions.js';
import type { Challenge, ChallengeKey, ChallengeList } from './schemas.js';

/** The first and the last time zone to begin a day. */
const EXTREME_ZONES = ['UTC+14', 'UTC-12'];

export async function listChallenges(
  { database }: AppContext,
  user: UserRow,
  listedMonth: string,
): Promise<ChallengeList> {
  const runMonth = sql<string>`to_char(${runs.localDate}, 'YYYY-MM')`;
  const [monthTotals, entries, participants] = await Promise.all([
    database
      .select({ month: runMonth, runs: count(), distance: sum(runs.distanceM).mapWith(Number) })
      .from(runs)
      .where(eq(runs.userId, user.id))
      .groupBy(runMonth)
      .orderBy(desc(runMonth)),
    database.select().from(challengeEntries).where(eq(challengeEntries.userId, user.id)),
    database
      .select({ kind: challengeEntries.kind, count: count() })
      .from(challengeEntries)
      .where(eq(challengeEntries.month, listedMonth))
      .groupBy(challengeEntries.kind),
  ]);

  function mapChallenge(
    month: string,
    definition: ChallengeDefinition,
  ): Challenge & { isJoined: boolean } {
    const progress = monthTotals.find((totals) => totals.month === month)?.[definition.metric] ?? 0;
    const isJoined = entries.some(
      (entry) => entry.month === month && entry.kind === definition.kind,
    );
    const isCompleted = isJoined && Math.round(progress) >= definition.target;
    return { ...definition, month, progress, isJoined, isCompleted };
  }

  return {
    items: CHALLENGE_DEFINITIONS.map((definition) => ({
      ...mapChallenge(listedMonth, definition),
      participantCount: participants.find(({ kind }) => kind === definition.kind)?.count ?? 0,
    })),
    badges: monthTotals
      .flatMap(({ month }) =>
        CHALLENGE_DEFINITIONS.map((definition) => mapChallenge(month, definition)),
      )
      .filter(({ isCompleted }) => isCompleted),
  };
}

export async function joinChallenge(
  context: AppContext,
  user: UserRow,
  key: ChallengeKey,
): Promise<void> {
  const currentMonths = EXTREME_ZONES.map((zone) =>
    DateTime.now().setZone(zone).toFormat('yyyy-MM'),
  );
  if (!currentMonths.includes(key.month)) {
    throw new ApiError(
      'challenge_not_open',
      `${key.month} is not the current month in any time zone`,
    );
  }
  await context.database
    .insert(challengeEntries)
    .values({ ...key, userId: user.id })
    .onConflictDoNothing();
}

export async function leaveChallenge(
  context: AppContext,
  user: UserRow,
  { month, kind }: ChallengeKey,
): Promise<void> {
  await context.database
    .delete(challengeEntries)
    .where(
      and(
        eq(challengeEntries.month, month),
        eq(challengeEntries.kind, kind),
        eq(challengeEntries.userId, user.id),
      ),
    );
}
