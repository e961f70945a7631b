import type { Booking } from './booking';
import { sumOfLines } from './fare';

const MAX_QUOTE_MULTIPLE = 2;

export function getDepositKeptOre({ fareLines }: Pick<Booking, 'fareLines'>): number {
  return sumOfLines(fareLines.filter(line => line.kind === 'deposit_kept'));
}

/** The most that is charged for an ended booking without asking the rider. */
export function calculateChargeLimitOre(booking: Pick<Booking, 'quoteOre' | 'fareLines'>): number {
  return MAX_QUOTE_MULTIPLE * booking.quoteOre + getDepositKeptOre(booking);
}
