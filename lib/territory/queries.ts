import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { getMonth } from '@/lib/runs/calendar';
import { runKeys } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { getPaddedRegion, type Viewport } from './viewport';

export type Territory = Schemas['Territory'];
export type TerritoryShape = Schemas['TerritoryShape'];

const VIEWPORT_DEBOUNCE_MS = 200;

/** The key has the plan in it, because the server's answer depends on that. */
function useTerritoryScope(): { queryKey: unknown[]; month: string } {
  const month = getMonth(useToday());
  return { queryKey: [...runKeys.remote, 'territory', { month, isPro: useIsPro() }], month };
}

export function useTerritory(): UseQueryResult<Territory> {
  const { api } = useAccount();
  const { queryKey, month } = useTerritoryScope();
  return useQuery({
    queryKey,
    queryFn: () => readData(api.GET('/territory', { params: { query: { month } } })),
  });
}

/** Keeps the previous shapes while the map moves and the next ones load. */
export function useTerritoryShapes(
  viewport: Viewport,
): UseQueryResult<Schemas['TerritoryShapeList']> {
  const { api } = useAccount();
  const { queryKey, month } = useTerritoryScope();
  const [settledViewport] = useDebounce(viewport, VIEWPORT_DEBOUNCE_MS);
  const region = getPaddedRegion(settledViewport);
  return useQuery({
    queryKey: [...queryKey, region],
    queryFn: () =>
      readData(api.GET('/territory/shapes', { params: { query: { month, ...region } } })),
    placeholderData: keepPreviousData,
  });
}
