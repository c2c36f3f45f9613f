import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';
import { UserFacingError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { showErrorBanner } from '@/lib/feedback/banners';
import type { AppRuntime } from '@/lib/runtime';

export const AUTH_CALLBACK_PATH = 'auth-callback';

async function signInWithProvider(
  { services, publicApi, session }: AppRuntime,
  providerId: string,
): Promise<void> {
  const request = new AuthRequest({
    clientId: 'splitframe',
    redirectUri: makeRedirectUri({ scheme: 'splitframe', path: AUTH_CALLBACK_PATH }),
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${services.apiUrl}/auth/providers/${providerId}/authorize`,
  });

  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new UserFacingError(
      result.params.error === 'email_not_verified'
        ? "That account's email address isn't verified. Continue with email instead."
        : "That sign-in didn't work. Try again, or continue with email.",
    );
  }
  // The user closed the browser or declined.
  if (result.type !== 'success') return;

  const body = { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '' };
  await session.saveCredentials(await readData(publicApi.POST('/auth/exchange', { body })));
}

export function useIdentityProviders(): UseQueryResult<Schemas['IdentityProvider'][]> {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: ['identity-providers'],
    queryFn: async () => (await readData(publicApi.GET('/auth/providers'))).items,
  });
}

export function useSocialSignIn(): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (providerId) => signInWithProvider(runtime, providerId),
    onError: showErrorBanner,
  });
}
