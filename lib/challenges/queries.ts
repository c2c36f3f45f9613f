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
import { getMonth } from '@/lib/runs/calendar';
import { runKeys } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';

export type Challenge = Schemas['Challenge'];
export type MonthChallenge = Schemas['MonthChallenge'];

const CHALLENGES_KEY = [...runKeys.remote, 'challenges'];

export function useChallenges(): UseQueryResult<Schemas['ChallengeList']> {
  const { api } = useAccount();
  const month = getMonth(useToday());
  return useQuery({
    queryKey: [...CHALLENGES_KEY, month],
    queryFn: () => readData(api.GET('/challenges', { params: { query: { month } } })),
  });
}

export function useSetChallengeJoined({
  month,
  kind,
}: Challenge): UseMutationResult<void, Error, boolean> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isJoined) {
      const params = { path: { month, kind } };
      if (isJoined) await api.PUT('/challenges/{month}/{kind}/entry', { params });
      else await api.DELETE('/challenges/{month}/{kind}/entry', { params });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CHALLENGES_KEY }),
  });
}
