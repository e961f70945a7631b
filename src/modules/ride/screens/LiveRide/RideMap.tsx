import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnWater } from '@domain/booking/fleet';
import type { Ride } from '@domain/booking/booking';
import { TripMap } from '@/map/TripMap';
import type { MapInsets, MapMarker, MapVehicle } from '@/map/types';
import { useMapRoute } from '../../hooks/useMapRoute';
import { onDriverPosition } from '../../stores/driverPosition';

interface Props {
  ride: Ride;
  insets: MapInsets;
  controls: boolean;
}

/** The pickup and the driver's way there, then the way to the destination. */
export function RideMap({ ride, ...map }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const { id, state, pickup, dropoff } = ride;
  const aboard = state === 'in_progress';
  const route = useMapRoute(aboard ? ride : state === 'arrived' ? null : ride.approach);
  const name = ride.vehicle?.plateOrName;
  const kind = isOnWater(ride.tariff.code) ? 'boat' : 'car';
  const vehicle = useMemo<MapVehicle | null>(
    () =>
      name ? { kind, label: name, subscribe: listener => onDriverPosition(id, listener) } : null,
    [id, kind, name],
  );
  const marker: MapMarker = aboard
    ? {
        id: 'dropoff',
        kind: 'destination',
        point: dropoff,
        label: t('to', { place: dropoff.label }),
      }
    : {
        id: 'pickup',
        kind: state === 'searching' ? 'searching' : 'pickup',
        point: pickup,
        label: t('from', { place: pickup.label }),
      };

  return (
    <TripMap
      {...map}
      focus={route?.path ?? [pickup]}
      route={route}
      markers={[marker]}
      vehicle={vehicle}
    />
  );
}
