import type { RoadClass, StreetLayer } from '@geo/mapPack';
import type { Tags } from '../pbf';
import { onlyDirection } from '../roads/access';
import { isSet, isUnderground } from '../roads/rules';

/** Where and from when the tiles show something. */
export interface Look {
  layer: StreetLayer;
  minZoom: number;
  properties?: Record<string, string | number>;
}

const ROADS: [highways: RegExp, roadClass: RoadClass, minZoom: number][] = [
  [/^(motorway|trunk)$/, 'highway', 9],
  [/^(motorway|trunk)_link$/, 'ramp', 12],
  [/^(primary|secondary)$/, 'main', 9],
  [/^(tertiary|(primary|secondary|tertiary)_link)$/, 'through', 10],
  [/^(unclassified|residential|living_street|road|busway)$/, 'street', 11],
  [/^pedestrian$/, 'pedestrian', 12],
  [/^(service|track)$/, 'lane', 14],
  [/^(footway|cycleway|path|steps)$/, 'path', 14],
];

const surface = (layer: StreetLayer, minZoom: number, kind?: string): Look => ({
  layer,
  minZoom,
  properties: kind ? { kind } : undefined,
});
const PARK = surface('cover', 9, 'park');
const WOOD = surface('cover', 9, 'wood');
const SQUARE = surface('cover', 11, 'paved');
const LAKE = surface('lakes', 9);

/** The first row that fits decides. */
const SURFACES: [key: string, values: RegExp, look: Look][] = [
  ['building', /^(?!no$|roof$)/, surface('buildings', 14)],
  ['natural', /^water$/, LAKE],
  ['waterway', /^(riverbank|dock)$/, LAKE],
  ['landuse', /^reservoir$/, LAKE],
  ['man_made', /^(pier|breakwater)$/, surface('piers', 11)],
  ['leisure', /^(park|garden|golf_course)$/, PARK],
  ['landuse', /^(grass|cemetery|recreation_ground|village_green|allotments|meadow)$/, PARK],
  ['leisure', /^pitch$/, surface('cover', 13, 'pitch')],
  ['natural', /^(wood|scrub)$/, WOOD],
  ['landuse', /^forest$/, WOOD],
  ['natural', /^beach$/, surface('cover', 12, 'sand')],
  ['aeroway', /^apron$/, SQUARE],
];

export function surfaceLook(tags: Tags, isClosed: boolean): Look | undefined {
  if (isUnderground(tags)) return undefined;
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  const look = SURFACES.find(([key, values]) => tags[key] && values.test(tags[key]))?.[2];
  if (look?.layer === 'piers' && !isClosed && !isArea) return undefined;
  return look ?? (tags.highway && isArea ? SQUARE : undefined);
}

export function lineLook(tags: Tags): Look | undefined {
  const has = (key: string, values: RegExp) => values.test(tags[key] ?? '');
  if (has('man_made', /^(pier|breakwater)$/)) return { layer: 'jetties', minZoom: 13 };
  const road = roadLook(tags);
  if (road || isUnderground(tags)) return road;

  if (has('railway', /^(rail|subway|light_rail|narrow_gauge|funicular)$/)) {
    return { layer: 'rails', minZoom: tags.service ? 13 : 10 };
  }
  if (has('railway', /^tram$/)) return { layer: 'trams', minZoom: 14 };
  if (has('waterway', /^(river|canal)$/)) return { layer: 'streams', minZoom: 10 };
  if (has('waterway', /^stream$/)) return { layer: 'streams', minZoom: 14 };
  if (has('aeroway', /^runway$/)) return { layer: 'runways', minZoom: 10 };
  return has('route', /^ferry$/) ? { layer: 'ferries', minZoom: 10 } : undefined;
}

function roadLook(tags: Tags): Look | undefined {
  const [, kind, minZoom = 0] = ROADS.find(([highways]) => highways.test(tags.highway ?? '')) ?? [];
  if (!kind) return undefined;
  // Pavements, crossings and garages would only crowd the streets that they belong to.
  const isClutter =
    /^(sidewalk|crossing|traffic_island|link)$/.test(tags.footway ?? tags.cycleway ?? '') ||
    isSet(tags.indoor) ||
    isUnderground(tags);
  if (isClutter && ['path', 'lane', 'pedestrian'].includes(kind)) return undefined;

  const level = isUnderground(tags) ? 'tunnel' : isSet(tags.bridge) && 'bridge';
  const oneway = kind !== 'path' && onlyDirection(tags);
  const properties = { kind, ...(level && { level }), ...(oneway && { oneway }) };
  return { layer: 'roads', minZoom, properties };
}
