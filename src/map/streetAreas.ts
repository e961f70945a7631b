import type { TileSet } from '../../geo/mapPack';

/** The parts of the country that have street-level tiles. */
export const streetAreas: readonly TileSet[] = [];
