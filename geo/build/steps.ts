import type { BuildContext } from '../types';
import { buildAreas, checkAreas } from './areas';
import { buildPlaces } from './places';
import { buildRoutes } from './routes';
import { reportSize } from './size';
import { buildTiles } from './tiles';
import { checkTours } from './tours';

/** The steps that check the operator's files come first, so that a bad one is reported soon. */
export const STEPS: ((context: BuildContext) => void | Promise<void>)[] = [
  checkAreas,
  buildPlaces,
  buildRoutes,
  checkTours,
  buildTiles,
  buildAreas,
  reportSize,
];
