import { join } from 'node:path';
import { COUNTRY_ROAD_TILES } from '@geo/mapPack';
import type { TileCount } from '../../tiles/writeTiles';
import type { Feature } from '../features';
import type { Report } from '../progress';
import { DRIVABLE_HIGHWAYS } from '../roads/rules';
import { MapSurvey, type Shape } from './survey';
import { drawShapes } from './tiles';

/** What each level of detail adds to the one before, by road class or else by layer. */
const DETAIL_LEVELS = [
  {
    description: 'main roads and ferries',
    adds: ['highway', 'ramp', 'main', 'through', 'ferries'],
  },
  { description: 'local roads', adds: ['street', 'pedestrian'] },
  { description: 'road names', adds: ['streetNames'] },
  { description: 'service roads', adds: ['lane'] },
];
/** In points at the last zoom, where one is about 18 m. */
const LINE_TOLERANCE = 0.2;

/** The country's roads at one level of detail, as a pack that holds nothing else. */
export interface RoadMap extends TileCount {
  /** What it adds to the level before it. */
  description: string;
  packDir: string;
}

/** Gathers the roads and ferries alone. */
export class CountryRoadSurvey extends MapSurvey {
  override add(feature: Feature): void {
    const { highway = '', route, area } = feature.tags;
    const isRoad = DRIVABLE_HIGHWAYS.includes(highway) && area !== 'yes';
    if (feature.type === 'way' && (isRoad || route === 'ferry')) this.addLine(feature);
  }
}

/** Draws every level of detail under `workDir`, least first. */
export function drawRoadMaps(
  survey: CountryRoadSurvey,
  workDir: string,
  report: Report,
): RoadMap[] {
  const shapes = survey.shapes.concat(survey.streetNames());
  const getCategory = ({ look }: Shape) => String(look.properties?.kind ?? look.layer);

  return DETAIL_LEVELS.map(({ description }, level) => {
    const categories = new Set(DETAIL_LEVELS.slice(0, level + 1).flatMap(({ adds }) => adds));
    const packDir = join(workDir, `roads-${level}`);
    const included = shapes.filter(shape => categories.has(getCategory(shape)));
    const count = drawShapes(included, survey.nodes, {
      tileSet: COUNTRY_ROAD_TILES,
      areas: [COUNTRY_ROAD_TILES],
      outDir: packDir,
      tolerance: LINE_TOLERANCE,
      task: `Drawing the country's ${description}`,
      report,
    });
    return { description, packDir, ...count };
  });
}
