import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { createBinaryBody, readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import { showSuccessBanner } from '@/lib/feedback/banners';
import type { CameraHandle } from '@/lib/services/camera';
import { captureSelfie } from './selfie';

export type PhotoMatch = Schemas['PhotoMatch'];

export const matchKeys = {
  all: ['matches'] as const,
  getBibKey: (eventId: string, bib: string) => ['matches', eventId, bib] as const,
  /** Outside `all`: a selfie search cannot be fetched again, since the selfie no longer exists. */
  getSelfieKey: (eventId: string) => ['selfie-matches', eventId] as const,
};

export function useBibMatches(id: string, bib: string): PagedQuery<PhotoMatch> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: matchKeys.getBibKey(id, bib),
    fetchPage: (cursor) =>
      readData(
        api.GET('/events/{id}/photos', {
          params: { path: { id }, query: { bib, cursor, limit: 200 } },
        }),
      ),
    staleTime: 0,
  });
}

/** Takes a selfie and searches one event with it. Only the matches are retained. */
export function useSelfieSearch(id: string): UseMutationResult<void, Error, CameraHandle> {
  const { api } = useAccount();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(camera) {
      const selfie = createBinaryBody(await captureSelfie(camera, services), 'image/jpeg');
      const { items } = await readData(
        api.POST('/events/{id}/search/selfie', { params: { path: { id } }, ...selfie }),
      );
      queryClient.setQueryData(matchKeys.getSelfieKey(id), items);
    },
  });
}

/** Returns the matches of the last selfie search in this event, while they are in memory. */
export function useSelfieMatches(eventId: string): PhotoMatch[] | undefined {
  return useQuery<PhotoMatch[]>({ queryKey: matchKeys.getSelfieKey(eventId), queryFn: skipToken })
    .data;
}

export function useRequestRemoval({
  id,
  eventId,
}: Schemas['Photo']): UseMutationResult<unknown, Error, { reason: string }> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      api.POST('/photos/{id}/removal-requests', { params: { path: { id } }, body }),
    onSuccess() {
      queryClient.setQueryData<PhotoMatch[]>(matchKeys.getSelfieKey(eventId), (matches) =>
        matches?.filter((match) => match.id !== id),
      );
      void queryClient.invalidateQueries({ queryKey: matchKeys.all });
      showSuccessBanner("The photo is hidden for you. We'll review your request.");
    },
  });
}
