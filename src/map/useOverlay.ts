import { useMemo } from 'react';
import { decodePath, encodePath } from '@domain/shared/geometry';
import type { MapColours } from '@/theme/mapColours';
import { tripOverlay } from './style/tripOverlay';
import type { MapOverlay } from '@/services/mapPort';
import type { MapMarker, MapRoute } from './types';

/** Stays the same object until the route or a marker's position changes. */
export function useOverlay(
  route: MapRoute | null | undefined,
  markers: readonly MapMarker[],
  colours: MapColours,
): MapOverlay {
  const path = route?.path;
  const estimated = route?.estimated ?? false;
  const marked = encodePath(markers.map(marker => marker.point));

  return useMemo(
    () => tripOverlay({ path: path ?? [], estimated }, decodePath(marked), colours),
    [path, estimated, marked, colours],
  );
}
