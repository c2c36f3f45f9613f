import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useSyncQuery } from '@/lib/runs/queries';

export function useTrainingSync(): UseQueryResult<null> {
  const { trainingSync } = useAccount();
  return useSyncQuery('training', () => trainingSync.syncTraining());
}
