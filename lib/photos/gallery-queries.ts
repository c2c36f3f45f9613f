import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import { eventKeys } from '@/lib/events/queries';

export type Photo = Schemas['Photo'];
export type GalleryFilter = 'all' | 'noBib' | 'hidden' | 'failed';

const galleryKeys = {
  lists: ['gallery', 'list'] as const,
  getListKey: (eventId: string, filter: GalleryFilter) =>
    ['gallery', 'list', eventId, filter] as const,
  getPhotoKey: (photoId: string | null) => ['gallery', 'photo', photoId] as const,
};

/** Refreshes the galleries and the events' photo counts. */
export async function invalidateGalleries(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: galleryKeys.lists }),
    queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  ]);
}

export function useRefreshGalleries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateGalleries(queryClient);
}

export function useGallery(id: string, filter: GalleryFilter): PagedQuery<Photo> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: galleryKeys.getListKey(id, filter),
    fetchPage: (cursor) =>
      readData(
        api.GET('/events/{id}/gallery', { params: { path: { id }, query: { filter, cursor } } }),
      ),
  });
}

/** Fetches nothing while `id` is null. */
export function usePhoto(id: string | null): UseQueryResult<Photo> {
  const { api } = useAccount();
  return useQuery({
    queryKey: galleryKeys.getPhotoKey(id),
    queryFn: id ? () => readData(api.GET('/photos/{id}', { params: { path: { id } } })) : skipToken,
  });
}

export function useCorrectPhoto(
  id: string,
): UseMutationResult<Photo, Error, Schemas['PhotoChanges']> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH('/photos/{id}', { params: { path: { id } }, body })),
    onSuccess(photo) {
      queryClient.setQueryData(galleryKeys.getPhotoKey(id), photo);
      void invalidateGalleries(queryClient);
    },
  });
}

export function useDeletePhoto(id: string): UseMutationResult<unknown, Error, void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/photos/{id}', { params: { path: { id } } }),
    onSuccess: () => invalidateGalleries(queryClient),
  });
}
