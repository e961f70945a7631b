import type { Point } from '@domain/shared/geometry';

export interface MapMarker {
  id: string;
  point: Point;
  kind: 'me' | 'pickup' | 'searching' | 'stop' | 'destination' | 'station';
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
