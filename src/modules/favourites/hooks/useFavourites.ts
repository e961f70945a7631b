import { nanoid } from 'nanoid/non-secure';
import { useMemo } from 'react';
import { favouriteAt, freeLabel, type Favourite } from '@domain/account/favourites';
import type { ErrorCode } from '@domain/errors';
import type { Point } from '@domain/shared/geometry';
import type { Stop } from '@domain/shared/places';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { refusalText } from '@/i18n/errors';
import { useOutbox } from '@/services/outbox';
import { applyQueuedEdits, editFavourites, useFavouriteStore } from '../store';

/** A search result or a located point. */
export interface Starrable extends Stop {
  municipality?: string;
  inNorway?: boolean;
}

interface Favourites {
  favourites: readonly Favourite[];
  isStarred(point: Point): boolean;
  /** Stars or unstars, and tells the outcome in a toast. */
  toggleStar(place: Starrable): void;
}

export function addFavourite(place: Starrable, label: string): ErrorCode | null {
  if (place.inNorway === false) return 'outside_service_area';
  const { lat, lng } = place;
  const address = [...new Set([place.label, place.municipality])].filter(Boolean).join(', ');
  const refusal = editFavourites({ action: 'add', id: nanoid(), label, address, lat, lng });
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
      isStarred: point => favouriteAt(favourites, point) !== undefined,
      toggleStar(place) {
        const starred = favouriteAt(favourites, place);
        if (starred) return deleteFavourite(starred);
        const refusal = addFavourite(place, freeLabel(favourites, place.label, place.municipality));
        if (refusal) showToast(refusalText(refusal), 'danger');
      },
    };
  }, [saved, entries]);
}
