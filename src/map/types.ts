import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { Point } from '../../domain/geometry';

export interface MapMarker {
  id: string;
  point: Point;
  kind: 'me' | 'pickup' | 'searching' | 'destination' | 'station';
  /** Read by screen readers. */
  label: string;
  selected?: boolean;
  onPress?: () => void;
}

export interface VehiclePosition extends Point {
  heading: number;
  /** When it was measured, in epoch milliseconds. */
  at: number;
}

/** Positions reach the marker through `subscribe`, so that the screen around it does not re-render. */
export interface MapVehicle {
  kind: 'car' | 'boat';
  label: string;
  /** Calls the listener with the latest position, if there is one, and then with each new one. */
  subscribe: (listener: (position: VehiclePosition) => void) => () => void;
}

export interface MapRoute {
  path: readonly Point[];
  /** Drawn dashed. */
  estimated: boolean;
}

/** How much of the map lies under a banner or a sheet, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface Camera {
  /** The middle of the whole view, covered parts included. */
  centre: Point;
  zoom: number;
}

export interface MapHandle {
  moveTo(camera: Camera, durationMs: number): void;
}

/** Holds a view with its middle on a point of the map. */
export interface MapPinProps {
  point: Point;
  /** Without it, touches go through to the map. */
  onPress?: () => void;
  children: ReactElement;
}

/** What changes while the style stays. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  /** Each is drawn under the style's layer `beforeId`, or else on top. */
  layers: { layer: LayerSpecification; beforeId?: string }[];
}

/** What a platform's map adapter draws. North stays up, and the adapter decides nothing. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** Gives the style for the address, ending in a slash, where the platform keeps the pack. */
  styleAt: (packUrl: string) => StyleSpecification;
  overlay: MapOverlay;
  /** Read once. Later moves come through the ref. */
  initialCamera: Camera;
  maxZoom: number;
  /** The user has started to pan or zoom. */
  onGesture: () => void;
  /** The camera has come to rest, whoever moved it. */
  onRest: (camera: Camera) => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  children: (Pin: ComponentType<MapPinProps>) => ReactNode;
}
