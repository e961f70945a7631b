import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { COUNTRY_ROAD_TILES, type Area, type MapManifest } from '@geo/mapPack';
import { measureDirectoryBytes } from '@geo/storage/directorySize';
import type { BuildContext } from '@geo/types';
import { megabytes } from '../../size';
import { getTileSetDir, type TileCount } from '../../tiles/writeTiles';
import type { Extract } from '../extracts';
import { BUDGET_FILE, TOWNS_FILE, type MapSettings, type Town } from '../mapSettings';
import type { RoadMap } from './countryRoads';
import { drawStreets, hasRoadsIn, surveyStreets, type LabelledPlace } from './streets';

interface MapSources {
  extracts: Extract[];
  /** These are drawn in full, whatever the budget. */
  regions: Area[];
  labels: LabelledPlace[];
}

const describeTiles = ({ tiles, bytes }: TileCount) =>
  `${tiles} tiles, ${megabytes(bytes)} to the app`;
const listNames = (towns: Town[]) => towns.map(({ name }) => name).join(', ');

export function drawRegionalMap(sources: MapSources, context: BuildContext): MapManifest {
  const { extracts, regions, labels } = sources;
  const survey = surveyStreets(extracts, regions, context.report);
  context.report(`  Streets: ${describeTiles(drawStreets(survey, labels, regions, context))}`);
  return { areas: regions };
}

/** Spends the budget on the country's main roads, then on towns in order, then on lesser roads. */
export function drawNationalMap(
  sources: MapSources & { roadMaps: RoadMap[] },
  { towns, budgetBytes }: MapSettings,
  context: BuildContext,
): MapManifest {
  const appDir = join(context.outDir, 'app');
  const freeBytes = budgetBytes - (existsSync(appDir) ? measureDirectoryBytes(appDir) : 0);
  const reservedBytes = sources.roadMaps[0]!.bytes;
  const { areas, bytes } = drawTowns(sources, towns, freeBytes - reservedBytes, context);
  return { areas, hasCountryRoads: installRoadMap(sources.roadMaps, freeBytes - bytes, context) };
}

function drawTowns(
  { extracts, regions, labels }: MapSources,
  listed: Town[],
  maxBytes: number,
  context: BuildContext,
): { areas: Area[]; bytes: number } {
  const { report } = context;
  const survey = surveyStreets(extracts, [...regions, ...listed], report);
  const towns = listed.filter(town => hasRoadsIn(survey, town));
  const unmapped = listed.filter(town => !towns.includes(town));
  if (unmapped.length > 0) report(`  No streets in the file for: ${listNames(unmapped)}`);

  function drawFirst(townCount: number) {
    const areas = [...regions, ...towns.slice(0, townCount).map(({ bounds }) => ({ bounds }))];
    return { townCount, areas, ...drawStreets(survey, labels, areas, context) };
  }

  // Towns share tiles, so only drawing them tells their size. This bisects, starting with all.
  let drawn = drawFirst(towns.length);
  let [fitting, excessive] = [drawn.bytes <= maxBytes ? towns.length : 0, towns.length];
  while (excessive - fitting > 1) {
    drawn = drawFirst((fitting + excessive) >> 1);
    if (drawn.bytes <= maxBytes) fitting = drawn.townCount;
    else excessive = drawn.townCount;
  }
  if (drawn.townCount !== fitting) drawn = drawFirst(fitting);

  report(
    `  Streets of ${listNames(towns.slice(0, fitting)) || 'no town'}: ${describeTiles(drawn)}`,
  );
  if (fitting < towns.length) {
    const advice = `Raise it in ${BUDGET_FILE}, or cut a radius in ${TOWNS_FILE}.`;
    report(`  Over the budget, and left out: ${listNames(towns.slice(fitting))}. ${advice}`);
  }
  return drawn;
}

/** Moves the most detailed of `roadMaps` that fits into the pack. False if none does. */
function installRoadMap(
  roadMaps: RoadMap[],
  maxBytes: number,
  { outDir, report }: BuildContext,
): boolean {
  const fittingCount = roadMaps.filter(({ bytes }) => bytes <= maxBytes).length;
  roadMaps.forEach(({ description, bytes }, index) => {
    const added = megabytes(bytes - (roadMaps[index - 1]?.bytes ?? 0));
    const outcome = index < fittingCount ? ' to the app' : ', over the budget and left out';
    report(`  The country's ${description}: ${added}${outcome}`);
  });

  const chosen = roadMaps[fittingCount - 1];
  if (!chosen || chosen.tiles === 0) return false;
  const targetDir = getTileSetDir(outDir, COUNTRY_ROAD_TILES);
  mkdirSync(dirname(targetDir), { recursive: true });
  renameSync(getTileSetDir(chosen.packDir, COUNTRY_ROAD_TILES), targetDir);
  return true;
}
