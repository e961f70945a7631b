import type { Point } from '@domain/shared/geometry';
import type { Area } from '../../mapPack';
import { isInside } from '../../places/border';
import { areaFiles } from '../../storage/areaFiles';
import { writeArrays } from '../../storage/arrayFiles';
import { measureDirectoryBytes } from '../../storage/directorySize';
import { writeJson } from '../../storage/jsonFiles';
import type { BuildContext } from '../../types';
import { readBorder, readPlaces } from '../places';
import { megabytes } from '../size';
import { Coverage } from './coverage';
import { createDomesticWayTest } from './domestic';
import type { Extract } from './extracts';
import { readFeatures } from './features';
import { CountryRoadSurvey, drawRoadMaps, type RoadMap } from './map/countryRoads';
import type { LabelledPlace } from './map/streets';
import { NodeTable } from './nodes';
import { buildAreaPlaces } from './places';
import { PlaceSurvey } from './places/survey';
import { buildGraph } from './roads';
import { RoadSurvey } from './roads/survey';
import { WatersideSurvey } from './waterside';

/** What the map needs of this step. The surveys, which take gigabytes, are left behind. */
export interface NetworkSummary {
  /** What each extract but the national one covers. */
  regions: Area[];
  labels: LabelledPlace[];
  /** Empty without a national extract. */
  roadMaps: RoadMap[];
}

/** Writes the road graph and the search data of `extracts` to the server's part of the pack. */
export function buildNetwork(
  extracts: Extract[],
  { dataDir, outDir, report }: BuildContext,
  workDir: string,
): NetworkSummary {
  const border = readBorder(dataDir);
  const isNational = extracts.some(extract => extract.isNational);
  const nodes = new NodeTable();
  const isDomestic = createDomesticWayTest(border, nodes);
  const coverage = new Coverage(nodes, border);
  const roads = new RoadSurvey(nodes);
  const sites = new PlaceSurvey(nodes);
  const waterside = new WatersideSurvey(nodes, outDir);
  const countryRoads = new CountryRoadSurvey(nodes);
  const surveys = [roads, sites, waterside, ...(isNational ? [countryRoads] : [])];

  for (const feature of readFeatures(extracts, nodes, report)) {
    coverage.add(feature);
    if (feature.type === 'way' && (feature.isRepeat || !isDomestic(feature))) continue;
    for (const survey of surveys) survey.add(feature);
  }
  const files = areaFiles(outDir);
  const areas = extracts.map(extract => coverage.areaOf(extract));
  writeJson(files.list, areas);

  const graph = buildGraph(roads, { areas, isNational, report });
  writeArrays(files.graph, graph);
  const graphBytes = measureDirectoryBytes(files.dir);
  const km = graph.edgeLengthM.reduce((sum, metres) => sum + metres / 1000, 0);
  report(
    `  Roads: ${Math.round(km)} km for cars, ${roads.restrictions.length} turn restrictions, ` +
      `${megabytes(graphBytes)} to the functions`,
  );

  report('  Indexing addresses and places…');
  const surroundings = {
    bundled: readPlaces(dataDir),
    isServed: (point: Point) => isInside(border, point),
    isNavigable: waterside.isNavigable,
  };
  const { named, addressCount, streetCount } = buildAreaPlaces(sites, surroundings, outDir);
  const harbourCount = named.filter(({ kind }) => kind === 'harbour').length;
  report(
    `  Search: ${addressCount} addresses, ${streetCount} streets, ` +
      `${named.length - harbourCount} named places, ${harbourCount} harbours, ` +
      `${megabytes(measureDirectoryBytes(files.dir) - graphBytes)} to the functions`,
  );

  return {
    regions: areas.filter((_, index) => !extracts[index]!.isNational),
    labels: named,
    roadMaps: isNational ? drawRoadMaps(countryRoads, workDir, report) : [],
  };
}
