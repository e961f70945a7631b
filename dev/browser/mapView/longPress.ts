import type { Map, MapMouseEvent } from 'maplibre-gl';
import type { Point } from '@domain/shared/geometry';
import { fromLngLat } from '@/map/lngLat';

const HOLD_MS = 500;

/** MapLibre reports a held finger and a right click as `contextmenu`. This adds a held mouse. */
export function onLongPress(map: Map, listener: (point: Point) => void): void {
  const report = (event: MapMouseEvent): void => listener(fromLngLat(event.lngLat.toArray()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  map.on('contextmenu', report);
  map.on('mousedown', event => {
    if (event.originalEvent.button === 0) timer = setTimeout(() => report(event), HOLD_MS);
  });
  for (const ending of ['mouseup', 'mouseout', 'dragstart', 'remove'] as const) {
    map.on(ending, () => clearTimeout(timer));
  }
}
