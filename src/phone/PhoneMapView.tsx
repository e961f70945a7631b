import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_ZOOM } from '@/map/camera';
import { fromLngLat, toLngLat } from '@/map/lngLat';
import type { Camera as Position, MapPinProps, MapViewProps } from '@/services/mapPort';

/** Both native projects copy the pack's tiles and glyphs into the app under this name. */
const PACK_URL = 'asset://map/';

export function PhoneMapView({
  ref,
  styleAt,
  overlay,
  initialCamera,
  maxZoom,
  onGesture,
  onRest,
  onPress,
  onLongPress,
  children,
}: MapViewProps): ReactElement {
  const mapStyle = useMemo(() => styleAt(PACK_URL), [styleAt]);
  const camera = useRef<CameraRef>(null);
  const loaded = useRef(false);
  /** The camera throws until the native map exists, so an early move waits here. */
  const waiting = useRef<Position | null>(null);

  function moveTo(position: Position, duration: number): void {
    waiting.current = loaded.current ? null : position;
    if (!loaded.current) return;
    camera.current?.easeTo({ center: toLngLat(position.centre), zoom: position.zoom, duration });
  }

  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <Map
      mapStyle={mapStyle}
      // The default SurfaceView ignores a card's rounded corners and lags behind a scroll.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => {
        loaded.current = true;
        if (waiting.current) moveTo(waiting.current, 0);
      }}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGesture()}
      onRegionDidChange={({ nativeEvent }) =>
        onRest({ centre: fromLngLat(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onPress={({ nativeEvent }) => onPress?.(fromLngLat(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLngLat(nativeEvent.lngLat))}
    >
      <Camera
        ref={camera}
        initialViewState={{ center: toLngLat(initialCamera.centre), zoom: initialCamera.zoom }}
        minZoom={MIN_ZOOM}
        maxZoom={maxZoom}
      />
      <GeoJSONSource id={overlay.id} data={overlay.data}>
        {overlay.layers.map(({ layer, beforeId }) => (
          <Layer key={layer.id} {...layer} beforeId={beforeId} />
        ))}
      </GeoJSONSource>
      {children(PhonePin)}
    </Map>
  );
}

function PhonePin({ point, onPress, children }: MapPinProps): ReactElement {
  // The map reports the press. Were the child to take touches too, it would be reported twice.
  // On Android, our patch of the library leaves a marker with `none` out of the map's hit test.
  return (
    <Marker lngLat={toLngLat(point)} onPress={onPress && (() => onPress())}>
      <View pointerEvents={onPress ? 'box-none' : 'none'} collapsable={false}>
        <View pointerEvents="none">{children}</View>
      </View>
    </Marker>
  );
}
