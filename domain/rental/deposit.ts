import type { Rental } from '../booking/booking';

/** The deposit that is held for the whole rental. */
export function calculateDepositOre({ tariff }: Rental): number {
  return tariff.depositOre;
}
