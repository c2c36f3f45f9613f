import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

const STALE_TIME_MS = 15_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetry },
      // Offline, a mutation fails at once with a message instead of waiting for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}

/** For a query that reads the phone's own storage: it runs offline, and until it is invalidated. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;
