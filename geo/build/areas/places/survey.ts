import type { Point } from '@domain/shared/geometry';
import { addTo } from '@geo/groups';
import type { Place } from '@geo/places/place';
import { normalizeHouseNumber } from '@geo/search/houseNumbers';
import type { Boundary, Feature, Restriction } from '../features';
import type { NodeTable, Run } from '../nodes';
import type { Tags } from '../pbf';
import { isSet, isUnderground, streetRules } from '../roads/rules';
import { roleOf, type Role } from './kinds';
import { cleanName, listAlternativeNames } from './names';

const MAX_HOUSE_NUMBER_LENGTH = 12;
const NO_STREET = /^(motorway|platform|proposed|construction|corridor|bus_stop)|_link$/;
const METRO_KEYWORDS = 'T-bane T-banen T-banestasjon tbane metro subway';

export interface PostalArea {
  postcode?: string;
  postTown?: string;
}

export interface House extends Point {
  number: string;
  postalArea: PostalArea;
  /** Its index in the `NodeTable`, or -1 for a building. */
  node: number;
}

export interface StreetWay {
  run: Run;
  /** Whether a car can stop on it. */
  isAccess: boolean;
  aliases: string[] | undefined;
}

/** A line between numbered houses, along which others lie unmapped. */
export interface Interpolation {
  run: Run;
  /** The value of `addr:interpolation`. */
  method: string;
}

export type NamedPlace = Omit<Place, 'municipality'> & Role;

/** Gathers the extracts' addresses, streets, named places and municipalities. */
export class PlaceSurvey {
  readonly housesByStreet = new Map<string, House[]>();
  readonly waysByStreet = new Map<string, StreetWay[]>();
  readonly interpolations: Interpolation[] = [];
  readonly places: NamedPlace[] = [];
  readonly boundaries: Boundary[] = [];
  /** Millions of houses share a few thousand of these. */
  private readonly postalAreas = new Map<string, PostalArea>();

  constructor(readonly nodes: NodeTable) {}

  add(feature: Feature): void {
    if (feature.type === 'restriction') return;
    if (feature.type === 'boundary') return void this.boundaries.push(feature);
    const { tags } = feature;
    if (tags['addr:housenumber']) this.addHouses(feature, tags['addr:housenumber']);

    const runs = feature.type === 'node' ? [] : feature.runs;
    const method = tags['addr:interpolation'];
    if (method) this.interpolations.push(...runs.map(run => ({ run, method })));

    const name = cleanName(tags.name);
    if (!name) return;
    const aliases = listAlternativeNames(tags);
    const role = roleOf(tags);
    if (role) {
      const nameEn = cleanName(tags['name:en']);
      const keywords = tags.station === 'subway' ? METRO_KEYWORDS : undefined;
      this.places.push({ name, nameEn, aliases, keywords, ...role, ...this.getCentre(feature) });
    }
    if (isStreet(tags)) {
      const isAccess = streetRules(tags)?.canStop ?? false;
      for (const run of runs) addTo(this.waysByStreet, name, { run, isAccess, aliases });
    }
  }

  private addHouses(feature: Exclude<Feature, Restriction>, numbers: string): void {
    const { tags } = feature;
    const street = cleanName(tags['addr:street'] ?? tags['addr:place']);
    if (!street) return;
    const { lat, lng } = this.getCentre(feature);
    const node = feature.type === 'node' ? feature.node : -1;
    const postalArea = this.getPostalArea(tags);
    for (const number of numbers.split(/[;,]/).map(normalizeHouseNumber)) {
      if (!/^\d/.test(number) || number.length > MAX_HOUSE_NUMBER_LENGTH) continue;
      addTo(this.housesByStreet, street, { number, postalArea, node, lat, lng });
    }
  }

  private getPostalArea({ 'addr:postcode': postcode, 'addr:city': city }: Tags): PostalArea {
    const key = `${postcode} ${city}`;
    if (!this.postalAreas.has(key))
      this.postalAreas.set(key, { postcode, postTown: cleanName(city) });
    return this.postalAreas.get(key)!;
  }

  private getCentre(feature: Exclude<Feature, Restriction>): Point {
    if (feature.type === 'node') return this.nodes.point(feature.node);
    const [west, south, east, north] = this.nodes.getBounds(feature.runs.flat());
    const getMean = (low: number, high: number) => Number(((low + high) / 2).toFixed(7));
    return { lat: getMean(south, north), lng: getMean(west, east) };
  }
}

function isStreet(tags: Tags): boolean {
  if (tags.highway === undefined || NO_STREET.test(tags.highway)) return false;
  return !isUnderground(tags) && !isSet(tags.indoor);
}
