import type { Map, StyleSpecification } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { MIN_ZOOM } from '@/map/camera';
import { fromLngLat, toLngLat } from '@/map/lngLat';
import type { MapOverlay, MapViewProps } from '@/services/mapPort';
import { useDevice } from '../../standIns/device';
import { BrowserPin, MapContext } from './BrowserPin';
import { onLongPress } from './longPress';
import { maplibre } from './maplibre';

maplibre.setWorkerCount(1);

export function BrowserMapView({
  ref,
  styleAt,
  overlay,
  maxZoom,
  children,
  ...props
}: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const [start] = useState(props.initialCamera);
  const rendersTiles = useDevice(device => device.mapTiles);
  const latest = useEffectEvent(() => props);

  useLayoutEffect(() => {
    if (!container.current) return;
    const created = new maplibre.Map({
      container: container.current,
      center: toLngLat(start.centre),
      zoom: start.zoom,
      minZoom: MIN_ZOOM,
      attributionControl: false,
      dragRotate: false,
      keyboard: false,
      touchPitch: false,
      renderWorldCopies: false,
      // Fading labels would redraw the map many times after each move.
      fadeDuration: 0,
    });
    created.touchZoomRotate.disableRotation();
    // As on a phone, screen readers get the markers and buttons but not the canvas.
    Object.assign(created.getCanvas(), { ariaHidden: 'true', ariaLabel: null, tabIndex: -1 });
    created.on('movestart', event => event.originalEvent && latest().onGesture());
    created.on('moveend', () =>
      latest().onRest({
        centre: fromLngLat(created.getCenter().toArray()),
        zoom: created.getZoom(),
      }),
    );
    created.on('click', event => latest().onPress?.(fromLngLat(event.lngLat.toArray())));
    onLongPress(created, point => latest().onLongPress?.(point));
    markWhenDrawn(created);
    setMap(created);
    return () => created.remove();
  }, [start]);

  useEffect(() => {
    if (rendersTiles) map?.setStyle(withOverlay(styleAt(`${location.origin}/map/`), overlay));
  }, [map, rendersTiles, styleAt, overlay]);

  useEffect(() => {
    map?.setMaxZoom(maxZoom);
  }, [map, maxZoom]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: ({ centre, zoom }, duration) =>
        map?.easeTo({ center: toLngLat(centre), zoom, duration }),
    }),
    [map],
  );

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      <MapContext value={map}>{children(BrowserPin)}</MapContext>
    </div>
  );
}

/** MapLibre compares each new style with the last, and redraws only what differs. */
function withOverlay(
  style: ReturnType<MapViewProps['styleAt']>,
  { id, data, layers }: MapOverlay,
): StyleSpecification {
  const under = (layerId?: string) =>
    layers.filter(({ beforeId }) => beforeId === layerId).map(({ layer }) => layer);
  return {
    ...style,
    sources: { ...style.sources, [id]: { type: 'geojson', data } },
    layers: [...style.layers.flatMap(layer => [...under(layer.id), layer]), ...under()],
  } as StyleSpecification;
}

/** Screenshots wait for `data-map-drawn="true"`. */
function markWhenDrawn(map: Map): void {
  const { dataset } = map.getContainer();
  dataset.mapDrawn = 'false';
  for (const event of ['render', 'resize', 'dataloading'] as const) {
    map.on(event, () => (dataset.mapDrawn = 'false'));
  }
  map.on('idle', () => (dataset.mapDrawn = 'true'));
}
