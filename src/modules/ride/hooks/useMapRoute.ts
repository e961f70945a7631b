import { useMemo } from 'react';
import { decodePath } from '@domain/shared/geometry';
import type { MapRoute } from '@/map/types';

/** Decodes a route once, so that the map redraws it only when it changes. */
export function useMapRoute(
  route: { path: string; estimated: boolean } | null | undefined,
): MapRoute | null {
  const { path, estimated = false } = route ?? {};
  return useMemo(() => (path ? { path: decodePath(path), estimated } : null), [path, estimated]);
}
