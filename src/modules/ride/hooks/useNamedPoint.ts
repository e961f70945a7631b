import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { Point } from '@domain/shared/geometry';
import { locateOnDevice, translatePlace } from '@geo/device';
import { useLanguage } from '@/i18n/useLanguage';
import { usePosition } from '@/modules/booking';
import { useServices } from '@/services/services';
import {
  flattenRoute,
  isNamed,
  mapRoute,
  type ChosenPlace,
  type Route,
  type Waypoint,
} from '../planning/waypoint';
import { buildLocateQuery } from '../queries';

const POSITION_REST_MS = 1500;

/** The device names the point at once. Once it has been still for `restMs`, the server adds the address. */
export function useNamedPoint(point: Point | null, restMs: number): ChosenPlace | null {
  const { firebase } = useServices();
  const language = useLanguage();
  const [restingPoint] = useDebounce(point, restMs);
  const { data } = useQuery({
    ...buildLocateQuery(firebase, point, language),
    enabled: point === restingPoint,
  });
  return useMemo(
    () => point && { lat: point.lat, lng: point.lng, ...(data ?? locateOnDevice(point, language)) },
    [point, data, language],
  );
}

/** The rider's position, with a name. */
export function useHere(): ChosenPlace | null {
  const position = usePosition(state => state.point);
  return useNamedPoint(position, POSITION_REST_MS);
}

/** `waypoint` by the best name known, in the rider's language. */
export function useNamedWaypoint(waypoint: Waypoint | null): ChosenPlace | null {
  const language = useLanguage();
  const place = waypoint && isNamed(waypoint) ? waypoint : null;
  const pin = useNamedPoint(place ? null : waypoint, 0);
  return useMemo(() => (place ? translatePlace(place, language) : pin), [place, pin, language]);
}

/** `useNamedWaypoint` for each waypoint of `route`. */
export function useNamedRoute(route: Route): Route<ChosenPlace> {
  const { firebase } = useServices();
  const language = useLanguage();
  const namedOnDevice = useMemo(
    () =>
      mapRoute(route, (waypoint): ChosenPlace =>
        isNamed(waypoint)
          ? translatePlace(waypoint, language)
          : { ...waypoint, ...locateOnDevice(waypoint, language) },
      ),
    [route, language],
  );
  // A return trip has one point twice, and `useQueries` needs distinct keys.
  const points = flattenRoute(route)
    .filter(waypoint => !isNamed(waypoint))
    .filter((point, index, all) => findPointIndex(all, point) === index);
  const located = useQueries({
    queries: points.map(point => buildLocateQuery(firebase, point, language)),
  });
  return mapRoute(namedOnDevice, place =>
    'followsRider' in place ? { ...place, ...located[findPointIndex(points, place)]?.data } : place,
  );
}

function findPointIndex(points: readonly Point[], { lat, lng }: Point): number {
  return points.findIndex(point => point.lat === lat && point.lng === lng);
}
