import { join } from 'node:path';
import Flatbush from 'flatbush';
import { writeArrays } from '../../storage/arrayFiles';
import type { Place } from '../../places/place';
import { toXy } from '../../routing/mesh/plane';
import type { DrivingArrays } from '../../routing/mesh/road';
import { routingDir } from '../../routing/mesh/terrain';
import type { BuildContext } from '../../types';
import { readBorder, readPlaces } from '../places';
import { readLakes, readSea } from '../terrain';
import { applyClosures } from './closures';
import { measureLandmarkCosts } from './landmarks';
import { latticeOver } from './lattice';
import { drivableBodies, linkWays } from './links';
import { bridgeNarrows } from './narrows';
import { projected, shoresOf } from './shores';
import { triangulate } from './triangulate';
import { weave } from './weave';

/** About the density of Norway's built-up areas. */
const PEOPLE_PER_KM2 = 2000;

/** Writes what the road and water routers need for all of Norway. */
export function buildRoutes({ dataDir, outDir, report }: BuildContext): void {
  const border = readBorder(dataDir);
  const lattice = latticeOver(projected(border.coordinates[0]!));
  const shores = shoresOf([readSea(dataDir), readLakes(dataDir)], lattice);
  const mesh = triangulate(shores, lattice.points);

  const roadless = { mesh, network: weave(mesh, []) };
  const links = linkWays(join(dataDir, 'road-links.csv'), roadless, border);
  const towns = readPlaces(dataDir).filter(
    place => !place.foreign && ['town', 'district', 'village'].includes(place.kind),
  );
  const network = weave(mesh, [
    ...applyClosures(join(dataDir, 'seasonal-roads.csv'), links),
    ...bridgeNarrows(roadless, towns.map(toXy)),
  ]);
  const landmarkCosts = measureLandmarkCosts({ mesh, network });
  const drivable = drivableBodies(mesh, links);

  writeArrays(routingDir(outDir, 'mesh'), mesh.arrays);
  writeArrays(routingDir(outDir, 'network'), { ...network.arrays, landmarkCosts });
  writeArrays<DrivingArrays>(routingDir(outDir, 'driving'), {
    drivable,
    ...builtUpAreas(towns),
  });
  const islands = drivable.filter(Boolean).length - 1;
  report(`Routes: ${links.length} road links, which reach ${islands} islands`);
}

function builtUpAreas(towns: Place[]): Pick<DrivingArrays, 'towns' | 'townIndex'> {
  const circles = towns.map(place => ({
    ...toXy(place),
    radius: 1000 * Math.sqrt(place.size / PEOPLE_PER_KM2 / Math.PI),
  }));
  const index = new Flatbush(circles.length);
  for (const { x, y, radius } of circles) index.add(x - radius, y - radius, x + radius, y + radius);
  index.finish();
  return {
    towns: Float32Array.from(circles.flatMap(({ x, y, radius }) => [x, y, radius])),
    townIndex: new Uint8Array(index.data),
  };
}
