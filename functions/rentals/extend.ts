import { hasEnded, type Booking, type Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { calculateRentalFare, validateNewPeriod } from '@domain/rental/terms';
import { listVehicleIds } from '@domain/rental/vehicles';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import { retryOnConflict } from '../core/conflicts';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import type { TransactionContext, WriteContext } from '../core/transact';
import { addHolds } from '../payments/addHolds';
import type { ChosenCard } from '../payments/cards';
import type { Cover } from '../payments/ledger';
import { applyAllocation } from './allocation';
import { planWithinLimit, readPlanInputs } from './riderLimit';
import { replaceSlots } from './slots';
import { buildTerms } from './store';

/** Takes the added time, and resolves to what the card must hold for it. Null for a repeat. */
async function reserveExtension(
  context: TransactionContext,
  rental: Rental,
  hours: number,
): Promise<{ cover: Cover[]; card: ChosenCard } | null> {
  const { tariff, quantity, rentalHours, scheduledFor: start } = rental;
  if (hasEnded(rental)) throw new CommandError('wrong_state');
  if (hours === rentalHours) return null;
  const inputs = await readPlanInputs(context, rental);
  const { pool } = inputs;
  const problem = validateNewPeriod(rental, { start, hours }, pool.station, context.now);
  if (problem) throw new CommandError(problem);
  if (hours < rentalHours) throw new CommandError('request_conflict');
  const isInPool = listVehicleIds(rental).every(id => pool.vehicles.some(each => each.id === id));
  if (rental.state === 'active' && !isInPool) throw new CommandError('vehicle_inactive');

  const { allocation, card } = await planWithinLimit(context, inputs, rental, {
    extendingTo: hours,
  });
  applyAllocation(context, allocation);
  const { totalOre } = calculateRentalFare(tariff, { hours: hours - rentalHours, quantity });
  return { cover: [{ purpose: 'price', amountOre: totalOre }], card };
}

function applyExtension(context: TransactionContext, rental: Rental): Rental {
  const { tariff, quantity, scheduledFor: start, extendingTo: hours } = rental;
  if (hours === null || hasEnded(rental)) throw new CommandError('wrong_state');
  const terms = buildTerms(tariff, { start, hours, quantity });
  return updateBooking(context, rental, { ...terms, extendingTo: null });
}

/** Gives back the time of an extension that the bank did not cover. */
export function dropExtension(context: WriteContext, rental: Booking): void {
  if (rental.kind !== 'rental' || rental.extendingTo === null) return;
  const unextended = updateBooking(context, rental, { extendingTo: null });
  // An ended rental has freed that time already, and it may be another's by now.
  if (!hasEnded(rental)) replaceSlots(context, [rental], [unextended]);
}

export async function extendRental(
  services: Services,
  caller: Caller,
  { bookingId, hours }: CommandRequest<'extendRental'>,
): Promise<null> {
  await requireOwnedBooking(services, caller, 'rider', bookingId, 'rental');
  await retryOnConflict('time_taken', () =>
    addHolds<Rental>(services, {
      bookingId,
      intent: { kind: 'extend', hours },
      reserve: (context, rental) => reserveExtension(context, rental, hours),
      promote: applyExtension,
    }),
  );
  return null;
}
