import { useTranslation } from 'react-i18next';
import type { Itinerary } from '@domain/ride/stops';
import type { MapMarker } from '@/map/types';
import type { Route } from '../planning/waypoint';

export function useItineraryMarkers({ pickup, stops, dropoff }: Itinerary): Route<MapMarker> {
  const { t } = useTranslation('ride');
  return {
    pickup: {
      id: 'pickup',
      kind: 'pickup',
      point: pickup,
      label: t('from', { place: pickup.label }),
    },
    stops: stops.map((stop, index) => ({
      id: `stop-${index}`,
      kind: 'stop',
      point: stop,
      label: `${t('stop', { number: index + 1 })}: ${stop.label}`,
    })),
    dropoff: {
      id: 'dropoff',
      kind: 'destination',
      point: dropoff,
      label: t('to', { place: dropoff.label }),
    },
  };
}
