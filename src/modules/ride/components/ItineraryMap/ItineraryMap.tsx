import { useEffect, useState, type ReactElement } from 'react';
import type { PricedOption } from '@domain/ride/quote';
import { listWaypoints, type Itinerary } from '@domain/ride/stops';
import { TripMap } from '@/map/TripMap';
import type { MapInsets } from '@/map/types';
import { useItineraryMarkers } from '../../hooks/useItineraryMarkers';
import { useMapRoute } from '../../hooks/useMapRoute';
import { flattenRoute } from '../../planning/waypoint';

const DELAY_AFTER_PRICE_MS = 100;
const MAX_WAIT_FOR_PRICE_MS = 1000;

interface Props {
  itinerary: Itinerary;
  /** Its route is drawn. */
  option: PricedOption | undefined;
  /** Starting a map takes many frames, so it lets the price be drawn first. */
  isPricing: boolean;
  insets?: MapInsets;
}

/** A whole trip, with a marker on each end and stop. */
export function ItineraryMap({ itinerary, option, isPricing, insets }: Props): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const delayMs = isPricing ? MAX_WAIT_FOR_PRICE_MS : DELAY_AFTER_PRICE_MS;
    const timer = setTimeout(() => setIsStarted(true), delayMs);
    return () => clearTimeout(timer);
  }, [isPricing]);

  const route = useMapRoute(option);
  const markers = flattenRoute(useItineraryMarkers(itinerary));
  if (!isStarted) return null;
  const focus = [...listWaypoints(itinerary), ...(route?.path ?? [])];
  return <TripMap controls={false} insets={insets} focus={focus} route={route} markers={markers} />;
}
