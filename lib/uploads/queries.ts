import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { PagedQuery } from '@/lib/api/types';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { showErrorBanner } from '@/lib/feedback/banners';
import { invalidateGalleries } from '@/lib/photos/gallery-queries';
import { countUploads, listUploads, type UploadCounts, type UploadListFilter } from './upload-rows';

const uploadKeys = {
  all: ['uploads'] as const,
  getCountsKey: (eventId: string) => ['uploads', 'counts', eventId] as const,
  getListKey: (filter: UploadListFilter) => ['uploads', 'list', filter] as const,
};

const PAGE_SIZE = 100;
const MAX_PICKED_PHOTO_COUNT = 100;
const LOCAL_REFRESH_INTERVAL_MS = 200;
const GALLERY_REFRESH_INTERVAL_MS = 3000;

/** Runs the queue on every screen, and refreshes the queries that its progress outdates. */
export function useUploadQueueRunner(): void {
  const { uploadQueue } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => uploadQueue.startUploading(), [uploadQueue]);

  useEffect(() => {
    const refreshUploads = throttle(
      () => void queryClient.invalidateQueries({ queryKey: uploadKeys.all }),
      LOCAL_REFRESH_INTERVAL_MS,
    );
    const refreshGalleries = throttle(
      () => void invalidateGalleries(queryClient),
      GALLERY_REFRESH_INTERVAL_MS,
    );
    return uploadQueue.changes.subscribe((state, previousState) => {
      refreshUploads();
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

export function useStoredFileUri(fileKey: string): string | undefined {
  const { files } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['stored-file', fileKey],
    queryFn: () => files.getStoredFileUri(fileKey),
  }).data;
}

export function useAddLibraryPhotos(eventId: string): UseMutationResult<void, Error, void> {
  const { uploadQueue } = useAccount();
  const { files, photoLibrary } = useServices();
  return useMutation({
    async mutationFn() {
      for (const { uri, filename } of await photoLibrary.pickPhotos({
        maxCount: MAX_PICKED_PHOTO_COUNT,
      })) {
        const fileKey = `${randomUUID()}.jpg`;
        await files.storeFile(uri, fileKey);
        await uploadQueue.addUpload({ eventId, filename, fileKey });
      }
    },
    onError: showErrorBanner,
  });
}
