import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAccount } from '@/contexts/AccountContext';
import { ApiError } from '@/lib/api/errors';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import { useRunSync } from '@/lib/runs/queries';
import type { SavedArt } from './art-store';
import type { ArtTemplate } from './design';

const PUSH_RETRY_INTERVAL_MS = 30_000;

const artKeys = {
  local: ['art', 'local'] as const,
  push: ['art', 'push'] as const,
  pull: ['art', 'pull'] as const,
};

/** Pushes after every sync of the runs, since the server takes art only for a run that it has. */
export function useArtSync(): void {
  const { artStore } = useAccount();
  const queryClient = useQueryClient();
  const runsSyncedAtMs = useRunSync().dataUpdatedAt;
  useQuery({
    queryKey: [...artKeys.push, runsSyncedAtMs],
    async queryFn() {
      await artStore.pushChanges();
      await queryClient.invalidateQueries({ queryKey: artKeys.local });
      return null;
    },
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && PUSH_RETRY_INTERVAL_MS,
  });
}

/** Returns the run's art on this phone, newest first, and fetches what other phones have made. */
export function useRunArt(runId: string): SavedArt[] {
  const { artStore } = useAccount();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: [...artKeys.pull, runId],
    async queryFn() {
      await artStore
        .pullArt(runId)
        .finally(() => queryClient.invalidateQueries({ queryKey: artKeys.local }));
      return null;
    },
  });
  const { data = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...artKeys.local, runId],
    queryFn: () => artStore.listArt(runId),
  });
  return data;
}

export function useSavedArt(artId: string): UseQueryResult<SavedArt> {
  const { artStore } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...artKeys.local, 'detail', artId],
    async queryFn() {
      const art = await artStore.findArt(artId);
      if (!art) throw new ApiError(404, 'not_found', `Art ${artId} is not on this phone`);
      return art;
    },
  });
}

function useArtMutation<Input, Result>(
  changeArt: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changeArt,
    async onSuccess() {
      // A push that is under way has read the table already, so a new one must follow it.
      void queryClient.resetQueries({ queryKey: artKeys.push });
      await queryClient.invalidateQueries({ queryKey: artKeys.local });
    },
  });
}

/** Takes over the temporary file at `uri`, and returns its stored URI. */
export function useSaveArt(
  runId: string,
): UseMutationResult<string, Error, { template: ArtTemplate; uri: string }> {
  const { artStore } = useAccount();
  return useArtMutation(({ template, uri }) =>
    artStore.saveArt({ id: randomUUID(), runId, template }, uri),
  );
}

export function useDeleteArt(): UseMutationResult<void, Error, string> {
  const { artStore } = useAccount();
  return useArtMutation((artId) => artStore.deleteArt(artId));
}

export function useRetryRefusedArt(): UseMutationResult<void, Error, string> {
  const { artStore } = useAccount();
  return useArtMutation((artId) => artStore.clearRefusal(artId));
}
