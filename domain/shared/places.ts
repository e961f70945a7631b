import { z } from 'zod';
import { distanceM, pointSchema, type Point } from './geometry';
import { languageSchema } from './language';

export const MAX_STOP_LABEL_LENGTH = 160;
const MAX_MUNICIPALITY_LENGTH = 80;
/** Beyond this distance from the rider, a name alone does not identify a place. */
export const DISTANT_PLACE_M = 25_000;
/** Less than the gap between two doors in one street. */
const SAME_POSITION_M = 3;

const labelSchema = z.string().trim().min(1).max(MAX_STOP_LABEL_LENGTH);

/** An end of a trip, or a stop on the way. */
export const stopSchema = pointSchema.extend({
  label: labelSchema,
  /** The town that `formatStopLabel` adds. */
  municipality: z.string().trim().max(MAX_MUNICIPALITY_LENGTH).optional(),
  /** The rider typed `label` and placed the point on the map, so the two may disagree. */
  placedByHand: z.boolean().optional(),
});
export type Stop = z.infer<typeof stopSchema>;

export const PLACE_KINDS = [
  'town',
  'district',
  'village',
  'airport',
  'station',
  'harbour',
  'sight',
  'hotel',
  'restaurant',
  'street',
  'address',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A boat or yacht ride between two quays, by way of `stops` on open water. */
const tourSchema = z.object({
  pickup: stopSchema,
  stops: z.array(stopSchema),
  dropoff: stopSchema,
});
export type Tour = z.infer<typeof tourSchema>;

/** A place as it is listed, and as it is stored among the recent ones. */
export const listedPlaceSchema = stopSchema.extend({
  /** For a foreign place, its country. */
  municipality: z.string(),
  kind: z.enum(PLACE_KINDS),
  inNorway: z.boolean(),
  /** `label` in each language, where they differ. */
  labels: z.record(languageSchema, labelSchema).optional(),
  /** Choosing such a place sets the whole trip, not one end of it. */
  tour: tourSchema.optional(),
});
export type ListedPlace = z.infer<typeof listedPlaceSchema>;

/**
 * How a search result relates to the text.
 *
 * - `exact`: the text names this place in full.
 * - `partial`: a prefix, a typo, another entrance, or a distant address whose town was not typed.
 * - `street`: the typed house number is not mapped, and the result is only its street.
 * - `locality`: not a result, but a town or district that the text names.
 */
export type MatchType = 'exact' | 'partial' | 'street' | 'locality';

export interface FoundPlace extends ListedPlace {
  /** Why a sight or tour is worth the trip. */
  line?: string;
  /** Set on the results of a search. */
  match?: MatchType;
  /** The best known position of a text that has no exact match. At most one result has it. */
  isPinStart?: true;
}

/** What a point on the map is called: an address, a place, or "Near" a place. */
export interface LocatedPoint {
  label: string;
  /** Absent when no known place is close enough to tell. */
  municipality?: string;
  inNorway: boolean;
}

export interface SearchSummary {
  /** The rows to list. */
  places: FoundPlace[];
  hasExactMatch: boolean;
  /** Where the pin picker opens for the typed text. Null when the text names nothing known. */
  pinStart: FoundPlace | null;
}

export function summarizeSearch(results: readonly FoundPlace[]): SearchSummary {
  return {
    places: results.filter(({ match }) => match !== 'locality'),
    hasExactMatch: results.some(({ match }) => match === 'exact'),
    pinStart: results.find(({ isPinStart }) => isPinStart) ?? null,
  };
}

/** Keeps only the fields of a stop, and none that is `undefined`, which Firestore rejects. */
export function toStop({ label, lat, lng, municipality, placedByHand }: Stop): Stop {
  return {
    label,
    lat,
    lng,
    ...(municipality ? { municipality } : {}),
    ...(placedByHand ? { placedByHand } : {}),
  };
}

/** `stop.label`, followed by its town unless `stop` is near `viewer` or the label has the town. */
export function formatStopLabel(stop: Stop, viewer: Point | null): string {
  const { label, municipality } = stop;
  const isNear = viewer !== null && distanceM(stop, viewer) <= DISTANT_PLACE_M;
  if (!municipality || isNear || containsWords(label, municipality)) return label;
  return `${label}, ${municipality}`;
}

function containsWords(text: string, words: string): boolean {
  return ` ${text.replaceAll(',', '')} `.toLowerCase().includes(` ${words} `.toLowerCase());
}

type NamedPoint = Pick<ListedPlace, 'lat' | 'lng' | 'label' | 'labels'>;

/** Whether `label` is `name`, alone or followed by a town, as in a favourite's address. */
export function isLabelOf(label: string, name: string): boolean {
  return label === name || label.startsWith(`${name}, `);
}

/** The same position and, in any language, the same name. Bryggen and its quay share only the first. */
export function isSamePlace(a: NamedPoint, b: NamedPoint): boolean {
  if (distanceM(a, b) >= SAME_POSITION_M) return false;
  return listLabels(a).some(first =>
    listLabels(b).some(second => isLabelOf(first, second) || isLabelOf(second, first)),
  );
}

function listLabels({ label, labels }: NamedPoint): string[] {
  return labels ? Object.values(labels) : [label];
}
