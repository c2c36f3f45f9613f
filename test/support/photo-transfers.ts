import { uploads } from '@/lib/database/schema/uploads';
import { createAppRuntime } from '@/lib/runtime';
import { PHOTOGRAPHER } from './users';

/**
 * Returns `services` as one process sees them. After `killProcess`, no call starts or returns and
 * no timer fires, so the app gets no chance to clean up.
 */
function createProcessServices(services) {
  const lifetime = new AbortController();
  const waitIfKilled = () => lifetime.signal.aborted && new Promise(() => {});

  function guardCall(callService) {
    return async (...parameters) => {
      await waitIfKilled();
      return callService(...parameters).finally(waitIfKilled);
    };
  }

  const { background, cameraLink, files, network, sqlite } = services;
  const limitSignal = (signal) => AbortSignal.any([signal, lifetime.signal]);
  return {
    ...services,
    background: {
      ...background,
      startTimer: (callback, delayMs) =>
        background.startTimer(() => lifetime.signal.aborted || callback(), delayMs),
    },
    files: new Proxy(files, { get: (_files, name) => guardCall(files[name]) }),
    network: {
      ...network,
      sendRequest: guardCall((request, signal) =>
        network.sendRequest(request, limitSignal(signal)),
      ),
      sendFile: guardCall((request, body, signal) =>
        network.sendFile(request, body, limitSignal(signal)),
      ),
    },
    sqlite: {
      openDatabase: async (name) => ({
        runStatement: guardCall((await sqlite.openDatabase(name)).runStatement),
      }),
    },
    async killProcess(databaseName) {
      lifetime.abort();
      cameraLink.closeConnections();
      // SQLite discards an open transaction. The statement fails if there is none.
      await Promise.allSettled([
        (await sqlite.openDatabase(databaseName)).runStatement('rollback', []),
      ]);
    },
  };
}

/** Starts the upload queue and any unfinished tether session on `services`, as a launch does. */
export async function launchPhotoTransfers(
  services,
  credentials = { token: 'token', user: PHOTOGRAPHER },
) {
  const processServices = createProcessServices(services);
  const runtime = createAppRuntime(processServices);
  await runtime.session.saveCredentials(credentials);
  const account = await runtime.getAccount(credentials.user.id);
  await account.startPhotoTransfers();
  return {
    ...account,
    runtime,
    listUploads: () => account.database.select().from(uploads),
    killApp: () => processServices.killProcess(`${credentials.user.id}.db`),
  };
}
