import { getGoalStatus, saveGoal } from '@/lib/goals/goals';
import { createAppRuntime } from '@/lib/runtime';
import { countRemainingWorkouts, insertWorkoutStart } from '@/lib/workouts/allowance';
import { createFakeNetwork } from '@/test/support/fake-api';
import { createTestServices } from '@/test/support/services';
import { RUNNER } from '@/test/support/users';

const WEEK_START = '2026-03-09';
const GOAL = { weekStart: WEEK_START, metric: 'runs', target: 3 };
const START = { id: 'run-1', localDate: WEEK_START };

let responses;
let phone;

async function createPhone() {
  const runtime = createAppRuntime(createTestServices({ network: createFakeNetwork(responses) }));
  await runtime.session.saveCredentials({ token: 'runner-token', user: RUNNER });
  return runtime.getAccount(RUNNER.id);
}

/** Syncs `phone`, and returns the database of a new installation after its first sync. */
async function reinstallApp() {
  await phone.trainingSync.syncTraining();
  const { trainingSync, database } = await createPhone();
  await trainingSync.syncTraining();
  return database;
}

async function storeGoal(request) {
  responses['GET /goals'].items = [{ weekStart: WEEK_START, ...(await request.json()) }];
}

beforeEach(async () => {
  responses = {
    'GET /goals': { items: [] },
    'GET /workout-starts': { items: [] },
    [`PUT /goals/${WEEK_START}`]: storeGoal,
    'PUT /workout-starts/run-1': async (request) => {
      responses['GET /workout-starts'].items = [{ id: 'run-1', ...(await request.json()) }];
    },
  };
  phone = await createPhone();
});

it('restores the used allowance after a reinstall', async () => {
  await insertWorkoutStart(phone.database, START);

  expect(await countRemainingWorkouts(await reinstallApp(), WEEK_START)).toBe(1);
});

it('counts a synced start once', async () => {
  await insertWorkoutStart(phone.database, START);

  await phone.trainingSync.syncTraining();

  expect(await countRemainingWorkouts(phone.database, WEEK_START)).toBe(1);
});

it('restores the goal after a reinstall', async () => {
  await saveGoal(phone.database, GOAL);

  expect((await getGoalStatus(await reinstallApp(), WEEK_START)).target).toBe(3);
});

it('takes a goal that another phone changed', async () => {
  await saveGoal(phone.database, GOAL);
  await phone.trainingSync.syncTraining();
  responses['GET /goals'].items = [{ ...GOAL, target: 4 }];

  await phone.trainingSync.syncTraining();

  expect((await getGoalStatus(phone.database, WEEK_START)).target).toBe(4);
});

it('keeps a goal that was edited during a sync', async () => {
  await saveGoal(phone.database, GOAL);
  responses[`PUT /goals/${WEEK_START}`] = async (request) => {
    await storeGoal(request);
    await saveGoal(phone.database, { ...GOAL, target: 5 });
  };

  await phone.trainingSync.syncTraining();

  expect((await getGoalStatus(phone.database, WEEK_START)).target).toBe(5);
});
