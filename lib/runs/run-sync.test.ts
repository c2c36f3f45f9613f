import { listTrackPoints } from '@/lib/recording/recording-repository';
import { createAppRuntime } from '@/lib/runtime';
import { createErrorResponse } from '@/test/support/fake-api';
import { createFakeRunServer } from '@/test/support/fake-run-server';
import { createTestServices } from '@/test/support/services';
import { createSavedRun } from '@/test/support/tracks';
import { PHOTOGRAPHER, RUNNER } from '@/test/support/users';
import { listUnsyncedRuns } from './history';
import { listRecords } from './records';
import { deleteRun, findRun, updateRunText } from './run-repository';

const EDITED_TEXT = { title: 'Hill reps', notes: 'Windy' };

let server;
let phone;
let run;

async function createPhone() {
  const runtime = createAppRuntime(createTestServices({ network: server }));
  await runtime.session.saveCredentials({ token: 'runner-token', user: RUNNER });
  return { runtime, ...(await runtime.getAccount(RUNNER.id)) };
}

function interceptNextRequest(interceptRequest) {
  server.interceptRequest = (request) => {
    server.interceptRequest = null;
    return interceptRequest(request);
  };
}

beforeEach(async () => {
  server = createFakeRunServer();
  phone = await createPhone();
  run = await createSavedRun(phone.database);
});

it('uploads a saved run and then frees its track', async () => {
  await phone.runSync.syncRuns();

  expect(server.runs.get(run.id)).toEqual(run);
  expect(await listUnsyncedRuns(phone.database)).toEqual([]);
  expect(await listTrackPoints(phone.database, run.id)).toEqual([]);
});

it('sends a run again when the response was lost', async () => {
  interceptNextRequest(async (request) => {
    await server.handleRequest(request);
    throw new TypeError('Network request failed');
  });
  await expect(phone.runSync.syncRuns()).rejects.toThrow('unreachable');
  expect(await listUnsyncedRuns(phone.database)).toHaveLength(1);

  await phone.runSync.syncRuns();

  expect([...server.runs.values()]).toEqual([run]);
  expect(await listUnsyncedRuns(phone.database)).toEqual([]);
});

it('restores identical runs and records on a new phone', async () => {
  await createSavedRun(phone.database, { dayOffset: 1 });
  const lastRun = await createSavedRun(phone.database, { dayOffset: 2, paceS: 280 });
  await phone.runSync.syncRuns();
  const newPhone = await createPhone();

  await newPhone.runSync.syncRuns();

  expect(await findRun(newPhone.database, lastRun.id)).toEqual(lastRun);
  expect(await listRecords(newPhone.database)).toEqual(await listRecords(phone.database));
});

it('keeps an edit made during the upload', async () => {
  interceptNextRequest(async (request) => {
    await updateRunText(phone.database, run.id, EDITED_TEXT);
    return server.handleRequest(request);
  });

  await phone.runSync.syncRuns();
  await phone.runSync.syncRuns();

  expect(server.runs.get(run.id)).toMatchObject(EDITED_TEXT);
});

it('keeps a deletion made during the upload', async () => {
  interceptNextRequest(async (request) => {
    await deleteRun(phone.database, run.id);
    return server.handleRequest(request);
  });

  await phone.runSync.syncRuns();
  await phone.runSync.syncRuns();

  expect(server.runs.get(run.id)).toBeNull();
});

it('lets a deletion on another phone win over an edit', async () => {
  await phone.runSync.syncRuns();
  const otherPhone = await createPhone();
  await deleteRun(otherPhone.database, run.id);
  await otherPhone.runSync.syncRuns();
  await updateRunText(phone.database, run.id, EDITED_TEXT);

  await phone.runSync.syncRuns();

  expect(await findRun(phone.database, run.id)).toBeUndefined();
});

it('sends later runs when the server fails on an earlier one', async () => {
  const laterRun = await createSavedRun(phone.database, { dayOffset: 1 });
  interceptNextRequest(() => createErrorResponse(500, 'internal_error'));

  await expect(phone.runSync.syncRuns()).rejects.toMatchObject({ status: 500 });

  expect([...server.runs.keys()]).toEqual([laterRun.id]);
});

describe('a refused run', () => {
  beforeEach(() => interceptNextRequest(() => createErrorResponse(422, 'impossible_run')));

  it('stays on the phone with the reason', async () => {
    await phone.runSync.syncRuns();

    expect(await listUnsyncedRuns(phone.database)).toEqual([
      { runId: run.id, refusalMessage: "Its date, distance or time isn't possible for a run." },
    ]);
  });

  it('does not hold back later runs', async () => {
    const laterRun = await createSavedRun(phone.database, { dayOffset: 1 });

    await phone.runSync.syncRuns();

    expect([...server.runs.keys()]).toEqual([laterRun.id]);
  });

  it('is sent again once its refusal is cleared', async () => {
    await phone.runSync.syncRuns();

    await phone.runSync.clearRefusal(run.id);
    await phone.runSync.syncRuns();

    expect(server.runs.get(run.id)).toEqual(run);
  });
});

it('uploads a run after an expired session is renewed', async () => {
  interceptNextRequest(() => createErrorResponse(401, 'unauthenticated'));
  await expect(phone.runSync.syncRuns()).rejects.toMatchObject({ status: 401 });

  await phone.runtime.session.saveCredentials({ token: 'new-token', user: RUNNER });
  await phone.runSync.syncRuns();

  expect(server.runs.get(run.id)).toEqual(run);
});

it('never uploads a run while another account is signed in', async () => {
  await phone.runtime.session.saveCredentials({ token: 'other-token', user: PHOTOGRAPHER });
  const otherAccount = await phone.runtime.getAccount(PHOTOGRAPHER.id);

  await Promise.allSettled([phone.runSync.syncRuns(), otherAccount.runSync.syncRuns()]);

  expect(server.runs.size).toBe(0);
});
