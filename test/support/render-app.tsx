import { act, renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { defineLocationTask } from '@/lib/recording/location-task';
import { createAppRuntime } from '@/lib/runtime';
import { createFakeNetwork } from './fake-api';
import { createTestServices } from './services';
import { RUNNER } from './users';

/**
 * Renders the real routes at `url`, signed in as `user` (null for signed out). `responses` is the
 * fake API's table, and `prepareAccount(account, runtime)` fills SQLite before the first render.
 */
export async function renderApp({
  url = '/',
  user = RUNNER,
  responses,
  services: overrides,
  prepareAccount,
} = {}) {
  const network = createFakeNetwork({
    'GET /me': user,
    'GET /runs/changes': { items: [], nextCursor: null, syncCursor: null },
    'GET /goals': { items: [] },
    'GET /workout-starts': { items: [] },
    ...responses,
  });
  const services = createTestServices({ network, ...overrides });
  const runtime = createAppRuntime(services);
  defineLocationTask(runtime);
  if (user) await runtime.session.saveCredentials({ token: 'test-token', user });
  await prepareAccount?.(await runtime.getAccount(user.id), runtime);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await act(() => runtime.restoreState());
  return { runtime, services };
}
