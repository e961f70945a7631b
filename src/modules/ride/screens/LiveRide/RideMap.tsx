import { useMemo, type ReactElement } from 'react';
import { isOnWater } from '@domain/booking/fleet';
import type { Ride } from '@domain/booking/booking';
import { TripMap } from '@/map/TripMap';
import type { MapInsets, MapMarker, MapVehicle } from '@/map/types';
import { useItineraryMarkers } from '../../hooks/useItineraryMarkers';
import { useMapRoute } from '../../hooks/useMapRoute';
import { onDriverPosition } from '../../stores/driverPosition';

interface Props {
  ride: Ride;
  insets: MapInsets;
  controls: boolean;
}

/** The pickup and the driver's way there, then the way to the destination. */
export function RideMap({ ride, ...map }: Props): ReactElement {
  const { id, state, pickup } = ride;
  const aboard = state === 'in_progress';
  const route = useMapRoute(aboard ? ride : state === 'arrived' ? null : ride.approach);
  const name = ride.vehicle?.plateOrName;
  const kind = isOnWater(ride.tariff.code) ? 'boat' : 'car';
  const vehicle = useMemo<MapVehicle | null>(
    () =>
      name ? { kind, label: name, subscribe: listener => onDriverPosition(id, listener) } : null,
    [id, kind, name],
  );
  const pins = useItineraryMarkers(ride);
  const markers: MapMarker[] = aboard
    ? [...pins.stops.slice(ride.passedStopCount), pins.dropoff]
    : [{ ...pins.pickup, kind: state === 'searching' ? 'searching' : 'pickup' }];

  return (
    <TripMap
      {...map}
      focus={route?.path ?? [pickup]}
      route={route}
      markers={markers}
      vehicle={vehicle}
    />
  );
}
