import type { MapManifest } from '@geo/mapPack';
import manifest from '../../geo/pack/app/map.json';
import directory from '../../geo/pack/app/places.json';
import type { MapDetail } from './camera';

const { areas, hasCountryRoads } = manifest as MapManifest;

export const mapDetail: MapDetail = { areas, hasCountryRoads, places: directory.places };
