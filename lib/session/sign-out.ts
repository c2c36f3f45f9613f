import { hasErrorCode } from '@/lib/api/errors';
import type { AppRuntime } from '@/lib/runtime';

/** The tokens of sessions that have ended on this phone and not yet on the server. */
const PENDING_TOKENS_KEY = 'pending-sign-out-tokens';

async function readPendingTokens({ services }: AppRuntime): Promise<string[]> {
  return JSON.parse((await services.secureStorage.getItem(PENDING_TOKENS_KEY)) ?? '[]') as string[];
}

function writePendingTokens({ services }: AppRuntime, tokens: string[]): Promise<void> {
  return services.secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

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
  for (const token of await readPendingTokens(runtime)) {
    if (!(await revokeToken(runtime, token))) return;
    const pendingTokens = await readPendingTokens(runtime);
    await writePendingTokens(
      runtime,
      pendingTokens.filter((pendingToken) => pendingToken !== token),
    );
  }
}

/** Signs out at once, also offline. The server's session ends as soon as it can be reached. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const credentials = runtime.session.getCredentials();
  if (!credentials) return;
  // This stops location updates. The run's summary opens at the user's next sign-in.
  await (await runtime.getAccount(credentials.user.id)).recorder.finishRecording();
  await writePendingTokens(runtime, [...(await readPendingTokens(runtime)), credentials.token]);
  await runtime.session.clearCredentials();
  void revokePendingTokens(runtime);
}
