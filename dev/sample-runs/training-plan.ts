import createRandom from 'alea';
import { addDays, addMinutes, startOfISOWeek } from 'date-fns';
import { range } from 'es-toolkit';
import type { RunText } from '@/lib/runs/run-repository';
import type { TrackPlan } from './generate-track';

const WEEK_COUNT = 14;

interface Session extends Partial<RunText> {
  /** 0 is Monday. */
  dayIndex: number;
  hour: number;
  distanceKm: number;
  /** Relative to the runner's easy pace. */
  paceFactor: number;
}

export interface PlannedRun extends TrackPlan, Partial<RunText> {
  startedAtMs: number;
}

const WEEKLY_SESSIONS: Session[] = [
  { dayIndex: 0, hour: 6.5, distanceKm: 5.5, paceFactor: 1.03 },
  { dayIndex: 1, hour: 18, distanceKm: 8, paceFactor: 0.9, title: 'Tempo Tuesday' },
  { dayIndex: 3, hour: 18.5, distanceKm: 6.5, paceFactor: 0.98 },
  { dayIndex: 6, hour: 8, distanceKm: 13, paceFactor: 1.02, title: 'Sunday long run' },
];

/** By weeks before the current one. Each replaces that week's long run. */
const RACES: Record<number, Session> = {
  1: {
    dayIndex: 5,
    hour: 9,
    distanceKm: 5.04,
    paceFactor: 0.81,
    title: 'Park 5K',
    notes: 'Went out hard and held on up the last hill.',
  },
  3: {
    dayIndex: 6,
    hour: 9,
    distanceKm: 21.24,
    paceFactor: 0.9,
    title: 'Half marathon',
    notes: 'Cool and still. Gels at 8 and 15 km.',
  },
  7: { dayIndex: 6, hour: 10, distanceKm: 10.08, paceFactor: 0.84, title: 'City 10K' },
};

/** Returns 14 weeks of slowly improving training that end before `nowMs`. */
export function planTraining(seed: string, easyPaceS: number, nowMs: number): PlannedRun[] {
  const getRandom = createRandom(seed);
  const plannedRuns = range(WEEK_COUNT).flatMap((weeksAgo) => {
    const race = RACES[weeksAgo];
    const sessions = WEEKLY_SESSIONS.slice(0, race ? -1 : undefined)
      .filter(() => weeksAgo === 0 || getRandom() > 0.2)
      .map((session) => ({
        ...session,
        distanceKm: session.distanceKm * (0.8 + 0.4 * getRandom()),
      }));
    return [...sessions, ...(race ? [race] : [])].map(
      ({ dayIndex, hour, distanceKm, paceFactor, ...text }) => {
        const day = addDays(startOfISOWeek(nowMs), dayIndex - 7 * weeksAgo);
        return {
          ...text,
          seed: `${seed} ${weeksAgo} ${dayIndex}`,
          startedAtMs: addMinutes(day, Math.round(60 * hour + 40 * getRandom())).getTime(),
          distanceM: 1000 * distanceKm,
          paceS: easyPaceS * paceFactor * (1 + 0.004 * weeksAgo + 0.02 * getRandom()),
          fixIntervalS: 4,
        };
      },
    );
  });
  return plannedRuns.filter(
    ({ startedAtMs, distanceM, paceS }) => startedAtMs + distanceM * paceS < nowMs,
  );
}
