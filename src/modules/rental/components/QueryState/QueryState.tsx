import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, OfflineState } from '@/components';
import { useOnline } from '@/services/connectionStore';

/** Stands in for what a query has not delivered, and says why. */
export function QueryState({ query }: { query: UseQueryResult }): ReactElement {
  if (!useOnline()) return <OfflineState />;
  if (query.isError && !query.isFetching)
    return <ErrorState onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
