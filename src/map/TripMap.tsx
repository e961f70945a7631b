import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Point } from '@domain/shared/geometry';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { mapColours } from '@/theme/mapColours';
import { Attribution } from './Attribution';
import { UNOBSTRUCTED } from './camera';
import { layOutControls } from './controlsLayout';
import { MapControls } from './MapControls';
import { mapDetail } from './mapDetail';
import { PlaceMarker } from './markers/PlaceMarker';
import { VehicleMarker } from './markers/VehicleMarker';
import { Picker } from './Picker';
import { mapStyle } from './style/mapStyle';
import { useStyles } from './styles';
import type { MapHandle } from '@/services/mapPort';
import type { MapInsets, MapMarker, MapRoute, MapVehicle } from './types';
import { useCamera } from './useCamera';
import { useOverlay } from './useOverlay';

interface Props {
  /** Framed whenever its values change. One point is centred, and none shows the country. */
  focus: readonly Point[];
  insets?: Partial<MapInsets>;
  route?: MapRoute | null;
  markers?: readonly MapMarker[];
  vehicle?: MapVehicle | null;
  onLongPress?: (point: Point) => void;
  /** Shows a fixed pin between the insets, and reports the point under it after each move. */
  onCentreChange?: (point: Point) => void;
  /** Turns the button that returns to `focus` into "My position", and is called on its press. */
  onLocate?: () => void;
  /** False hides the buttons. */
  controls?: boolean;
}

interface Size {
  width: number;
  height: number;
}

/** The map that every screen uses. It fills its parent. */
export function TripMap(props: Props): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another measures zero, and keeps its camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="map" style={styles.map} onLayout={measure}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  size,
  focus,
  insets,
  route,
  markers = [],
  vehicle,
  onLongPress,
  onCentreChange,
  onLocate,
  controls = true,
}: Props & { size: Size }): ReactElement {
  const { MapView } = useServices();
  const { language } = useTranslation().i18n;
  const colours = mapColours(useTheme().dark);

  const viewport = { ...size, top: insets?.top ?? 0, bottom: insets?.bottom ?? 0 };
  const picking = onCentreChange !== undefined;
  const layout = layOutControls(viewport, picking);
  const buttons = controls && !picking ? layout.obstructions : [UNOBSTRUCTED];
  const map = useRef<MapHandle>(null);
  const camera = useCamera({ map, focus, viewport, buttons, onCentreChange });

  const styleAt = useCallback(
    (packUrl: string) =>
      mapStyle({
        packUrl,
        colours,
        language,
        areas: mapDetail.areas,
        hasCountryRoads: mapDetail.hasCountryRoads,
      }),
    [colours, language],
  );
  const overlay = useOverlay(route, markers, colours);

  return (
    <>
      <MapView
        {...camera.viewProps}
        ref={map}
        styleAt={styleAt}
        overlay={overlay}
        onPress={picking ? camera.pick : undefined}
        onLongPress={onLongPress}
      >
        {Pin => (
          <>
            {markers.map(marker => (
              <Pin key={marker.id} point={marker.point} onPress={marker.onPress}>
                <PlaceMarker marker={marker} />
              </Pin>
            ))}
            {vehicle && <VehicleMarker {...vehicle} Pin={Pin} />}
          </>
        )}
      </MapView>
      {picking && <Picker top={viewport.top} bottom={viewport.bottom} onStep={camera.step} />}
      <Attribution bottom={viewport.bottom} />
      {controls && (
        <MapControls
          layout={layout}
          onZoomIn={camera.zoomIn}
          onZoomOut={camera.zoomOut}
          onRecentre={camera.showFocus}
          onLocate={onLocate}
        />
      )}
    </>
  );
}
