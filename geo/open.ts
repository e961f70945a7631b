import { existsSync } from 'node:fs';
import { areaFiles } from './storage/areaFiles';
import { readArrays } from './storage/arrayFiles';
import { readJson } from './storage/jsonFiles';
import { lazy } from './lazy';
import { openGazetteer } from './places/gazetteer';
import { openLocalPlaces } from './places/local';
import { roadRouter, type DrivingArrays } from './routing/mesh/road';
import { openTerrain, routingDir } from './routing/mesh/terrain';
import { measureOffshoreDistanceM, waterRouter } from './routing/mesh/water';
import type { StreetGraph } from './routing/street/graph';
import { createStreetRouter } from './routing/street/router';
import type { Geo } from './types';

/** Reads nothing yet: each part of the pack is loaded when it is first used. */
export function openGeo(packDir: string): Geo {
  const base = openBase(packDir);
  const files = areaFiles(packDir);
  if (!existsSync(files.dir)) return base;

  const localPlaces = openLocalPlaces(packDir);
  const road = lazy(() =>
    createStreetRouter({
      graph: readArrays<StreetGraph>(files.graph),
      areas: readJson(files.list),
      estimate: base.road,
      findStreetAccess: localPlaces.findStreetAccess,
    }),
  );
  return {
    ...base,
    ...openGazetteer(packDir, localPlaces),
    road: (from, to, options) => road()(from, to, options),
  };
}

/** The pack without what the operator's extracts add to it. */
export function openBase(packDir: string): Geo {
  const terrain = lazy(() => openTerrain(packDir));
  const road = lazy(() =>
    roadRouter(terrain(), readArrays<DrivingArrays>(routingDir(packDir, 'driving'))),
  );
  const water = lazy(() => waterRouter(terrain()));
  return {
    ...openGazetteer(packDir),
    road: (from, to, options) => road()(from, to, options),
    water: (from, to, vessel) => water()(from, to, vessel),
    getOffshoreDistanceM: point => measureOffshoreDistanceM(terrain().mesh, point),
  };
}
