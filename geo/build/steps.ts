import type { BuildContext } from '../types';
import { buildPlaces } from './places';
import { buildRoutes } from './routes';
import { buildTiles } from './tiles';

/** The steps that check the operator's lists come first, so that a bad row is reported soon. */
export const STEPS: ((context: BuildContext) => void | Promise<void>)[] = [
  buildPlaces,
  buildRoutes,
  buildTiles,
];
