import { without } from 'es-toolkit';
import { hasErrorCode } from '@/lib/api/errors';
import type { AppRuntime } from '@/lib/runtime';
import { readStoredList, updateStoredList } from './stored-list';

/** The tokens of sessions that have ended on this phone and not yet on the server. */
const PENDING_TOKENS_KEY = 'pending-sign-out-tokens';

/** Returns whether the server no longer accepts `token`. */
async function revokeToken({ publicApi }: AppRuntime, token: string): Promise<boolean> {
  try {
    await publicApi.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return hasErrorCode(error, 'unauthenticated');
  }
}

export async function revokePendingTokens(runtime: AppRuntime): Promise<void> {
  const { secureStorage } = runtime.services;
  for (const token of await readStoredList(secureStorage, PENDING_TOKENS_KEY)) {
    if (!(await revokeToken(runtime, token))) return;
    await updateStoredList(secureStorage, PENDING_TOKENS_KEY, (tokens) => without(tokens, token));
  }
}

/** Signs out at once, also offline. The server's session ends as soon as it can be reached. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const credentials = runtime.session.getCredentials();
  if (!credentials) return;
  // This stops location updates. The run's summary opens at the user's next sign-in.
  await (await runtime.getAccount(credentials.user.id)).recorder.finishRecording();
  await updateStoredList(runtime.services.secureStorage, PENDING_TOKENS_KEY, (tokens) => [
    ...tokens,
    credentials.token,
  ]);
  await runtime.session.clearCredentials();
}
