import { chunk } from 'es-toolkit';
import { findRun } from '@/lib/runs/run-repository';
import { createAppRuntime } from '@/lib/runtime';
import { signOut } from '@/lib/session/sign-out';
import { createTestServices } from '@/test/support/services';
import { createFix, createSteadyFixes, getTimeMs } from '@/test/support/tracks';
import { RUNNER } from '@/test/support/users';
import { defineLocationTask } from './location-task';
import { getLiveStatus } from './recorder-state';
import { listTrackPoints } from './recording-repository';

const RECORDING_OPTIONS = {
  id: 'run-1',
  source: 'free',
  timeZone: 'UTC',
  isAutopauseEnabled: true,
};
const RUN_TEXT = { title: 'River loop', notes: '' };

let services;
let runtime;
let recorder;
let database;

/** A new process on the same phone, with nothing but its location task. */
function launchHeadless() {
  runtime = createAppRuntime(services);
  defineLocationTask(runtime);
}

async function openAccount() {
  await runtime.restoreState();
  ({ recorder, database } = await runtime.getAccount(RUNNER.id));
}

async function relaunchApp() {
  services.location.isUpdating = false;
  launchHeadless();
  await openAccount();
}

function callAtSecond(second, command, ...args) {
  services.clock.timeMs = getTimeMs(second);
  return recorder[command](...args);
}

/** Starts a run on a new phone. Its countdown ends at second 0. */
async function startRun() {
  services = createTestServices();
  launchHeadless();
  await runtime.session.saveCredentials({ token: 'runner-token', user: RUNNER });
  await openAccount();
  await callAtSecond(-3, 'startRecording', RECORDING_OPTIONS);
}

function deliverSeconds(fromSecond, toSecond, options) {
  return services.location.deliverFixes(createSteadyFixes(fromSecond, toSecond), options);
}

function getState() {
  return recorder.store.getState();
}

function getStatusAtSecond(second) {
  return getLiveStatus(getState(), getTimeMs(second));
}

async function finishRun() {
  await recorder.finishRecording();
  return getState().run;
}

beforeEach(startRun);

describe('idle → recording', () => {
  it('starts location updates and the countdown', () => {
    expect(services.location.isUpdating).toBe(true);
    expect(getStatusAtSecond(-1)).toBe('countdown');
  });

  it('starts the clock without a fix', () => {
    expect(getStatusAtSecond(8)).toBe('waitingForGps');
    expect(getState().tracker.getProgress(getTimeMs(8)).durationS).toBe(8);
  });

  it('starts the clock at once when the countdown is skipped', async () => {
    await callAtSecond(-2, 'skipCountdown');

    expect(getState().tracker.getProgress(getTimeMs(0)).durationS).toBe(2);
  });

  it('ignores a second start', async () => {
    await recorder.startRecording({ ...RECORDING_OPTIONS, id: 'run-2' });

    expect(getState().recording.id).toBe('run-1');
  });
});

describe('recording', () => {
  it('stores every fix, also one too inaccurate to count', async () => {
    const fixes = [createFix(0, 0), createFix(1, 3, { accM: 80 })];

    await services.location.deliverFixes(fixes);

    expect(await listTrackPoints(database, 'run-1')).toEqual(fixes);
  });

  it('reports a weak signal during 90 s without fixes, and keeps the clock running', async () => {
    await deliverSeconds(0, 600);

    expect(getStatusAtSecond(690)).toBe('weakSignal');
    expect(getState().tracker.getProgress(getTimeMs(690)).durationS).toBe(690);
  });

  it('reports an autopause after 10 s of standing', async () => {
    await services.location.deliverFixes(createSteadyFixes(0, 10, 0));

    expect(getStatusAtSecond(10)).toBe('autopaused');
  });

  it.each([1, 7, 300])(
    'gives the same run from batches of %i fixes as from one batch',
    async (batchSize) => {
      await deliverSeconds(0, 1560);
      const expected = await finishRun();
      await startRun();

      for (const batch of chunk(createSteadyFixes(0, 1560), batchSize))
        await services.location.deliverFixes(batch);

      expect(await finishRun()).toEqual(expected);
    },
  );
});

describe('recording → paused', () => {
  beforeEach(async () => {
    await deliverSeconds(0, 57);
    await callAtSecond(60, 'pauseRecording');
  });

  it('keeps location updates running', () => {
    expect(getState().status).toBe('paused');
    expect(services.location.isUpdating).toBe(true);
  });

  it('counts the fixes stamped before Pause and delivered after it, and no later ones', async () => {
    await deliverSeconds(58, 90);

    expect(getState().tracker.getProgress(getTimeMs(90)).distanceM).toBeCloseTo(200);
  });

  it('stores no fix stamped after Pause', async () => {
    await deliverSeconds(58, 90);

    expect((await listTrackPoints(database, 'run-1')).at(-1).t).toBe(getTimeMs(60));
  });
});

describe('paused', () => {
  beforeEach(async () => {
    await deliverSeconds(0, 60);
    await recorder.pauseRecording();
    await deliverSeconds(61, 119);
  });

  it('→ recording continues in a new route segment', async () => {
    await callAtSecond(120, 'resumeRecording');
    await deliverSeconds(120, 150);

    const run = await finishRun();
    expect(run).toMatchObject({ distanceM: 300, durationS: 90, elapsedS: 150 });
    expect(run.polylines).toHaveLength(2);
  });

  it('→ finished ends the run where the pause began', async () => {
    expect(await finishRun()).toMatchObject({ distanceM: 200, elapsedS: 60 });
  });

  it('stays paused through a restart', async () => {
    await relaunchApp();

    expect(getState().status).toBe('paused');
  });
});

describe('recording → finished', () => {
  beforeEach(async () => {
    await deliverSeconds(0, 600);
    await finishRun();
  });

  it('stops location updates', () => {
    expect(services.location.isUpdating).toBe(false);
  });

  it('keeps the unsaved run through a restart', async () => {
    const expected = getState();

    await relaunchApp();

    expect(getState()).toEqual(expected);
  });

  it('→ idle by saving stores the run', async () => {
    await recorder.saveRecording(RUN_TEXT);
    await relaunchApp();

    expect(getState().status).toBe('idle');
    expect(await findRun(database, 'run-1')).toMatchObject({ ...RUN_TEXT, distanceM: 2000 });
  });

  it('stays finished when saving fails', async () => {
    await database.run('pragma query_only = on');

    await expect(recorder.saveRecording(RUN_TEXT)).rejects.toThrow();

    expect(getState().status).toBe('finished');
  });

  it('→ idle by discarding deletes the fixes', async () => {
    await recorder.discardRecording();

    expect(getState().status).toBe('idle');
    expect(await listTrackPoints(database, 'run-1')).toEqual([]);
  });
});

describe('recording → interrupted, when the process dies after 600 fixes', () => {
  beforeEach(async () => {
    await deliverSeconds(0, 600);
    await relaunchApp();
  });

  it('offers the same run', () => {
    expect(getState()).toMatchObject({ status: 'interrupted', recording: { id: 'run-1' } });
  });

  it('→ recording restarts updates and does not count the time while dead', async () => {
    await callAtSecond(900, 'resumeRecording');
    expect(services.location.isUpdating).toBe(true);
    await deliverSeconds(900, 1200);

    expect(await finishRun()).toMatchObject({ distanceM: 3000, durationS: 900, elapsedS: 1200 });
  });

  it('→ finished ends the run at its last fix', async () => {
    await callAtSecond(86_400, 'finishRecording');

    expect(getState().run).toMatchObject({ distanceM: 2000, durationS: 600, elapsedS: 600 });
  });

  it('stops the updates that the system restored until the runner decides', async () => {
    services.location.isUpdating = true;

    await deliverSeconds(605, 606);

    expect(getState().status).toBe('interrupted');
    expect(services.location.isUpdating).toBe(false);
  });
});

describe('a relaunch in the background', () => {
  async function relaunchAtSecond(second) {
    await deliverSeconds(0, 600);
    launchHeadless();
    await deliverSeconds(second, second + 300, { isAppInBackground: true });
    await openAccount();
  }

  it('bridges a gap of seconds', async () => {
    await relaunchAtSecond(615);

    expect(await finishRun()).toMatchObject({ distanceM: 3050, durationS: 915 });
  });

  it('records a gap of minutes as a pause', async () => {
    await relaunchAtSecond(720);

    expect(await finishRun()).toMatchObject({ distanceM: 3000, durationS: 900 });
  });

  it('does not resume after an hour', async () => {
    await relaunchAtSecond(4200);

    expect(getState().status).toBe('interrupted');
  });
});

describe('voice cues', () => {
  it('speaks each split once, from the location task', async () => {
    for (const batch of chunk(createSteadyFixes(0, 650), 10))
      await services.location.deliverFixes(batch);

    expect(services.speech.spokenTexts).toEqual([
      'Kilometre 1 in 5 minutes.',
      'Kilometre 2 in 5 minutes. Total time 10 minutes.',
    ]);
  });

  it('speaks miles to a user of miles', async () => {
    await runtime.session.saveUser({ ...RUNNER, units: 'mi' });

    await deliverSeconds(0, 500);

    expect(services.speech.spokenTexts).toEqual(['Mile 1 in 8 minutes 3 seconds.']);
  });

  it('speaks nothing when turned off', async () => {
    runtime.settings.setState({ areVoiceCuesEnabled: false });

    await deliverSeconds(0, 650);

    expect(services.speech.spokenTexts).toEqual([]);
  });

  it('does not repeat a split after a restart', async () => {
    await deliverSeconds(0, 350);

    await relaunchApp();
    await recorder.resumeRecording();

    expect(services.speech.spokenTexts).toHaveLength(1);
  });
});

describe('the session', () => {
  it('outlasts a 401 while the run is in progress or unsaved', async () => {
    await runtime.session.expireToken('runner-token');
    await finishRun();

    expect(runtime.session.getCredentials()).not.toBeNull();
  });

  it('expires once the run is saved', async () => {
    await runtime.session.expireToken('runner-token');
    await finishRun();

    await recorder.saveRecording(RUN_TEXT);

    expect(runtime.session.store.getState()).toEqual({ credentials: null, hasExpired: true });
  });

  it('finishes and keeps the run on sign-out', async () => {
    await deliverSeconds(0, 600);

    await signOut(runtime);

    expect(services.location.isUpdating).toBe(false);
    await relaunchApp();
    expect(getState()).toMatchObject({ status: 'finished', run: { distanceM: 2000 } });
  });
});
