import type { AppRuntime } from '@/lib/runtime';

/** Sends fixes to the signed-in account's recorder, also when the app runs without any screen. */
export function defineLocationTask(runtime: AppRuntime): void {
  const { location } = runtime.services;
  location.defineTask(async (batch) => {
    await runtime.restoreState();
    const credentials = runtime.session.getCredentials();
    if (!credentials) return location.stopUpdates();
    const { recorder } = await runtime.getAccount(credentials.user.id);
    await recorder.handleBatch(batch);
  });
}
