import type { Fare } from '../booking/fare';
import type { RideCode } from '../booking/fleet';
import type { Stop } from '../shared/places';

interface OptionBase {
  serviceCode: RideCode;
  capacity: number;
}

export interface PricedOption extends OptionBase {
  available: true;
  fare: Fare;
  /** For a vessel, the named quays. */
  pickup: Stop;
  stops: Stop[];
  dropoff: Stop;
  distanceM: number;
  durationS: number;
  /** Encoded. */
  path: string;
  estimated: boolean;
  /**
   * The nearest suitable driver's time to the pickup, in whole minutes so that it cannot locate
   * them. Null with none near, for a scheduled ride, and for a change.
   */
  etaS: number | null;
}

export interface NearbyQuay {
  quay: Stop;
  distanceM: number;
}

export interface UnreachableOption extends OptionBase {
  available: false;
  /** The last two: no vehicle of the fleet has the seats, or the seats and the features. */
  reason: 'not_by_water' | 'not_by_road' | 'too_many_passengers' | 'needs_unmet';
  /** Quays within 2 km that would make the trip possible, for the ends that need one. */
  instead: { pickup: NearbyQuay | null; dropoff: NearbyQuay | null } | null;
}

export type RideOption = PricedOption | UnreachableOption;
