import { MINUTE, SECOND } from '../shared/time';

export const OFFER_MS = 30 * SECOND;
export const MAX_OFFERS = 5;
export const SEARCH_MS = 3 * MINUTE;
export const LOOK_AGAIN_MS = 5 * SECOND;
/** In a straight line. */
export const MAX_DRIVER_DISTANCE_M = 10_000;
/** By route. A driver on the other side of a fjord is near and still hours away. */
export const MAX_APPROACH_M = 25_000;
/** A driver who has sent no position for this long is not asked. */
export const POSITION_FRESH_MS = MINUTE;
export const AT_PICKUP_M = 300;
