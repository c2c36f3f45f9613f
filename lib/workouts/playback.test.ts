import { chunk, range } from 'es-toolkit';
import { defineLocationTask } from '@/lib/recording/location-task';
import { createAppRuntime } from '@/lib/runtime';
import { createTestServices } from '@/test/support/services';
import { BASE_SPEED_MPS, createFix, createSteadyFixes, getTimeMs } from '@/test/support/tracks';
import { RUNNER } from '@/test/support/users';
import { countRemainingWorkouts } from './allowance';
import { findWorkout } from './catalogue';
import { createPlayback } from './playback';

/** At 5:00 per kilometre: 600 s of warm-up, 8 × (400 m in 120 s, then 90 s), and 480 s. */
const WORKOUT = findWorkout('track-400s');
const WORKOUT_DURATION_S = 2760;

let services;
let account;

async function launchApp(user = RUNNER) {
  const runtime = createAppRuntime(services);
  defineLocationTask(runtime);
  await runtime.session.saveCredentials({ token: 'runner-token', user });
  account = await runtime.getAccount(user.id);
}

function callAtSecond(second, command, ...args) {
  services.clock.timeMs = getTimeMs(second);
  return account.recorder[command](...args);
}

/** Starts the workout on a new phone. Its countdown ends at second 0. */
async function startWorkout(user) {
  services = createTestServices();
  await launchApp(user);
  await callAtSecond(-3, 'startRecording', {
    id: 'run-1',
    source: 'workout',
    timeZone: 'UTC',
    isAutopauseEnabled: true,
    workout: createPlayback(WORKOUT, 300),
  });
}

function deliverFixes(fixes) {
  return services.location.deliverFixes(fixes, { isAppInBackground: true });
}

function getPlayback() {
  return account.recorder.store.getState().recording.workout;
}

function takeStepCues() {
  return services.speech.spokenTexts.splice(0).filter((text) => !/^(Kilometre|Mile) /.test(text));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startWorkout();
});

afterEach(() => jest.useRealTimers());

it('speaks each cue of an interval workout on time while timers are frozen', async () => {
  const cues = takeStepCues().map((text) => [-3, text]);
  for (const second of range(WORKOUT_DURATION_S + 10)) {
    await deliverFixes(createSteadyFixes(second, second));
    cues.push(...takeStepCues().map((text) => [second, text]));
  }

  expect(cues).toEqual([
    [-3, 'Track 400s. Warm up for 10 minutes.'],
    ...range(8).flatMap((index) => [
      [
        600 + 210 * index,
        `Interval ${index + 1} of 8. Run fast for 400 metres. Aim for 4 minutes 40 seconds per kilometre.`,
      ],
      [720 + 210 * index, 'Recover for 1 minute 30 seconds.'],
    ]),
    [2280, 'Cool down for 8 minutes.'],
    [WORKOUT_DURATION_S, 'Workout complete. Well done.'],
  ]);
});

it('speaks the target in the user’s units', async () => {
  await startWorkout({ ...RUNNER, units: 'mi' });

  await callAtSecond(1, 'skipWorkoutStep');

  expect(takeStepCues().at(-1)).toMatch(/Aim for 7 minutes 30 seconds per mile\.$/);
});

it.each([7, 300])('ends steps at the same points in batches of %i fixes', async (batchSize) => {
  for (const batch of chunk(createSteadyFixes(0, 1000), batchSize)) await deliverFixes(batch);

  expect(getPlayback()).toMatchObject({ stepIndex: 4, stepStart: { activeS: 930 } });
});

it('holds a step during a manual pause', async () => {
  await deliverFixes(createSteadyFixes(0, 590));
  await callAtSecond(590, 'pauseRecording');

  await deliverFixes(createSteadyFixes(591, 900));

  expect(getPlayback().stepIndex).toBe(0);
});

it('counts down a recovery while the runner stands', async () => {
  await deliverFixes(createSteadyFixes(0, 720));

  await deliverFixes(range(721, 811).map((second) => createFix(second, 720 * BASE_SPEED_MPS)));

  expect(getPlayback()).toMatchObject({ stepIndex: 3, stepStart: { activeS: 810 } });
});

it('ends a timed step without a GPS signal', async () => {
  await callAtSecond(600, 'advanceWorkout');

  expect(getPlayback().stepIndex).toBe(1);
});

it('measures the next step from the point of a skip', async () => {
  await deliverFixes(createSteadyFixes(0, 30));
  await callAtSecond(30, 'skipWorkoutStep');

  await deliverFixes(createSteadyFixes(31, 160));

  expect(getPlayback()).toMatchObject({ stepIndex: 2, stepStart: { activeS: 150 } });
});

it('goes on after a restart without repeating a cue', async () => {
  await deliverFixes(createSteadyFixes(0, 650));
  takeStepCues();

  await launchApp();
  await deliverFixes(createSteadyFixes(651, 660));
  await deliverFixes(createSteadyFixes(661, 725));

  expect(takeStepCues()).toEqual(['Recover for 1 minute 30 seconds.']);
});

it('names the run after the workout', async () => {
  await callAtSecond(5, 'finishRecording');

  expect(account.recorder.store.getState().run.title).toBe('Track 400s');
});

describe('the free allowance', () => {
  it('stays used after the run is discarded', async () => {
    await callAtSecond(5, 'finishRecording');
    await callAtSecond(6, 'discardRecording');

    expect(await countRemainingWorkouts(account.database, '2026-03-09')).toBe(1);
  });

  it('is whole again in the next week', async () => {
    expect(await countRemainingWorkouts(account.database, '2026-03-16')).toBe(2);
  });
});
