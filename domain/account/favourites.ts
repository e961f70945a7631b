import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { idSchema } from '../shared/fields';
import { pointSchema } from '../shared/geometry';
import { isSamePlace, stopSchema, type ListedPlace } from '../shared/places';
import { nameOfAtMost, singleLine } from './profile';

export const MAX_FAVOURITES = 20;
export const MAX_LABEL_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 240;

export const favouriteSchema = pointSchema.extend({
  id: idSchema,
  label: nameOfAtMost(MAX_LABEL_LENGTH),
  address: z.string().overwrite(singleLine).max(MAX_ADDRESS_LENGTH),
  placedByHand: stopSchema.shape.placedByHand,
});
/** The part of a Place that the rider gives. */
export type Favourite = z.infer<typeof favouriteSchema>;

/** The app makes the id, so an edit that is sent twice has the effect of one. */
export const favouriteEditSchema = z.discriminatedUnion('action', [
  favouriteSchema.extend({ action: z.literal('add') }),
  favouriteSchema.pick({ id: true, label: true }).extend({ action: z.literal('rename') }),
  favouriteSchema.pick({ id: true }).extend({ action: z.literal('delete') }),
]);
export type FavouriteEdit = z.infer<typeof favouriteEditSchema>;

function isTaken(label: string, places: readonly Favourite[]): boolean {
  const wanted = singleLine(label).toLowerCase();
  return places.some(place => place.label.toLowerCase() === wanted);
}

/** Why an edit cannot be made. The device asks first, and the server has the last word. */
export function refusalOfEdit(places: readonly Favourite[], edit: FavouriteEdit): ErrorCode | null {
  const others = places.filter(place => place.id !== edit.id);
  const exists = others.length < places.length;
  if (edit.action === 'delete' || (edit.action === 'add' && exists)) return null;
  if (edit.action === 'rename' && !exists) return 'not_found';
  if (others.length >= MAX_FAVOURITES) return 'too_many_favourites';
  return isTaken(edit.label, others) ? 'label_taken' : null;
}

export function withEdit(places: readonly Favourite[], edit: FavouriteEdit): readonly Favourite[] {
  switch (edit.action) {
    case 'add': {
      const { action, ...added } = edit;
      return places.some(place => place.id === edit.id) ? places : [...places, added];
    }
    case 'rename':
      return places.map(place => (place.id === edit.id ? { ...place, label: edit.label } : place));
    case 'delete':
      return places.filter(place => place.id !== edit.id);
  }
}

/** The favourite that was saved from `place`, whatever it has been renamed to. */
export function findFavourite(
  favourites: readonly Favourite[],
  place: Pick<ListedPlace, 'lat' | 'lng' | 'label' | 'labels'>,
): Favourite | undefined {
  return favourites.find(favourite =>
    isSamePlace({ ...favourite, label: favourite.address }, place),
  );
}

/** True when `favourites` already shows what `edit` asks for, as after the first tap of two. */
export function isEditApplied(favourites: readonly Favourite[], edit: FavouriteEdit): boolean {
  if (edit.action === 'add') {
    const sameLabel = favourites.filter(({ label }) => label === edit.label);
    return findFavourite(sameLabel, { ...edit, label: edit.address }) !== undefined;
  }
  const current = favourites.find(({ id }) => id === edit.id);
  return edit.action === 'delete' ? !current : current?.label === edit.label;
}

function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  const kept = text.slice(0, length - 1).replace(/[\s,\ud800-\udbff]+$/, '');
  return `${kept}…`;
}

/** A label that fits and is free: the name, then with its municipality, then with a number. */
export function freeLabel(places: readonly Favourite[], name: string, municipality = ''): string {
  const ending = (suffix: string): string =>
    shortened(singleLine(name), MAX_LABEL_LENGTH - suffix.length) + suffix;

  let label = ending('');
  if (isTaken(label, places) && municipality) {
    label = ending(`, ${shortened(municipality, MAX_LABEL_LENGTH / 2)}`);
  }
  for (let number = 2; isTaken(label, places); number++) label = ending(` ${number}`);
  return label;
}
