import { nanoid } from 'nanoid/non-secure';
import { useMemo } from 'react';
import { findFavourite, freeLabel, type Favourite } from '@domain/account/favourites';
import type { ErrorCode } from '@domain/errors';
import { formatStopLabel, type ListedPlace, type Stop } from '@domain/shared/places';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { refusalText } from '@/i18n/errors';
import { useOutbox } from '@/services/outbox';
import { applyQueuedEdits, editFavourites, useFavouriteStore } from '../store';

/** A search result or a located point. */
export type Starrable = Stop & Partial<Pick<ListedPlace, 'inNorway' | 'labels'>>;

interface Favourites {
  favourites: readonly Favourite[];
  isStarred(place: Starrable): boolean;
  /** Stars or unstars, and tells the outcome in a toast. */
  toggleStar(place: Starrable): void;
}

export function addFavourite(place: Starrable, label: string): ErrorCode | null {
  if (place.inNorway === false) return 'outside_service_area';
  const { lat, lng, placedByHand } = place;
  const address = formatStopLabel(place, null);
  const refusal = editFavourites({
    action: 'add',
    id: nanoid(),
    label,
    address,
    lat,
    lng,
    placedByHand,
  });
  if (!refusal) showToast(i18n.t('favourites:saved', { label }));
  return refusal;
}

export function deleteFavourite({ id, label }: Favourite): void {
  editFavourites({ action: 'delete', id });
  showToast(i18n.t('favourites:deleted', { label }));
}

export function useFavourites(): Favourites {
  const { saved } = useFavouriteStore();
  const { entries } = useOutbox();
  return useMemo(() => {
    const favourites = applyQueuedEdits(saved, entries);
    return {
      favourites,
      isStarred: place => findFavourite(favourites, place) !== undefined,
      toggleStar(place) {
        const starred = findFavourite(favourites, place);
        if (starred) return deleteFavourite(starred);
        const refusal = addFavourite(place, freeLabel(favourites, place.label, place.municipality));
        if (refusal) showToast(refusalText(refusal), 'danger');
      },
    };
  }, [saved, entries]);
}
