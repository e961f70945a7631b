import { useFocusEffect } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { CommandResult } from '@domain/commands';
import type { PastJobCursor } from '@domain/commands/history';
import type { PastJob } from '@domain/history/pastJob';
import type { WorkSummary } from '@domain/history/workSummary';
import { dayOf, MINUTE } from '@domain/shared/time';
import { usePosition } from '@/modules/booking';
import { useNotices } from '@/modules/notifications';
import { call } from '@/services/commands';
import { queryClient } from '@/services/queryClient';
import { useServices } from '@/services/services';
import { useNow } from '@/services/useNow';
import { liveJob } from '../shift/choices';
import { useDriver } from '../store';

type QueryGroup = 'preorders' | 'history';

/** Nothing here polls, because an idle driver's hour should cost next to no reads. */
const STALE_TIME_MS = 30 * MINUTE;

export function refreshQueries(group: QueryGroup): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [group] });
}

export function useRefreshOnFocus(group: QueryGroup): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [group] }, { cancelRefetch: false });
    }, [group]),
  );
}

/** Refetches after a job, and after a notice, which may be about a reservation. */
export function useWorkQueryRefresh(): void {
  useEffect(() => {
    const unsubscribers = [
      useDriver.subscribe((driver, previous) => {
        if (liveJob(driver) || !liveJob(previous)) return;
        void refreshQueries('history');
        void refreshQueries('preorders');
      }),
      useNotices.subscribe((notices, previous) => {
        if (notices.receivedIds !== previous.receivedIds) void refreshQueries('preorders');
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, []);
}

export function usePreorders(): UseQueryResult<CommandResult<'listPreorders'>> {
  const { firebase } = useServices();
  const hasPosition = usePosition(({ point }) => point !== null);
  return useQuery({
    queryKey: ['preorders', hasPosition],
    queryFn: () => call(firebase, 'listPreorders', { position: usePosition.getState().point }),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export function useWorkSummary(): UseQueryResult<WorkSummary> {
  const { firebase } = useServices();
  const today = dayOf(useNow(MINUTE));
  return useQuery({
    queryKey: ['history', 'summary', today],
    queryFn: () => call(firebase, 'getWorkSummary', {}),
    staleTime: STALE_TIME_MS,
  });
}

export function usePastJobs(): UseInfiniteQueryResult<PastJob[]> {
  const { firebase } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', 'jobs'],
    queryFn: ({ pageParam }) => call(firebase, 'listPastJobs', { cursor: pageParam }),
    initialPageParam: null as PastJobCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.jobs),
    staleTime: STALE_TIME_MS,
  });
}
