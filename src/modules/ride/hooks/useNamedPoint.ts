import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { Point } from '@domain/shared/geometry';
import { locateOnDevice } from '@geo/device';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';
import { usePosition } from '@/modules/booking';
import type { ChosenPlace } from '../stores/draft';

/** The device names the point at once. Once it has been still for `restMs`, the server adds the address. */
export function useNamedPoint(point: Point | null, restMs: number): ChosenPlace | null {
  const { firebase } = useServices();
  const language = useLanguage();
  const [still] = useDebounce(point, restMs);
  const { data } = useQuery({
    queryKey: ['locate', point, language],
    queryFn:
      point && point === still
        ? () => call(firebase, 'locatePoint', { point, language })
        : skipToken,
    staleTime: Infinity,
  });
  return useMemo(
    () => point && { ...point, ...(data ?? locateOnDevice(point, language)) },
    [point, data, language],
  );
}

/** The rider's position, with a name. */
export function useHere(): ChosenPlace | null {
  return useNamedPoint(
    usePosition(state => state.point),
    1500,
  );
}
