import type { PlaceKind } from '@domain/shared/places';
import type { Tags } from '../pbf';

export interface Role {
  kind: PlaceKind;
  /** As in `Place`. */
  size: number;
  /** The zoom from which the map names it. Without one, it is only found by search. */
  labelZoom?: number;
}

/** The first row that fits decides. */
const ROLES: [key: string, values: string[], kind: PlaceKind, size: number, labelZoom?: number][] =
  [
    ['amenity', ['ferry_terminal'], 'harbour', 800, 14],
    ['leisure', ['marina'], 'harbour', 500, 14],
    ['aeroway', ['terminal'], 'airport', 1500, 14],
    ['railway', ['station', 'halt'], 'station', 1500, 13],
    ['aerialway', ['station'], 'sight', 400],
    ['amenity', ['bus_station'], 'station', 1000, 14],
    ['place', ['suburb', 'quarter'], 'district', 2000, 12],
    ['place', ['neighbourhood'], 'district', 600, 14],
    ['place', ['town', 'village', 'hamlet'], 'village', 300, 12],
    [
      'tourism',
      ['hotel', 'hostel', 'motel', 'guest_house', 'camp_site', 'alpine_hut'],
      'hotel',
      500,
      15,
    ],
    ['tourism', ['museum', 'attraction', 'zoo', 'aquarium', 'theme_park'], 'sight', 800, 15],
    [
      'amenity',
      ['theatre', 'cinema', 'arts_centre', 'conference_centre', 'townhall'],
      'sight',
      600,
      16,
    ],
    ['leisure', ['stadium'], 'sight', 600, 16],
    ['historic', ['castle', 'fort', 'manor'], 'sight', 600, 16],
    ['amenity', ['hospital', 'university', 'college'], 'address', 800],
    ['shop', ['mall', 'department_store'], 'address', 600],
    [
      'amenity',
      ['restaurant', 'cafe', 'bar', 'pub', 'nightclub', 'food_court'],
      'restaurant',
      200,
      17,
    ],
    ['amenity', ['fast_food'], 'restaurant', 100],
    ['leisure', ['park'], 'sight', 400],
    ['place', ['square'], 'street', 400],
    ['tourism', ['gallery', 'viewpoint'], 'sight', 200],
    ['amenity', ['place_of_worship', 'library'], 'sight', 200],
    ['amenity', ['school', 'clinic', 'nursing_home'], 'address', 150],
  ];

/** `osmium tags-filter` expressions for what `PlaceSurvey` reads besides roads. */
export const PLACE_FILTERS: string[] = [
  'nwr/addr:housenumber',
  'w/addr:interpolation',
  'r/admin_level=7',
  ...ROLES.map(([key, values]) => `nwr/${key}=${values.join(',')}`),
];

/** What a named thing is to a rider, if it is somewhere that people take a taxi to. */
export function roleOf(tags: Tags): Role | undefined {
  const row = ROLES.find(([key, values]) => values.includes(tags[key] ?? ''));
  return row && { kind: row[2], size: row[3], labelZoom: row[4] };
}
