import { z } from 'zod';
import { pointSchema, type Point } from './geometry';

/** One end of a trip. */
export const stopSchema = pointSchema.extend({ label: z.string().trim().min(1).max(160) });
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

export interface FoundPlace extends Point {
  label: string;
  /** For a foreign place, its country. */
  municipality: string;
  kind: PlaceKind;
  inNorway: boolean;
}

/** What a point on the map is called: an address, a place, or "Near" a place. */
export interface LocatedPoint {
  label: string;
  inNorway: boolean;
}
