import fc from 'fast-check';
import { openAccountDatabase } from '@/lib/database/database';
import { formatAmount } from '@/lib/training/metrics';
import { createMemorySqlite } from '@/test/support/sqlite';
import { createSavedRun } from '@/test/support/tracks';
import { createGoalFormSchema } from './goal-form';
import { getGoalStatus, saveGoal } from './goals';

/** The Monday of a run with a `dayOffset` of zero. */
const WEEK_START = '2026-03-09';

describe('goal status', () => {
  let database;

  async function saveRuns(dayOffsets) {
    for (const dayOffset of dayOffsets) await createSavedRun(database, { dayOffset });
  }

  async function getStreak() {
    return (await getGoalStatus(database, WEEK_START)).streakWeekCount;
  }

  beforeEach(async () => {
    database = await openAccountDatabase(createMemorySqlite(), 'runner');
    await saveGoal(database, { weekStart: '2026-02-16', metric: 'runs', target: 1 });
  });

  it('carries a goal into later weeks', async () => {
    await saveRuns([0, 6]);

    expect(await getGoalStatus(database, WEEK_START)).toMatchObject({
      target: 1,
      progress: 2,
      isMet: true,
    });
  });

  it('has none after the goal is removed', async () => {
    await saveGoal(database, { weekStart: '2026-03-02', metric: 'runs', target: null });

    expect(await getGoalStatus(database, WEEK_START)).toBeNull();
  });

  it('keeps the streak while the current week is unmet', async () => {
    await saveRuns([-1, -14]);

    expect(await getStreak()).toBe(2);
  });

  it('ends the streak at a missed week', async () => {
    await saveRuns([0, -14]);

    expect(await getStreak()).toBe(1);
  });

  it('judges a past week by the goal that it had', async () => {
    await saveRuns([0, -7]);
    await saveGoal(database, { weekStart: WEEK_START, metric: 'distance', target: 40_000 });

    expect(await getStreak()).toBe(1);
  });
});

describe('goal form', () => {
  it('reads a decimal comma and surrounding spaces', () => {
    expect(createGoalFormSchema('km').parse({ metric: 'distance', amount: ' 12,5 ' }).target).toBe(
      12_500,
    );
  });

  it.each([
    ['distance', ''],
    ['distance', '0'],
    ['distance', '501'],
    ['distance', '1,000'],
    ['runs', '2.5'],
  ])('rejects a %s goal of "%s"', (metric, amount) => {
    expect(createGoalFormSchema('km').safeParse({ metric, amount }).success).toBe(false);
  });

  it('shows any distance as it was typed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 5000 }),
        fc.constantFrom('km', 'mi'),
        (tenths, units) => {
          const amount = String(tenths / 10);

          const { target } = createGoalFormSchema(units).parse({ metric: 'distance', amount });

          expect(formatAmount('distance', target, units).value).toBe(amount);
        },
      ),
      { seed: 1 },
    );
  });
});
