import type { Point } from '@domain/shared/geometry';
import { boundsOf } from '@geo/mapPack';
import type { Place } from '@geo/places/place';
import { wordsOf } from '@geo/search/words';
import type { Feature, Restriction } from '../features';
import type { NodeTable } from '../nodes';
import type { Tags } from '../pbf';
import { isSet, isUnderground } from '../roads/rules';
import { roleOf, type Role } from './kinds';

const LONGEST = { name: 80, houseNumber: 12 };
const NO_STREET = /^(motorway|platform|proposed|construction|corridor|bus_stop)|_link$/;
const METRO_KEYWORDS = 'T-bane T-banen T-banestasjon tbane metro subway';
const ALIAS_KEYS = ['alt_name', 'short_name', 'official_name', 'loc_name', 'name:no', 'name:se'];

export interface Address extends Point {
  street: string;
  /** Missing for a point that only shows where the street runs. */
  number?: string;
  postcode?: string;
  postTown?: string;
}

export type NamedPlace = Omit<Place, 'municipality'> & Role;

/** Gathers the extracts' addresses, street names and named places. */
export class PlaceSurvey {
  readonly addresses: Address[] = [];
  readonly places: NamedPlace[] = [];

  constructor(private readonly nodes: NodeTable) {}

  add(feature: Feature): void {
    if (feature.type === 'restriction') return;
    const { tags } = feature;
    const street = tidy(tags['addr:street'] ?? tags['addr:place']);
    if (street) this.addHouses(street, tags, this.middleOf(feature));

    const name = tidy(tags.name);
    if (!name) return;
    const role = roleOf(tags);
    if (role)
      this.places.push({ name, ...getAlternativeNames(tags), ...role, ...this.middleOf(feature) });
    if (feature.type !== 'node' && isStreet(tags)) {
      const [run = []] = feature.runs;
      this.addresses.push({ street: name, ...this.nodes.point(run[run.length >> 1]!) });
    }
  }

  private addHouses(street: string, tags: Tags, { lat, lng }: Point): void {
    const postcode = tags['addr:postcode'];
    for (const written of tags['addr:housenumber']?.split(/[;,]/) ?? []) {
      const number = written.replace(/\s/g, '').toUpperCase();
      if (!/^\d/.test(number) || number.length > LONGEST.houseNumber) continue;
      this.addresses.push({ street, number, postcode, postTown: tags['addr:city'], lat, lng });
    }
  }

  private middleOf(feature: Exclude<Feature, Restriction>): Point {
    if (feature.type === 'node') return this.nodes.point(feature.node);
    const [west, south, east, north] = boundsOf(feature.runs.flat().map(this.nodes.point));
    const halfway = (low: number, high: number) => Number(((low + high) / 2).toFixed(7));
    return { lat: halfway(south, north), lng: halfway(west, east) };
  }
}

function isStreet(tags: Tags): boolean {
  if (tags.highway === undefined || NO_STREET.test(tags.highway)) return false;
  return !isUnderground(tags) && !isSet(tags.indoor);
}

/** Undefined for a name that could not be typed, or is too long to be one. */
function tidy(text: string | undefined): string | undefined {
  const name = text?.normalize().replace(/\s+/g, ' ').trim();
  return name && name.length <= LONGEST.name && wordsOf(name).length > 0 ? name : undefined;
}

function getAlternativeNames(tags: Tags): Pick<Place, 'nameEn' | 'aliases' | 'keywords'> {
  const aliases = ALIAS_KEYS.flatMap(key => tags[key]?.split(';') ?? []).flatMap(
    alias => tidy(alias) ?? [],
  );
  return {
    nameEn: tidy(tags['name:en']),
    aliases: aliases.length > 0 ? aliases : undefined,
    keywords: tags.station === 'subway' ? METRO_KEYWORDS : undefined,
  };
}
