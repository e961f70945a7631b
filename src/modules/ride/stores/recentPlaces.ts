import { z } from 'zod';
import { PLACE_KINDS, stopSchema, type FoundPlace } from '@domain/shared/places';
import { createPersistedStore } from '@/services/persistedStore';

const KEPT = 5;

const placeSchema = stopSchema.extend({
  municipality: z.string(),
  kind: z.enum(PLACE_KINDS),
  inNorway: z.boolean(),
});

export const useRecentPlaces = createPersistedStore(
  'recentPlaces',
  { version: 1, schema: z.object({ places: z.array(placeSchema) }) },
  { places: [] },
);

export function placeKey({ label, lat, lng }: FoundPlace): string {
  return `${label} ${lat},${lng}`;
}

export function rememberPlace(place: FoundPlace): void {
  if (!place.inNorway) return;
  useRecentPlaces.setState(({ places }) => ({
    places: [
      placeSchema.parse(place),
      ...places.filter(each => placeKey(each) !== placeKey(place)),
    ].slice(0, KEPT),
  }));
}
