import { DAY } from '../shared/time';
import type { RentalVehicle } from './availability';
import type { Span } from './period';

export const MAX_BLOCKS_PER_VEHICLE = 50;
/** How far ahead a block may end. */
export const BLOCK_HORIZON_YEARS = 2;

/** A vehicle as its host manages it, with the blocks that have not ended. */
export interface HostedVehicle extends RentalVehicle {
  blocks: Span[];
}

export function isValidBlock({ from, until }: Span, now: number): boolean {
  return until > Math.max(from, now) && until <= now + BLOCK_HORIZON_YEARS * 366 * DAY;
}
