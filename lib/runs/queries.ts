import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { ApiError } from '@/lib/api/errors';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { PagedQuery } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import type { LocalDatabase } from '@/lib/database/database';
import {
  getLifetimeTotals,
  getMonthTotals,
  listHistoryPage,
  listUnsyncedRuns,
  listWeekTotals,
  type DayTotals,
  type HistoryRun,
  type RunTotals,
  type UnsyncedRun,
} from './history';
import { listNewRecords, listRecords, type NewRecord, type PersonalRecord } from './records';
import { deleteRun, findRun, updateRunText, type Run, type RunText } from './run-repository';

const SYNC_RETRY_INTERVAL_MS = 30_000;

export const runKeys = {
  /** The prefix of every query over the phone's runs. Each local change and sync invalidates it. */
  local: ['runs'] as const,
  /** The prefix of every query that the server answers from its runs. Each run sync invalidates it. */
  remote: ['server-runs'] as const,
  sync: ['run-sync'] as const,
};

export function useRunQuery<Data>(
  key: string[],
  readRuns: (database: LocalDatabase) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...runKeys.local, ...key],
    queryFn: () => readRuns(database),
  });
}

export function useRunHistory(): PagedQuery<HistoryRun> {
  const { database } = useAccount();
  return usePagedQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...runKeys.local, 'history'],
    fetchPage: (cursor) => listHistoryPage(database, cursor),
  });
}

export function useRun(runId: string): UseQueryResult<Run> {
  return useRunQuery(['detail', runId], async (database) => {
    const run = await findRun(database, runId);
    if (!run) throw new ApiError(404, 'not_found', `Run ${runId} is not on this phone`);
    return run;
  });
}

export function useLifetimeTotals(): UseQueryResult<RunTotals> {
  return useRunQuery(['lifetime'], getLifetimeTotals);
}

export function useMonthTotals(month: string): UseQueryResult<RunTotals> {
  return useRunQuery(['month', month], (database) => getMonthTotals(database, month));
}

export function useWeekTotals(weekStart: string): UseQueryResult<DayTotals[]> {
  return useRunQuery(['week', weekStart], (database) => listWeekTotals(database, weekStart));
}

export function useRecords(): UseQueryResult<PersonalRecord[]> {
  return useRunQuery(['records'], listRecords);
}

export function useNewRecords(run: Run): UseQueryResult<NewRecord[]> {
  return useRunQuery(['new-records', run.id], (database) => listNewRecords(database, run));
}

/** Returns undefined for a run that the server has in its current form. */
export function useUnsyncedRun(runId: string): UnsyncedRun | undefined {
  return useRunQuery(['unsynced'], listUnsyncedRuns).data?.find((run) => run.runId === runId);
}

/** Syncs at launch, on reconnect, on return to the foreground, and repeatedly after a failure. */
export function useSyncQuery(name: string, syncData: () => Promise<void>): UseQueryResult<null> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...runKeys.sync, name],
    async queryFn() {
      // A sync that fails part-way has changed the local data too.
      await syncData().finally(() => queryClient.invalidateQueries({ queryKey: runKeys.local }));
      return null;
    },
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && SYNC_RETRY_INTERVAL_MS,
  });
}

export function useRunSync(): UseQueryResult<null> {
  const { runSync } = useAccount();
  const queryClient = useQueryClient();
  return useSyncQuery('runs', async () => {
    await runSync.syncRuns();
    // Invalidation alone would keep the answer to a first request that was sent before the sync.
    await queryClient.cancelQueries({ queryKey: runKeys.remote });
    void queryClient.invalidateQueries({ queryKey: runKeys.remote });
  });
}

/** Refreshes the screens after a change to the phone's runs, and starts a sync. */
export async function refreshRuns(queryClient: QueryClient): Promise<void> {
  // A sync that is under way has read the outbox already, so a new one must follow it.
  await queryClient.cancelQueries({ queryKey: runKeys.sync });
  void queryClient.invalidateQueries({ queryKey: runKeys.sync });
  await queryClient.invalidateQueries({ queryKey: runKeys.local });
}

export function useRunMutation<Input = void>(
  changeRuns: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: changeRuns, onSuccess: () => refreshRuns(queryClient) });
}

export function useUpdateRunText(runId: string): UseMutationResult<void, Error, RunText> {
  const { database } = useAccount();
  return useRunMutation((text: RunText) => updateRunText(database, runId, text));
}

export function useDeleteRun(runId: string): UseMutationResult<void, Error, void> {
  const { database } = useAccount();
  return useRunMutation(() => deleteRun(database, runId));
}

export function useRetryRefusedRun(runId: string): UseMutationResult<void, Error, void> {
  const { runSync } = useAccount();
  return useRunMutation(() => runSync.clearRefusal(runId));
}
