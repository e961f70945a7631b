import type { ReactElement } from 'react';
import type { PricedOption } from '@domain/ride/quote';
import { listWaypoints, type Itinerary } from '@domain/ride/stops';
import { TripMap } from '@/map/TripMap';
import type { MapInsets } from '@/map/types';
import { useItineraryMarkers } from '../../hooks/useItineraryMarkers';
import { useMapRoute } from '../../hooks/useMapRoute';
import { flattenRoute } from '../../planning/waypoint';

interface Props {
  itinerary: Itinerary;
  /** Its route is drawn. */
  option: PricedOption | undefined;
  insets?: MapInsets;
}

/** A whole trip, with a marker on each end and stop. */
export function ItineraryMap({ itinerary, option, insets }: Props): ReactElement {
  const route = useMapRoute(option);
  const markers = flattenRoute(useItineraryMarkers(itinerary));
  const focus = [...listWaypoints(itinerary), ...(route?.path ?? [])];
  return <TripMap controls={false} insets={insets} focus={focus} route={route} markers={markers} />;
}
