import { useEffect, useState, type ReactElement } from 'react';
import type { PricedOption } from '@domain/ride/quote';
import type { Itinerary } from '@domain/ride/stops';
import type { MapInsets } from '@/map/types';
import { ItineraryMap } from '../../components/ItineraryMap/ItineraryMap';

const DELAY_AFTER_PRICES_MS = 100;
const MAX_WAIT_FOR_PRICES_MS = 1000;

interface Props {
  itinerary: Itinerary;
  option: PricedOption | undefined;
  isPricing: boolean;
  insets: MapInsets;
}

/** Starting a map takes many frames, so it waits for the prices. It then opens on the route at once. */
export function PickerMap({ isPricing, ...map }: Props): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const delayMs = isPricing ? MAX_WAIT_FOR_PRICES_MS : DELAY_AFTER_PRICES_MS;
    const timer = setTimeout(() => setIsStarted(true), delayMs);
    return () => clearTimeout(timer);
  }, [isPricing]);
  return isStarted ? <ItineraryMap {...map} /> : null;
}
