import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { cacheSavedEvent, eventKeys, type RaceEvent } from '@/lib/events/queries';

export type TeamMember = Schemas['TeamMember'];

const teamKeys = { getTeamKey: (eventId: string) => ['team', eventId] as const };

export function useTeam(id: string): UseQueryResult<Schemas['Team']> {
  const { api } = useAccount();
  return useQuery({
    queryKey: teamKeys.getTeamKey(id),
    queryFn: () => readData(api.GET('/events/{id}/team', { params: { path: { id } } })),
    staleTime: 0,
  });
}

export function useJoinEvent(): UseMutationResult<RaceEvent, Error, { code: string }> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/me/events', { body })),
    onSuccess: (event) => cacheSavedEvent(queryClient, event),
  });
}

export function useRemoveMember(id: string): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) =>
      api.DELETE('/events/{id}/team/{userId}', { params: { path: { id, userId } } }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: teamKeys.getTeamKey(id) });
      void queryClient.invalidateQueries({ queryKey: eventKeys.all });
      void queryClient.invalidateQueries({ queryKey: eventKeys.openList });
    },
  });
}
