import { join } from 'node:path';
import type { Point } from '@domain/shared/geometry';
import { areaFiles } from '../../storage/areaFiles';
import { writeArrays } from '../../storage/arrayFiles';
import { measureDirectoryBytes } from '../../storage/directorySize';
import { writeJson } from '../../storage/jsonFiles';
import { lazy } from '../../lazy';
import type { Area, MapManifest } from '../../mapPack';
import { isInside, type Border } from '../../places/border';
import { indexPoints, nearestIn } from '../../places/pointIndex';
import { gapM, toXy } from '../../routing/mesh/plane';
import { openTerrain } from '../../routing/mesh/terrain';
import { afloat } from '../../routing/mesh/water';
import type { BuildContext } from '../../types';
import { readBorder, readPlaces } from '../places';
import { megabytes } from '../size';
import { Coverage } from './coverage';
import { openExtracts, type Extract } from './extracts';
import { readFeatures } from './features';
import { drawAreas } from './map';
import { MapSurvey } from './map/survey';
import { NodeTable } from './nodes';
import { listPlaces } from './places';
import { PlaceSurvey } from './places/survey';
import { buildGraph } from './roads';
import { RoadSurvey } from './roads/survey';

/** A quay this near the base's water, or the true coast, lies on it. */
const WATERSIDE_M = 400;

/** Comes first in a build, so that a bad extract is refused at once. */
export function checkAreas({ areasDir, dataDir }: BuildContext): void {
  openExtracts(areasDir, readBorder(dataDir));
}

/** Adds the streets, addresses and map of the operator's extracts to a pack that has the base. */
export function buildAreas(context: BuildContext): void {
  const border = readBorder(context.dataDir);
  const extracts = openExtracts(context.areasDir, border);
  const areas = extracts.length > 0 ? addAreas(extracts, border, context) : [];
  if (areas.length === 0) context.report('Areas: none, so no streets or addresses (docs/areas.md)');
  writeJson(join(context.outDir, 'app/map.json'), { areas } satisfies MapManifest);
}

function addAreas(extracts: Extract[], border: Border, context: BuildContext): Area[] {
  const { dataDir, outDir, report } = context;
  const files = areaFiles(outDir);
  const nodes = new NodeTable();
  const coverage = new Coverage(nodes, border);
  const [roads, sites, map] = [new RoadSurvey(nodes), new PlaceSurvey(nodes), new MapSurvey(nodes)];

  report(`Areas: ${extracts.length}`);
  for (const feature of readFeatures(extracts, nodes, report)) {
    coverage.add(feature);
    if (feature.type === 'way' && feature.isRepeat) continue;
    for (const survey of [roads, sites, map]) survey.add(feature);
  }
  const areas = extracts.map(extract => coverage.areaOf(extract));
  writeJson(files.list, areas);

  const graph = buildGraph(roads, areas);
  writeArrays(files.graph, graph);
  const km = graph.edgeLengthM.reduce((sum, metres) => sum + metres / 1000, 0);
  report(`  Roads: ${Math.round(km)} km for cars, ${roads.restrictions.length} turn restrictions`);

  const places = listPlaces(sites, {
    bundled: readPlaces(dataDir),
    isServed: point => isInside(border, point),
    isNavigable: waterTest(map, outDir),
  });
  const { streets, houses, named } = places;
  writeArrays(files.houses, houses);
  writeJson(files.streets, streets);
  writeJson(files.named, named);
  const harbours = named.filter(({ kind }) => kind === 'harbour').length;
  report(
    `  Search: ${houses.lats.length} addresses, ${streets.length} streets, ` +
      `${named.length - harbours} named places, ${harbours} harbours`,
  );

  const { tiles, bytes } = drawAreas(map, places, areas, context);
  report(`  Map: ${tiles} tiles`);
  report(
    `  They add ${megabytes(bytes)} to the app and ${megabytes(measureDirectoryBytes(files.dir))} to the functions`,
  );
  return areas;
}

/** The water router would take a marina on a small lake for one on the nearest fjord. */
function waterTest({ coast, nodes }: MapSurvey, packDir: string): (point: Point) => boolean {
  const terrain = lazy(() => openTerrain(packDir));
  const coastIndex = lazy(() => indexPoints(coast.flat().map(nodes.point)));
  return point => {
    const water = afloat(terrain().mesh, toXy(point));
    if (!water) return false;
    return (
      gapM(water, toXy(point)) <= WATERSIDE_M || nearestIn(coastIndex(), point, WATERSIDE_M) >= 0
    );
  };
}
