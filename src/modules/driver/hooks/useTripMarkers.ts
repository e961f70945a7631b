import { useTranslation } from 'react-i18next';
import { isOnWater, type RideCode } from '@domain/booking/fleet';
import type { Itinerary } from '@domain/ride/stops';
import type { MapMarker, MapVehicle } from '@/map/types';
import { useDriverSignals } from '../store';

const subscribeToOwnPosition: MapVehicle['subscribe'] = listener => {
  const { position } = useDriverSignals.getState();
  if (position) listener(position);
  return useDriverSignals.subscribe((signals, previous) => {
    if (signals.position && signals.position !== previous.position) listener(signals.position);
  });
};

/** The markers of a trip, the pickup first, and the driver's own vehicle. */
export function useTripMarkers(trip: Itinerary & { serviceCode: RideCode }): {
  markers: MapMarker[];
  vehicle: MapVehicle;
} {
  const { t } = useTranslation(['driver', 'common']);
  const stopMarkers = trip.stops.map((stop, index): MapMarker => ({
    id: `stop-${index}`,
    kind: 'stop',
    point: stop,
    label: stop.label,
  }));
  return {
    markers: [
      { id: 'pickup', kind: 'pickup', point: trip.pickup, label: t('common:pickup') },
      ...stopMarkers,
      {
        id: 'destination',
        kind: 'destination',
        point: trip.dropoff,
        label: t('common:destination'),
      },
    ],
    vehicle: {
      kind: isOnWater(trip.serviceCode) ? 'boat' : 'car',
      label: t('job.you'),
      subscribe: subscribeToOwnPosition,
    },
  };
}
