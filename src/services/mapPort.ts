import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { Point } from '@domain/shared/geometry';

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
