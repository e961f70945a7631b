import { z } from 'zod';
import { isSamePlace, listedPlaceSchema, type FoundPlace } from '@domain/shared/places';
import { createPersistedStore } from '@/services/persistedStore';

const MAX_RECENT_PLACES = 5;

export const useRecentPlaces = createPersistedStore(
  'recentPlaces',
  { version: 1, schema: z.object({ places: z.array(listedPlaceSchema) }) },
  { places: [] },
);

export function rememberPlace(place: FoundPlace): void {
  if (!place.inNorway) return;
  useRecentPlaces.setState(({ places }) => ({
    places: [
      listedPlaceSchema.parse(place),
      ...places.filter(recent => !isSamePlace(recent, place)),
    ].slice(0, MAX_RECENT_PLACES),
  }));
}
