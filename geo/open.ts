import { readArrays } from './arrayFiles';
import { lazy } from './lazy';
import { openGazetteer } from './places/gazetteer';
import { roadRouter, type DrivingArrays } from './routing/road';
import { openTerrain, routingDir } from './routing/terrain';
import { waterRouter } from './routing/water';
import type { Geo } from './types';

/** Reads nothing yet: each part of the pack is loaded when it is first used. */
export function openGeo(packDir: string): Geo {
  const terrain = lazy(() => openTerrain(packDir));
  const road = lazy(() =>
    roadRouter(terrain(), readArrays<DrivingArrays>(routingDir(packDir, 'driving'))),
  );
  const water = lazy(() => waterRouter(terrain()));
  return {
    ...openGazetteer(packDir),
    road: (from, to) => road()(from, to),
    water: (from, to, vessel) => water()(from, to, vessel),
  };
}
