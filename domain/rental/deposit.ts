import type { Rental } from '../booking/booking';

/** The deposit that is held for all of a rental's vehicles. */
export function calculateDepositOre({
  tariff,
  quantity,
}: Pick<Rental, 'tariff' | 'quantity'>): number {
  return tariff.depositOre * quantity;
}

export function calculateReleasedDepositOre(rental: Rental): number {
  return calculateDepositOre(rental) - (rental.depositKept?.amountOre ?? 0);
}
