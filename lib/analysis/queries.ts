import type { UseQueryResult } from '@tanstack/react-query';
import type { Period } from '@/lib/runs/calendar';
import { useRunQuery } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';
import { analyzeRuns, type Analysis } from './analysis';

export function useAnalysis(period: Period): UseQueryResult<Analysis> {
  const today = useToday();
  return useRunQuery(['analysis', period, today], (database) =>
    analyzeRuns(database, period, today),
  );
}
