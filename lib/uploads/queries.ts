import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { delay, throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { PagedQuery } from '@/lib/api/types';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { showErrorBanner } from '@/lib/feedback/banners';
import { invalidateGalleries } from '@/lib/photos/gallery-queries';
import type { QueueConditions } from './upload-queue';
import {
  countUploads,
  findRetryableFailure,
  listFailedEventIds,
  listUploads,
  type UploadCounts,
  type UploadListFilter,
} from './upload-rows';

const uploadKeys = {
  all: ['uploads'] as const,
  failedEventIds: ['uploads', 'failed-events'] as const,
  getCountsKey: (eventId: string) => ['uploads', 'counts', eventId] as const,
  getLatestKey: (eventId: string) => ['uploads', 'latest', eventId] as const,
  getFailureKey: (eventId: string) => ['uploads', 'failure', eventId] as const,
  getListKey: (filter: UploadListFilter) => ['uploads', 'list', filter] as const,
};

const PAGE_SIZE = 100;
const LOCAL_REFRESH_INTERVAL_MS = 200;
const GALLERY_REFRESH_INTERVAL_MS = 3000;

/** An invalidation cancels the read before it, so under constant change a slow read would never finish. */
function createSerialRefresh(invalidateQueries: () => Promise<void>): () => Promise<void> {
  let isOutdated = false;
  let isRefreshing = false;
  return async () => {
    isOutdated = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isOutdated) {
      isOutdated = false;
      await invalidateQueries();
      await delay(LOCAL_REFRESH_INTERVAL_MS);
    }
    isRefreshing = false;
  };
}

/** Refreshes the queries that the queue's progress outdates. */
export function useUploadRefresh(): void {
  const { uploadQueue } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshUploads = createSerialRefresh(() =>
      queryClient.invalidateQueries({ queryKey: uploadKeys.all }),
    );
    const refreshGalleries = throttle(
      () => void invalidateGalleries(queryClient),
      GALLERY_REFRESH_INTERVAL_MS,
    );
    return uploadQueue.changes.subscribe((state, previousState) => {
      void refreshUploads();
      if (state.processedCount > previousState.processedCount) refreshGalleries();
    });
  }, [uploadQueue, queryClient]);
}

export function useUploadCounts(eventId: string): UseQueryResult<UploadCounts> {
  const { database } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: uploadKeys.getCountsKey(eventId),
    queryFn: () => countUploads(database, eventId),
  });
}

export function useUploads(filter: UploadListFilter): PagedQuery<UploadRow> {
  const { database } = useAccount();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: uploadKeys.getListKey(filter),
    queryFn: ({ pageParam }) =>
      listUploads(database, filter, { beforeId: pageParam, limit: PAGE_SIZE }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (rows) => rows[PAGE_SIZE - 1]?.id,
    select: (data) => data.pages.flat(),
  });
}

/** The newest page alone, so that its cost does not grow with the queue. */
export function useLatestUploads(eventId: string): UseQueryResult<UploadRow[]> {
  const { database } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: uploadKeys.getLatestKey(eventId),
    queryFn: () =>
      listUploads(database, { eventId }, { beforeId: Number.MAX_SAFE_INTEGER, limit: PAGE_SIZE }),
  });
}

/** The event's newest failed upload that Retry can help. */
export function useRetryableFailure(eventId: string): UploadRow | null | undefined {
  const { database } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: uploadKeys.getFailureKey(eventId),
    queryFn: () => findRetryableFailure(database, eventId),
  }).data;
}

export function useFailedEventIds(): string[] {
  const { database } = useAccount();
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: uploadKeys.failedEventIds,
    queryFn: () => listFailedEventIds(database),
  });
  return data ?? [];
}

export function useDiscardFailedUploads(eventId: string): UseMutationResult<void, Error, void> {
  const { uploadQueue } = useAccount();
  return useMutation({ mutationFn: () => uploadQueue.discardFailedUploads(eventId) });
}

export function useQueueConditions(): QueueConditions {
  return useStore(useAccount().uploadQueue.conditions);
}

export function useStoredFileUri(fileKey: string): string | undefined {
  const { files } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['stored-file', fileKey],
    queryFn: () => files.getStoredFileUri(fileKey),
  }).data;
}

/** Opens the share sheet, from which the user can save the upload's local copy. */
export function useShareLocalCopy(): UseMutationResult<void, Error, UploadRow> {
  const { files, system } = useServices();
  return useMutation({
    mutationFn: async ({ fileKey }) => system.shareFile(await files.getStoredFileUri(fileKey)),
    onError: showErrorBanner,
  });
}
