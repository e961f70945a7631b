import type { Booking } from '@domain/booking/booking';
import type { FareLine } from '@domain/booking/fare';
import { isDriverActive, type Reader } from '../fleet/fleet';

/** `feeOre`, or 0 when the driver or host is inactive and so cannot serve the booking. */
export async function waiveFeeIfWithdrawn(
  reader: Reader,
  { driverId }: Booking,
  feeOre: number,
): Promise<number> {
  if (feeOre === 0 || driverId === null) return feeOre;
  return (await isDriverActive(reader, driverId)) ? feeOre : 0;
}

export function buildCancellationLines(feeOre: number): FareLine[] {
  return feeOre > 0 ? [{ kind: 'cancellation_fee', amountOre: feeOre }] : [];
}
