import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, OfflineState } from './ListStates';
import { errorText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';

/** Stands in for what a query has not delivered, and says why. */
export function QueryState({ query }: { query: UseQueryResult }): ReactElement {
  if (!useOnline()) return <OfflineState />;
  if (query.isError && !query.isFetching)
    return <ErrorState message={errorText(query.error)} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
