import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '@/lib/api/error-messages';
import { hasErrorCode, isOfflineError } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

interface QueryFallbackProps {
  query: QueryStatus;
  /** Shaped like the content. */
  skeleton: ReactNode;
}

/** What a query shows until it has data: its skeleton, "You're offline", or an error with Retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const retryButton = (
    <Button
      label="Retry"
      icon="refresh"
      variant="outlined"
      isBusy={query.isFetching}
      onPress={query.refetch}
    />
  );

  if (query.isPaused || isOfflineError(query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="secondaryText"
        title="You're offline"
        message={'This needs a connection.\nCheck your signal or Wi-Fi.'}
      >
        {/* A paused query cannot be retried, and resumes on reconnect. */}
        {!query.isPaused && retryButton}
      </EmptyState>
    );
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="compass-outline"
        color="secondaryText"
        title="Not available"
        message="This may have been removed, or the link may be wrong."
      >
        <Button label="Go back" variant="outlined" onPress={navigateBack} />
      </EmptyState>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title="Couldn't load this"
        message={getErrorMessage(query.error)}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <View accessible aria-label="Loading" aria-busy>
      {skeleton}
    </View>
  );
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and `QueryFallback` until then. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
