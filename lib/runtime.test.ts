import { sql } from 'drizzle-orm';
import { createFakeNetwork } from '@/test/support/fake-api';
import { createTestServices } from '@/test/support/services';
import { PHOTOGRAPHER, RUNNER } from '@/test/support/users';
import { createAppRuntime } from './runtime';

async function createSignedInRuntime() {
  const runtime = createAppRuntime(
    createTestServices({ network: createFakeNetwork({ 'GET /me': RUNNER }) }),
  );
  await runtime.session.saveCredentials({ token: 'runner-token', user: RUNNER });
  return runtime;
}

function switchUser(runtime) {
  return runtime.session.saveCredentials({ token: 'photographer-token', user: PHOTOGRAPHER });
}

it('restores the session after a restart', async () => {
  const restartedRuntime = createAppRuntime((await createSignedInRuntime()).services);

  await restartedRuntime.restoreState();

  expect(restartedRuntime.session.getCredentials()).toEqual({
    token: 'runner-token',
    user: RUNNER,
  });
});

it('never sends one account’s request with another account’s token', async () => {
  const runtime = await createSignedInRuntime();
  const { api } = await runtime.getAccount(RUNNER.id);

  await switchUser(runtime);

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('ignores the rejection of an earlier session’s token', async () => {
  const runtime = await createSignedInRuntime();
  await switchUser(runtime);

  await runtime.session.expireToken('runner-token');

  expect(runtime.session.getCredentials().user).toEqual(PHOTOGRAPHER);
});

it('clears cached server data on sign-out', async () => {
  const runtime = await createSignedInRuntime();
  runtime.queryClient.setQueryData(['purchases'], ['photo']);

  await runtime.session.clearCredentials();

  expect(runtime.queryClient.getQueryData(['purchases'])).toBeUndefined();
});

it('gives each account a database of its own', async () => {
  const runtime = await createSignedInRuntime();
  await (await runtime.getAccount(RUNNER.id)).database.run(sql`create table notes (text)`);

  const { database } = await runtime.getAccount(PHOTOGRAPHER.id);

  expect(await database.all(sql`select name from sqlite_master where name = 'notes'`)).toEqual([]);
});
