import { rmSync } from 'node:fs';
import { contains, streetTiles, type Area, type Bounds } from '@geo/mapPack';
import type { Place } from '@geo/places/place';
import type { BuildContext } from '@geo/types';
import { labelProperties } from '../../tiles/labels';
import { getTileSetDir, type TileCount } from '../../tiles/writeTiles';
import { overlapOf } from '../box';
import type { Extract } from '../extracts';
import { readFeatures } from '../features';
import { NodeTable } from '../nodes';
import type { Report } from '../progress';
import { groundShapes } from './ground';
import { MapSurvey, type Shape } from './survey';
import { drawShapes } from './tiles';

/** Only a place with a `labelZoom` is named on the map. */
export type LabelledPlace = Place & { labelZoom?: number };

const touchesAny = (areas: Area[], box: Bounds) =>
  areas.some(({ bounds }) => overlapOf(bounds, box));

/** Of a national extract, it keeps only what touches `areas`. */
export function surveyStreets(extracts: Extract[], areas: Area[], report: Report): MapSurvey {
  const nodes = new NodeTable();
  const survey = new MapSurvey(nodes);
  const keepsAll = !extracts.some(({ isNational }) => isNational);
  for (const feature of readFeatures(extracts, nodes, report)) {
    if (feature.type === 'restriction' || (feature.type === 'way' && feature.isRepeat)) continue;
    const runs = feature.type === 'node' ? [[feature.node]] : feature.runs;
    if (keepsAll || runs.some(run => touchesAny(areas, nodes.getBounds(run)))) survey.add(feature);
  }
  return survey;
}

export function hasRoadsIn({ shapes, nodes }: MapSurvey, { bounds }: Area): boolean {
  return shapes.some(
    ({ look, runs }) => look.layer === 'roads' && overlapOf(bounds, nodes.getBounds(runs[0]!)),
  );
}

/** Replaces the pack's street tiles with those of `areas`. `labels` are largest first. */
export function drawStreets(
  survey: MapSurvey,
  labels: LabelledPlace[],
  areas: Area[],
  { outDir, report }: BuildContext,
): TileCount {
  const { nodes } = survey;
  const tileSet = streetTiles(areas);
  rmSync(getTileSetDir(outDir, tileSet), { recursive: true, force: true });
  const shapes = survey.shapes.concat(
    groundShapes(survey, areas),
    survey.streetNames(),
    toLabelShapes(labels, areas, nodes),
  );
  return drawShapes(shapes, nodes, { tileSet, areas, outDir, task: 'Drawing the streets', report });
}

function toLabelShapes(places: LabelledPlace[], areas: Area[], nodes: NodeTable): Shape[] {
  return places.flatMap((place, rank): Shape[] => {
    const minZoom = place.labelZoom;
    if (minZoom === undefined || !areas.some(({ bounds }) => contains(bounds, place))) return [];
    const properties = labelProperties(place, rank, minZoom);
    const look = { layer: 'places', minZoom, properties } as const;
    return [{ look, type: 'Point', runs: [[nodes.add(place)]] }];
  });
}
