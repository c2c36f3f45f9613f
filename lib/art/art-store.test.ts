import { deleteRun } from '@/lib/runs/run-repository';
import { createAppRuntime } from '@/lib/runtime';
import { createErrorResponse } from '@/test/support/fake-api';
import { createTestServices } from '@/test/support/services';
import { createSavedRun } from '@/test/support/tracks';
import { RUNNER } from '@/test/support/users';

const ART_ID = 'art-1';
const RUN_ID = 'run-1';

let services;
let database;
let artStore;
let serverArt;

function createServerArt(id) {
  return {
    id,
    runId: RUN_ID,
    template: 'bold',
    createdAt: '2026-03-09T08:00:00Z',
    imageUrl: '/image',
  };
}

beforeEach(async () => {
  services = createTestServices();
  const runtime = createAppRuntime(services);
  await runtime.session.saveCredentials({ token: 'runner-token', user: RUNNER });
  ({ artStore, database } = await runtime.getAccount(RUNNER.id));
  await createSavedRun(database, { id: RUN_ID });
  services.files.contents.set('temporary:art', Uint8Array.of(1));
  await artStore.saveArt({ id: ART_ID, runId: RUN_ID, template: 'bold' }, 'temporary:art');

  serverArt = [];
  Object.assign(services.network.responses, {
    [`GET /runs/${RUN_ID}/art`]: () => ({ items: serverArt }),
    [`PUT /run-art/${ART_ID}`]: () => void serverArt.push(createServerArt(ART_ID)),
    [`DELETE /run-art/${ART_ID}`]: () => void serverArt.pop(),
  });
});

it('uploads new art once', async () => {
  await artStore.pushChanges();
  await artStore.pushChanges();

  expect(serverArt).toHaveLength(1);
});

it('keeps unsent art through a pull', async () => {
  await artStore.pullArt(RUN_ID);

  expect(await artStore.listArt(RUN_ID)).toHaveLength(1);
});

it('keeps art queued while the server lacks its run', async () => {
  delete services.network.responses[`PUT /run-art/${ART_ID}`];

  await artStore.pushChanges();

  expect(await artStore.listArt(RUN_ID)).toMatchObject([{ isSynced: false, refusalMessage: null }]);
});

it('keeps refused art on the phone, with the reason', async () => {
  services.network.responses[`PUT /run-art/${ART_ID}`] = createErrorResponse(402, 'pro_required');

  await artStore.pushChanges();
  await artStore.pullArt(RUN_ID);

  expect(await artStore.listArt(RUN_ID)).toMatchObject([
    { refusalMessage: expect.stringContaining('Pro') },
  ]);
});

it('downloads art from another phone', async () => {
  serverArt.push(createServerArt('other-art'));

  await artStore.pullArt(RUN_ID);

  const art = (await artStore.listArt(RUN_ID)).find(({ id }) => id === 'other-art');
  expect(services.files.contents.has(art.uri)).toBe(true);
});

it('removes art that another phone deleted', async () => {
  await artStore.pushChanges();
  serverArt = [];

  await artStore.pullArt(RUN_ID);

  expect(await artStore.listArt(RUN_ID)).toEqual([]);
});

it('does not restore deleted art whose deletion is unsent', async () => {
  await artStore.pushChanges();
  await artStore.deleteArt(ART_ID);

  await artStore.pullArt(RUN_ID);

  expect(await artStore.listArt(RUN_ID)).toEqual([]);
});

it('sends a deletion', async () => {
  await artStore.pushChanges();
  await artStore.deleteArt(ART_ID);

  await artStore.pushChanges();

  expect(serverArt).toEqual([]);
});

it('deletes the file with its run', async () => {
  await deleteRun(database, RUN_ID);

  await artStore.pushChanges();

  expect(services.files.contents.size).toBe(0);
});
