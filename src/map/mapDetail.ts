import type { MapManifest } from '@geo/mapPack';
import manifest from '../../geo/pack/app/map.json';
import directory from '../../geo/pack/app/places.json';
import type { MapDetail } from './camera';

export const mapDetail: MapDetail = {
  areas: (manifest as MapManifest).areas,
  places: directory.places,
};
