import { Mutex } from 'async-mutex';
import { and, eq, sql } from 'drizzle-orm';
import { readData, type ApiClient } from '@/lib/api/client';
import type { LocalDatabase } from '@/lib/database/database';
import { weeklyGoals, workoutStarts } from '@/lib/database/schema/training';
import { getLocalDateTime, getWeekStart } from '@/lib/runs/calendar';
import type { Clock } from '@/lib/services/clock';

/** Exchanges one account's workout starts and goals with the server. Every step is safe to repeat. */
export class TrainingSync {
  private readonly mutex = new Mutex();

  constructor(
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
  ) {}

  /** Rejects if the server is unavailable. Whatever was not sent stays marked as unsynced. */
  syncTraining(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.pushWorkoutStarts();
      await this.pullWorkoutStarts();
      await this.pushGoals();
      await this.pullGoals();
    });
  }

  private async pushWorkoutStarts(): Promise<void> {
    const { api, database } = this;
    const starts = await database
      .select()
      .from(workoutStarts)
      .where(eq(workoutStarts.isSynced, false));
    for (const { id, localDate } of starts) {
      await api.PUT('/workout-starts/{id}', { params: { path: { id } }, body: { localDate } });
      await database.update(workoutStarts).set({ isSynced: true }).where(eq(workoutStarts.id, id));
    }
  }

  private async pullWorkoutStarts(): Promise<void> {
    const query = { fromDate: getWeekStart(getLocalDateTime(this.clock.getTimeMs()).localDate) };
    const { items } = await readData(this.api.GET('/workout-starts', { params: { query } }));
    for (const start of items) {
      await this.database
        .insert(workoutStarts)
        .values({ ...start, isSynced: true })
        .onConflictDoNothing();
    }
  }

  private async pushGoals(): Promise<void> {
    const { api, database } = this;
    const goals = await database.select().from(weeklyGoals).where(eq(weeklyGoals.isSynced, false));
    for (const { weekStart, metric, target } of goals) {
      await api.PUT('/goals/{weekStart}', {
        params: { path: { weekStart } },
        body: { metric, target },
      });
      // A goal that was edited during the request stays unsynced.
      const isUnchanged = and(
        eq(weeklyGoals.weekStart, weekStart),
        eq(weeklyGoals.metric, metric),
        sql`${weeklyGoals.target} is ${target}`,
      );
      await database.update(weeklyGoals).set({ isSynced: true }).where(isUnchanged);
    }
  }

  private async pullGoals(): Promise<void> {
    const { items } = await readData(this.api.GET('/goals'));
    if (items.length === 0) return;
    await this.database
      .insert(weeklyGoals)
      .values(items.map((goal) => ({ ...goal, isSynced: true })))
      .onConflictDoUpdate({
        target: weeklyGoals.weekStart,
        set: { metric: sql`excluded.metric`, target: sql`excluded.target` },
        setWhere: eq(weeklyGoals.isSynced, true),
      });
  }
}
