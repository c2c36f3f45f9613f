import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';

export type Balance = Schemas['Balance'];
export type Sale = Schemas['Sale'];
export type Withdrawal = Schemas['Withdrawal'];

const earningsKeys = {
  all: ['earnings'] as const,
  balances: ['earnings', 'balances'] as const,
  events: ['earnings', 'events'] as const,
  withdrawals: ['earnings', 'withdrawals'] as const,
  getDaysKey: (currency: string) => ['earnings', 'days', currency] as const,
  getSalesKey: (currency: string) => ['earnings', 'sales', currency] as const,
};

export function useRefreshEarnings(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: earningsKeys.all });
}

export function useBalances(): UseQueryResult<Balance[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: earningsKeys.balances,
    queryFn: async () => (await readData(api.GET('/earnings/balances'))).items,
  });
}

export function useDayTotals(currency: string): UseQueryResult<Schemas['DayTotal'][]> {
  const { api } = useAccount();
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return useQuery({
    queryKey: earningsKeys.getDaysKey(currency),
    queryFn: async () =>
      (await readData(api.GET('/earnings/days', { params: { query: { currency, timeZone } } })))
        .items,
  });
}

export function useEventTotals(): UseQueryResult<Schemas['EventTotal'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: earningsKeys.events,
    queryFn: async () => (await readData(api.GET('/earnings/events'))).items,
  });
}

export function useSales(currency: string): PagedQuery<Sale> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: earningsKeys.getSalesKey(currency),
    fetchPage: (cursor) =>
      readData(api.GET('/earnings/sales', { params: { query: { currency, cursor } } })),
    staleTime: 0,
  });
}

export function useWithdrawals(): PagedQuery<Withdrawal> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: earningsKeys.withdrawals,
    fetchPage: (cursor) => readData(api.GET('/withdrawals', { params: { query: { cursor } } })),
    staleTime: 0,
  });
}

export function useRequestWithdrawal(): UseMutationResult<
  Withdrawal,
  Error,
  Schemas['NewWithdrawal']
> {
  const { api } = useAccount();
  const refreshEarnings = useRefreshEarnings();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/withdrawals', { body })),
    onSettled: () => void refreshEarnings(),
  });
}
