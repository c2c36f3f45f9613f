import type { LocalDatabase } from '@/lib/database/database';
import type { Recording } from '@/lib/database/schema/runs';
import { readData } from '@/lib/api/client';
import { saveGoal } from '@/lib/goals/goals';
import { buildRun } from '@/lib/recording/build-run';
import { insertTrackPoints, writeRecording } from '@/lib/recording/recording-repository';
import { getLocalDateTime, getMonth, getPeriodStart } from '@/lib/runs/calendar';
import { listHistoryPage } from '@/lib/runs/history';
import { refreshRuns } from '@/lib/runs/queries';
import { saveRun } from '@/lib/runs/run-repository';
import type { AppRuntime } from '@/lib/runtime';
import type { Account } from '@/lib/session/account';
import type { User } from '@/lib/session/session';
import { generateTrack } from './generate-track';
import { planTraining, type PlannedRun } from './training-plan';

/** The test accounts that have a history, with each one's easy pace in seconds per kilometre. */
const EASY_PACES_S: Record<string, number> = {
  'runner@splitframe.test': 355,
  'pro-runner@splitframe.test': 295,
};

async function savePlannedRun(
  database: LocalDatabase,
  id: string,
  plan: PlannedRun,
): Promise<void> {
  const { startedAtMs } = plan;
  const points = generateTrack(plan).map((fix) => ({ ...fix, t: startedAtMs + fix.t }));
  const finishedAtMs = points.at(-1)?.t ?? startedAtMs;
  const recording: Recording = {
    id,
    source: 'free',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...getLocalDateTime(startedAtMs),
    isAutopauseEnabled: true,
    startedAtMs,
    pauses: [],
    pausedAtMs: null,
    finishedAtMs,
    workout: null,
  };
  await writeRecording(database, recording);
  await insertTrackPoints(database, id, points);
  const run = buildRun(recording, finishedAtMs, points);
  await saveRun(database, { ...run, title: plan.title ?? run.title, notes: plan.notes ?? '' });
}

async function seedGoalAndChallenge({ api, database }: Account, today: string): Promise<void> {
  const weekStart = getPeriodStart(today, 'week', -8);
  await saveGoal(database, { weekStart, metric: 'distance', target: 15_000 });
  await saveGoal(database, {
    weekStart: getPeriodStart(today, 'week', 0),
    metric: 'distance',
    target: 30_000,
  });
  await api.PUT('/challenges/{month}/{kind}/entry', {
    params: { path: { month: getMonth(today), kind: '100k' } },
  });
}

async function seedHistory(runtime: AppRuntime, user: User, easyPaceS: number): Promise<void> {
  const account = await runtime.getAccount(user.id);
  const { api, database } = account;
  if ((await listHistoryPage(database)).items.length > 0) return;
  const changes = await readData(api.GET('/runs/changes', { params: { query: { limit: 1 } } }));
  if (changes.items.length > 0) return;

  const nowMs = runtime.services.clock.getTimeMs();
  await seedGoalAndChallenge(account, getLocalDateTime(nowMs).localDate);
  const plans = planTraining(user.email, easyPaceS, nowMs);
  await database.transaction(async (transaction) => {
    for (const [index, plan] of plans.entries()) {
      // With fixed ids, two devices that seed at the same time produce one history.
      const runId = user.id.slice(0, -4) + String(index).padStart(4, '0');
      await savePlannedRun(transaction, runId, plan);
    }
  });
  await refreshRuns(runtime.queryClient);
}

/** Gives a test account its sample runs at its first sign-in, through the app's own save and sync. */
export function seedHistoryOnSignIn(runtime: AppRuntime): void {
  runtime.session.store.subscribe(({ credentials }, previousState) => {
    const user = credentials?.user;
    const easyPaceS = user && EASY_PACES_S[user.email];
    if (!easyPaceS || user.id === previousState.credentials?.user.id) return;
    seedHistory(runtime, user, easyPaceS).catch((error: unknown) =>
      console.warn('The sample runs were not created', error),
    );
  });
}
