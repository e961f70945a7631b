import type { Map } from 'maplibre-gl';
import { createContext, useContext, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapPinProps } from '@/services/mapPort';
import { maplibre } from './maplibre';

export const MapContext = createContext<Map | null>(null);

/** The child takes its own presses here, as any element of the page does. */
export function BrowserPin({ point: { lat, lng }, onPress, children }: MapPinProps): ReactElement {
  const map = useContext(MapContext);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    return new maplibre.Marker({ element, subpixelPositioning: true });
  });

  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]);
  }, [marker, lat, lng]);

  useLayoutEffect(() => {
    if (!map) return;
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    <div style={{ pointerEvents: onPress ? 'auto' : 'none' }}>{children}</div>,
    marker.getElement(),
  );
}
