import type { Point } from '@domain/shared/geometry';
import type { Language } from '@domain/shared/language';
import type { FoundPlace, LocatedPoint, Stop } from '@domain/shared/places';

export interface Route {
  distanceM: number;
  durationS: number;
  /** True when any part was worked out without street data. */
  estimated: boolean;
  path: Point[];
}

export type Vessel = 'boat' | 'yacht';

export interface SearchOptions {
  near?: Point;
  language?: Language;
  limit?: number;
}

export interface Gazetteer {
  /** Best first. Known foreign places are included, with `inNorway` false. */
  search(text: string, options?: SearchOptions): FoundPlace[];
  locate(point: Point, language?: Language): LocatedPoint;
  /** The nearest district, village, town or airport, and never a street: "Grünerløkka, Oslo". */
  nameDistrict(point: Point): string;
  inNorway(point: Point): boolean;
  /** Nearest first. */
  harboursNear(point: Point, withinM: number): Stop[];
}

export const ROAD_SERVICES = ['taxi', 'limo'] as const;
export type RoadService = (typeof ROAD_SERVICES)[number];

export interface RoadOptions {
  /** A taxi may also use what is open only to taxis. A limo is an ordinary car, the default. */
  service?: RoadService;
  /** Epoch milliseconds, now by default. Roads closed for the season on that day are avoided. */
  departureTime?: number;
  /** The points are a moving car's positions, which may be on a motorway or in a tunnel. */
  underWay?: boolean;
}

/** A router answers null when there is no way between the points. */
export interface Routers {
  road(from: Point, to: Point, options?: RoadOptions): Route | null;
  water(from: Point, to: Point, vessel: Vessel): Route | null;
  /** Metres from the coarse shore, at most 2,000: positive on water and negative on land. */
  getOffshoreDistanceM(point: Point): number;
}

export type Geo = Gazetteer & Routers;

/** What each step of the pack's build is given. */
export interface BuildContext {
  /** The committed sources and the operator's lists. */
  dataDir: string;
  /** The operator's OpenStreetMap extracts. */
  areasDir: string;
  /** The pack being made: `app/` ships in the app and `server/` with the functions. */
  outDir: string;
  report(line: string): void;
}
