import type { ReactElement } from 'react';
import { ErrorState, LoadingState, OfflineState } from './ListStates';
import { refusalText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';
import { retryLists, useLists, type ListName } from '@/services/lists';

/** Stands in for a list that has never reached this device. */
export function UnloadedList({ list }: { list: ListName }): ReactElement {
  const online = useOnline();
  const unheard = useLists(state => state.unheard[list]);
  if (!online) return <OfflineState />;
  return unheard ? (
    <ErrorState message={refusalText('unreachable')} onRetry={retryLists} />
  ) : (
    <LoadingState />
  );
}
