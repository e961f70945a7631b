import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { Point } from '@domain/shared/geometry';
import { summarizeSearch, type SearchSummary } from '@domain/shared/places';
import { SECOND } from '@domain/shared/time';
import { searchOnDevice } from '@geo/device';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';

const DEBOUNCE_MS = 300;
const TIMEOUT_MS = 6 * SECOND;

export interface PlaceSearch extends SearchSummary {
  server: 'waiting' | 'answered' | 'unreachable';
  retry: () => void;
}

/**
 * The device's matches show at once, and the server's take over when they come. Answers are kept
 * by their text, so a slow one can never replace a newer one.
 */
export function usePlaceSearch(
  text: string,
  from: Point | null,
  includesTours: boolean,
): PlaceSearch {
  const { firebase } = useServices();
  const language = useLanguage();
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const near = from && { lat: from.lat, lng: from.lng };
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search', text, near, language],
    queryFn: () => call(firebase, 'searchPlaces', { text, near, language }, TIMEOUT_MS),
    enabled: text !== '' && text === settled,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
  });
  const onDevice = useMemo(
    () => searchOnDevice(text, { near: from ?? undefined, language }),
    [text, from, language],
  );

  const results = (data?.places ?? onDevice).filter(place => includesTours || !place.tour);
  return {
    ...summarizeSearch(results),
    server: data ? 'answered' : isError && !isFetching ? 'unreachable' : 'waiting',
    retry: () => void refetch(),
  };
}
